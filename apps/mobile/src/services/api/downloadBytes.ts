import { concatenateBytes } from '@glosa/book-parser';
import type { ApiClient } from './apiClient';
import { ApiError } from './ApiError';

/** The longest pause between two chunks. The whole download has no time limit. */
const IDLE_TIMEOUT_MS = 20_000;

export interface DownloadOptions {
  maxByteCount: number;
  /** The size of a compressed body after decoding, which Content-Length does not give. */
  decodedByteCount?: number;
  signal?: AbortSignal;
  /** Receives fractions from 0 to 1, if the size of the body is known. */
  onProgress?: (fraction: number) => void;
}

/** Returns the complete body of `GET path`, or rejects with an `ApiError`. */
export function downloadBytes(
  api: ApiClient,
  path: string,
  { maxByteCount, decodedByteCount, signal, onProgress }: DownloadOptions,
): Promise<Uint8Array> {
  async function readBody(response: Response, restartTimeout: () => void): Promise<Uint8Array> {
    if (!response.body) throw new ApiError('invalid_response', `GET ${path} returned no body`);
    const expectedByteCount = decodedByteCount ?? Number(response.headers.get('content-length'));
    const reader: ReadableStreamDefaultReader<Uint8Array> = response.body.getReader();
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartTimeout();
      chunks.push(chunk.value);
      byteCount += chunk.value.length;
      if (byteCount > maxByteCount) {
        await reader.cancel();
        throw new ApiError('invalid_response', `GET ${path} returned more than ${maxByteCount} bytes`);
      }
      if (expectedByteCount > 0) onProgress?.(Math.min(byteCount / expectedByteCount, 1));
    }
    if (byteCount < expectedByteCount) {
      throw new ApiError('unreachable', `GET ${path} ended after ${byteCount} of ${expectedByteCount} bytes`);
    }
    return concatenateBytes(chunks);
  }

  return api.sendRequest({ method: 'GET', path, timeoutMs: IDLE_TIMEOUT_MS, signal }, readBody);
}
