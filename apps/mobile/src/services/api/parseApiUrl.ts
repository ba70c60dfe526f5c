/** A release build sends passwords and tokens only over HTTPS. */
export function parseApiUrl(value: unknown, { isRelease }: { isRelease: boolean }): string {
  const allowedPrefixes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (typeof value === 'string' && allowedPrefixes.some((prefix) => value.startsWith(prefix))) return value;
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with ${allowedPrefixes.join(' or ')}, received ${JSON.stringify(value)}`,
  );
}
