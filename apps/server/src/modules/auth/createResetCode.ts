import { RESET_CODE_LENGTH } from '@glosa/domain';
import { randomInt } from 'node:crypto';

export function createResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}
