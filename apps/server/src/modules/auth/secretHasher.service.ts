import { Injectable } from '@nestjs/common';
import { compare, genSaltSync, hash } from 'bcryptjs';
import { calculateSha256 } from './calculateSha256';

const BCRYPT_COST = 10;
const BCRYPT_HASH_LENGTH = 60;
/** Matches no secret, and takes as long to compare as a stored hash. */
const DUMMY_HASH = genSaltSync(BCRYPT_COST).padEnd(BCRYPT_HASH_LENGTH, '.');

/**
 * bcrypt ignores input past 72 bytes, so it receives a digest. The prefix makes that digest differ from the
 * unsalted ones in other sites' leaks. Keyboards differ in how they compose accented letters, hence NFC.
 */
function prehashSecret(secret: string): string {
  return calculateSha256(`glosa:${secret.normalize('NFC')}`);
}

/** Hashes passwords and reset codes. */
@Injectable()
export class SecretHasherService {
  hashSecret(secret: string): Promise<string> {
    return hash(prehashSecret(secret), BCRYPT_COST);
  }

  /** Takes the same time when `storedHash` is undefined, so that timing reveals no account. */
  verifySecret(secret: string, storedHash: string | undefined): Promise<boolean> {
    return compare(prehashSecret(secret), storedHash ?? DUMMY_HASH);
  }
}
