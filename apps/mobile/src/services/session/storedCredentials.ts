import { userSchema, type AuthResponse } from '@glosa/domain';
import type { AppDependencies } from '../dependencies';
import { getDeviceKey } from '../storageKeys';

const TOKEN_KEY = getDeviceKey('sessionToken');
const USER_KEY = getDeviceKey('sessionUser');

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so a session needs both of its entries. */
export async function loadCredentials({
  secureStorage,
  keyValueStorage,
}: AppDependencies): Promise<AuthResponse | null> {
  const [token, userJson] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    keyValueStorage.getItem(USER_KEY),
  ]);
  return token === null || userJson === null ? null : { token, user: userSchema.parse(JSON.parse(userJson)) };
}

export async function saveCredentials(
  { secureStorage, keyValueStorage }: AppDependencies,
  { token, user }: AuthResponse,
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, token);
  await keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function deleteCredentials({ secureStorage, keyValueStorage }: AppDependencies): Promise<void> {
  await keyValueStorage.removeItem(USER_KEY);
  await secureStorage.removeItem(TOKEN_KEY);
}
