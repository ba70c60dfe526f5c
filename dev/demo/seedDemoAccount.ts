import type { SignUpRequest } from '@glosa/domain';

const HTTP_CONFLICT = 409;

export const DEMO_ACCOUNT: SignUpRequest = {
  email: 'demo@example.com',
  password: 'glosa-demo',
  defaultSourceLang: 'en',
  defaultTargetLang: 'pl',
};

/** Uses only the public routes, so that it seeds the real and the fake API. An existing account stays as it is. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const response = await fetch(`${apiUrl}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(DEMO_ACCOUNT),
  });
  if (!response.ok && response.status !== HTTP_CONFLICT) {
    throw new Error(`POST /auth/signup answered ${response.status}: ${await response.text()}`);
  }
}
