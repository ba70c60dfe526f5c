import {
  authResponseSchema,
  refreshResponseSchema,
  type AuthResponse,
  type RefreshResponse,
  type ResetConfirmRequest,
  type ResetRequest,
  type SignInRequest,
  type SignUpRequest,
  type UiLanguage,
} from '@glosa/domain';
import type { ApiClient } from '../api/apiClient';

export function requestSignIn(api: ApiClient, body: SignInRequest): Promise<AuthResponse> {
  return api.requestJson({ method: 'POST', path: '/auth/signin', body }, authResponseSchema);
}

/** The account translates English into `uiLanguage`. When that is English, the user chooses a pair afterwards. */
export function requestSignUp(
  api: ApiClient,
  credentials: SignInRequest,
  uiLanguage: UiLanguage,
): Promise<AuthResponse> {
  const body: SignUpRequest =
    uiLanguage === 'en'
      ? credentials
      : { ...credentials, defaultSourceLang: 'en', defaultTargetLang: uiLanguage };
  return api.requestJson({ method: 'POST', path: '/auth/signup', body }, authResponseSchema);
}

/** The e-mail is written in `uiLanguage`, unless the account has an interface language of its own. */
export function requestResetCode(api: ApiClient, body: ResetRequest, uiLanguage: UiLanguage): Promise<void> {
  const headers = { 'Accept-Language': uiLanguage };
  return api.requestNoContent({ method: 'POST', path: '/auth/reset', body, headers });
}

export function confirmPasswordReset(api: ApiClient, body: ResetConfirmRequest): Promise<AuthResponse> {
  return api.requestJson({ method: 'POST', path: '/auth/reset/confirm', body }, authResponseSchema);
}

/** Extends the session and returns the account. The token stays the same. */
export function refreshSession(api: ApiClient): Promise<RefreshResponse> {
  return api.requestJson({ method: 'POST', path: '/auth/refresh' }, refreshResponseSchema);
}

/** Takes the token as a parameter, because the session's own client is aborted at sign-out. */
export function revokeToken(api: ApiClient, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  return api.requestNoContent({ method: 'POST', path: '/auth/signout', headers });
}

export function requestAccountDeletion(api: ApiClient): Promise<void> {
  return api.requestNoContent({ method: 'DELETE', path: '/account' });
}
