import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import type { Language } from '@glosa/domain';
import type { LexiconWriter } from './lexiconWriter';
import { writeQueuedLanguages } from './writeQueuedLanguages';

const SCRIPT_URL = new URL('languageProcess.ts', import.meta.url);
const MAX_PROCESS_COUNT = 4;
/** The largest first, so that the processes finish at about the same time. */
const QUEUED_LANGUAGES: Language[] = ['de', 'en', 'pl', 'fr', 'uk', 'cs', 'es', 'it'];

async function waitForExit(child: ChildProcess): Promise<void> {
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(`A lexicon build process ended with ${child.signalCode ?? `status ${child.exitCode}`}`);
}

/** Builds the source languages in this process and in child processes, which share the queue of `writer`. */
export async function writeAllLanguages(writer: LexiconWriter, ownDirectory: string | null): Promise<void> {
  for (const language of QUEUED_LANGUAGES) writer.enqueueLanguage(language);
  const childCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT) - 1;
  const children = Array.from({ length: childCount }, () =>
    fork(SCRIPT_URL, ownDirectory ? [writer.path, ownDirectory] : [writer.path]),
  );
  try {
    writeQueuedLanguages(writer, ownDirectory);
    await Promise.all(children.map(waitForExit));
  } finally {
    for (const child of children) child.kill();
  }
}
