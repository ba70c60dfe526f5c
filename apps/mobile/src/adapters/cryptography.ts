import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createId(): string {
  return createUuidV4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}

export async function hashBytes(bytes: Uint8Array): Promise<string> {
  // The parameter's type excludes views of a SharedArrayBuffer, which the app never creates.
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
