import { apiErrorBodySchema } from '@glosa/domain';
import type { z } from 'zod';
import type { AppDependencies, Unsubscribe } from '../dependencies';
import { ApiError, isApiError, type RequestErrorCode } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;

/** Statuses that keep their meaning when a proxy sends them without the API's error body. */
const ERROR_CODES_BY_STATUS: Partial<Record<number, RequestErrorCode>> = {
  401: 'unauthorized',
  413: 'payload_too_large',
  429: 'rate_limited',
};

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  /** Covers the whole exchange, reading the body included, unless `readResponse` calls `restartTimeout`. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Every request rejects with an `ApiError` on failure. */
export interface ApiClient {
  resolveUrl: (path: string) => string;
  sendRequest: <Result>(
    request: ApiRequest,
    readResponse: (response: Response, restartTimeout: () => void) => Promise<Result>,
  ) => Promise<Result>;
  requestJson: <Body>(request: ApiRequest, responseSchema: z.ZodType<Body>) => Promise<Body>;
  /** Requires status 204, so that a captive portal's page does not count as success. */
  requestNoContent: (request: ApiRequest) => Promise<void>;
}

interface SessionCredentials {
  token: string;
  /** Aborts every request when the session ends. */
  signal: AbortSignal;
  onUnauthorized: () => void;
}

async function readJson(response: Response): Promise<unknown> {
  return response.headers.get('content-type')?.includes('json') ? response.json() : undefined;
}

async function readApiError(response: Response, description: string): Promise<ApiError> {
  const errorBody = apiErrorBodySchema.safeParse(await readJson(response));
  if (errorBody.success) return new ApiError(errorBody.data.code, errorBody.data.message);
  const code = ERROR_CODES_BY_STATUS[response.status] ?? 'invalid_response';
  return new ApiError(code, `${description} returned status ${response.status}`);
}

/** On iOS, expo/fetch never settles a read of `response.body` that starts after the connection has failed. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('signal was aborted during the response body'))),
  );
}

/** Replaces `AbortSignal.any`, whose Expo polyfill would leave one listener per request on the session's signal. */
function subscribeToAbort(signals: AbortSignal[], listener: () => void): Unsubscribe {
  if (signals.some((signal) => signal.aborted)) listener();
  for (const signal of signals) signal.addEventListener('abort', listener);
  return () => signals.forEach((signal) => signal.removeEventListener('abort', listener));
}

export function createApiClient(
  { apiUrl, fetch }: Pick<AppDependencies, 'apiUrl' | 'fetch'>,
  credentials?: SessionCredentials,
): ApiClient {
  const resolveUrl: ApiClient['resolveUrl'] = (path) => apiUrl.replace(/\/$/, '') + path;

  const sendRequest: ApiClient['sendRequest'] = async (request, readResponse) => {
    const { method, path, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const cancelSignals = [request.signal, credentials?.signal].filter((signal) => signal !== undefined);
    const abortController = new AbortController();
    const unsubscribeFromAbort = subscribeToAbort(cancelSignals, () => abortController.abort());
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => abortController.abort(), timeoutMs);
    }
    restartTimeout();
    try {
      const response = await fetch(resolveUrl(path), {
        method,
        headers: {
          ...(body !== undefined && { 'Content-Type': 'application/json' }),
          ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
          ...request.headers,
        },
        body: JSON.stringify(body),
        signal: abortController.signal,
      });
      if (!response.ok) throw await readApiError(response, `${method} ${path}`);
      return await Promise.race([
        readResponse(response, restartTimeout),
        rejectOnAbort(abortController.signal),
      ]);
    } catch (error) {
      if (isApiError(error, 'unauthorized')) credentials?.onUnauthorized();
      if (error instanceof ApiError) throw error;
      const code = cancelSignals.some((signal) => signal.aborted) ? 'canceled' : 'unreachable';
      throw new ApiError(code, `${method} ${path} did not complete`, { cause: error });
    } finally {
      clearTimeout(timeoutId);
      unsubscribeFromAbort();
    }
  };

  const requestJson: ApiClient['requestJson'] = (request, responseSchema) =>
    sendRequest(request, async (response) => {
      const responseBody = responseSchema.safeParse(await readJson(response));
      if (responseBody.success) return responseBody.data;
      const message = `${request.method} ${request.path} returned an unexpected body`;
      throw new ApiError('invalid_response', message, { cause: responseBody.error });
    });

  const requestNoContent: ApiClient['requestNoContent'] = async (request) => {
    const status = await sendRequest(request, (response) => Promise.resolve(response.status));
    if (status !== NO_CONTENT_STATUS) {
      throw new ApiError('invalid_response', `${request.method} ${request.path} returned status ${status}`);
    }
  };

  return { resolveUrl, sendRequest, requestJson, requestNoContent };
}
