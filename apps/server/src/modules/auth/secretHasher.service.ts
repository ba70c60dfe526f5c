import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { genSaltSync } from 'bcryptjs';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { z } from 'zod';
import { SERVER_CONFIG, type ServerConfig } from '../../config/serverConfig';
import { WORKERS_DIRECTORY } from '../../paths';
import { calculateSha256 } from './calculateSha256';

const MAX_WORKER_COUNT = 2;
const WORKER_IDLE_TIMEOUT_MS = 5000;
const BCRYPT_HASH_LENGTH = 60;

/**
 * bcrypt ignores input past 72 bytes, so it receives a digest. The prefix makes that digest differ from the
 * unsalted ones in other sites' leaks. Keyboards differ in how they compose accented letters, hence NFC.
 */
function prehashSecret(secret: string): string {
  return calculateSha256(`glosa:${secret.normalize('NFC')}`);
}

/** Hashes passwords and reset codes in worker threads, because bcryptjs would block every other request. */
@Injectable()
export class SecretHasherService implements OnApplicationShutdown {
  private readonly workerPool = new Piscina({
    filename: join(WORKERS_DIRECTORY, 'bcryptWorker.js'),
    minThreads: 0,
    maxThreads: MAX_WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    // A worker needs none of the parent's module loaders.
    execArgv: [],
  });
  /** Matches no secret, and takes as long to compare as a stored hash. */
  private readonly dummyHash: string;

  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {
    this.dummyHash = genSaltSync(config.BCRYPT_COST).padEnd(BCRYPT_HASH_LENGTH, '.');
  }

  async hashSecret(secret: string): Promise<string> {
    const task = { input: prehashSecret(secret), cost: this.config.BCRYPT_COST };
    return z.string().parse(await this.workerPool.run(task, { name: 'createHash' }));
  }

  /** Takes the same time when `storedHash` is undefined, so that timing reveals no account. */
  async verifySecret(secret: string, storedHash: string | undefined): Promise<boolean> {
    const task = { input: prehashSecret(secret), hash: storedHash ?? this.dummyHash };
    return z.boolean().parse(await this.workerPool.run(task, { name: 'compareHash' }));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workerPool.destroy();
  }
}
