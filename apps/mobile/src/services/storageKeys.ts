/** Part of every key and path. A change to a stored format raises it and migrates the earlier data. */
const STORAGE_FORMAT_VERSION = 1;

/** A key for data that belongs to the device. It has only characters that the secure store accepts. */
export function getDeviceKey(name: string): string {
  return `glosa.v${STORAGE_FORMAT_VERSION}.${name}`;
}

export function getUserKeyPrefix(userId: string): string {
  return getDeviceKey(`users.${userId}.`);
}

export function getUserDirectory(userId: string): string {
  return `v${STORAGE_FORMAT_VERSION}/users/${userId}`;
}
