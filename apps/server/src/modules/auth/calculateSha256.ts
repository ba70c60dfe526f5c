import { hash } from 'node:crypto';

export function calculateSha256(value: string): string {
  return hash('sha256', value, 'base64url');
}
