import { ApiError } from './api/ApiError';

/** Writes a handled error to the device's log. */
export function logError(error: unknown): void {
  console.error(error);
}

/** Logs `error` unless it is a failed request, which is normal on a phone and which the caller shows. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) logError(error);
}
