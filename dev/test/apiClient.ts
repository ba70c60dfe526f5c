import { authResponseSchema, type AuthResponse, type SignUpRequest } from '@glosa/domain';
import { randomUUID } from 'node:crypto';

export interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** The parsed JSON, or the bytes of any other content type. */
  body: unknown;
}

export interface TestAccount extends AuthResponse {
  email: string;
  password: string;
}

export interface ApiClient {
  url: string;
  sendRequest: (method: string, path: string, options?: RequestOptions) => Promise<ApiResponse>;
  /** Signs up a user, by default with a unique e-mail address. */
  createAccount: (fields?: Partial<SignUpRequest>) => Promise<TestAccount>;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createApiClient(url: string): ApiClient {
  const sendRequest: ApiClient['sendRequest'] = async (method, path, { token, body, headers } = {}) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : new Uint8Array(await response.arrayBuffer()),
    };
  };

  const createAccount: ApiClient['createAccount'] = async (fields) => {
    const body = { email: createUniqueEmail(), password: 'test-password', ...fields };
    const response = await sendRequest('POST', '/auth/signup', { body });
    if (response.status !== 201) {
      throw new Error(`POST /auth/signup answered ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return { ...authResponseSchema.parse(response.body), email: body.email, password: body.password };
  };

  return { url, sendRequest, createAccount };
}
