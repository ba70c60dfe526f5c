import type { Mailbox } from '../fakeSmtp/mailbox';
import type { ApiClient, ApiResponse } from './apiClient';

export const NEW_PASSWORD = 'new-password';

export async function requestResetCode(
  api: ApiClient & { mailbox: Mailbox },
  email: string,
): Promise<string> {
  await api.sendRequest('POST', '/auth/reset', { body: { email } });
  return api.mailbox.readResetCode(email);
}

export function confirmReset(api: ApiClient, email: string, code: string): Promise<ApiResponse> {
  return api.sendRequest('POST', '/auth/reset/confirm', { body: { email, code, password: NEW_PASSWORD } });
}
