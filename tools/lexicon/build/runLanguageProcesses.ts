import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Language } from '@glosa/domain';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '../paths';

const SCRIPT_PATH = fileURLToPath(new URL('languageProcess.ts', import.meta.url));
const MAX_PROCESS_COUNT = 4;
/** Assigned to 2 or 4 processes in rotation, this order gives each a similar amount of data. */
const BALANCED_LANGUAGES: Language[] = ['en', 'de', 'fr', 'pl', 'cs', 'uk', 'it', 'es'];

type BatchHandler = (batch: string) => void;

async function runLanguageProcess(scriptArguments: string[], handleBatch: BatchHandler): Promise<void> {
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', SCRIPT_PATH, ...scriptArguments],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const readBatches = async (): Promise<void> => {
    for await (const batch of createInterface({ input: child.stdout })) handleBatch(batch);
  };
  await Promise.all([readBatches(), once(child, 'close')]).finally(() => child.kill());
  if (child.exitCode !== 0)
    throw new Error(
      `The build of ${scriptArguments[0]} ended with ${child.signalCode ?? `status ${child.exitCode}`}`,
    );
}

/** Builds the source languages in parallel, since none depends on another. */
export async function runLanguageProcesses(
  includesOwnEntries: boolean,
  handleBatch: BatchHandler,
): Promise<void> {
  const processCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT);
  const ownArguments = includesOwnEntries ? [join(DATA_DIRECTORY, 'glosa')] : [];
  const runs = Array.from({ length: processCount }, (_, processIndex) => {
    const languages = BALANCED_LANGUAGES.filter((_language, index) => index % processCount === processIndex);
    return runLanguageProcess([languages.join(','), ...ownArguments], handleBatch);
  });
  // No batch may arrive after a failure has been reported and the caller has closed its database.
  await Promise.allSettled(runs);
  await Promise.all(runs);
}
