import { ApiError } from '../../common/apiError';

export const BYTES_PER_MIB = 1024 * 1024;

export const MAX_RECORD_BYTES = BYTES_PER_MIB;
export const MAX_PULL_PAGE_BYTES = 4 * BYTES_PER_MIB;
/** The most data of one collection that a request loads or merges, which bounds its memory and CPU time. */
export const MAX_LOADED_BYTES = 8 * BYTES_PER_MIB;

export class BatchTooLargeError extends ApiError {
  constructor() {
    super('payload_too_large', `items must total at most ${MAX_LOADED_BYTES} bytes once merged`);
  }
}
