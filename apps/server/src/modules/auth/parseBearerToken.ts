export function parseBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
}
