import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@glosa/domain';
import { LexiconFile } from '@glosa/server/modules/translation/lexicon/lexiconFile';
import { NOTICES_KEY, VERSION_KEY } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { getHunspellDirectory } from '../hunspell';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { runLanguageProcesses } from './runLanguageProcesses';
import { writeLexicon } from './writeLexicon';

const CODE_DIRECTORIES = [
  'tools/lexicon',
  'packages/translator/src',
  'apps/server/src/modules/translation/lexicon',
  'apps/server/src/modules/translation/ranking',
];
const INPUT_FILE_NAME = /(?<!\.test)\.(?:ts|tsv|gz|aff|dic)$|^NOTICE/;

export interface BuildOptions {
  outputPath: string;
  includesOwnEntries: boolean;
}

/** Hashes contents, because a checkout changes modification times. */
function calculateVersion(includesOwnEntries: boolean): string {
  const hash = createHash('sha256').update(String(includesOwnEntries));
  const directories = [
    DATA_DIRECTORY,
    ...LANGUAGES.map(getHunspellDirectory),
    ...CODE_DIRECTORIES.map((path) => join(ROOT_DIRECTORY, path)),
  ];
  for (const directory of directories) {
    for (const path of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      if (INPUT_FILE_NAME.test(path)) hash.update(path).update(readFileSync(join(directory, path)));
    }
  }
  return hash.digest('hex');
}

function readStoredVersion(path: string): string | null {
  if (!existsSync(path)) return null;
  const file = new LexiconFile(path);
  const version = file.getValue(VERSION_KEY);
  file.close();
  return version;
}

/** Builds the lexicon unless `outputPath` was built from the same inputs. Returns true when it built. */
export async function ensureLexicon({ outputPath, includesOwnEntries }: BuildOptions): Promise<boolean> {
  const version = calculateVersion(includesOwnEntries);
  if (readStoredVersion(outputPath) === version) return false;
  const notices = readFileSync(join(DATA_DIRECTORY, 'NOTICE.md'), 'utf8');
  await writeLexicon(outputPath, async (insertBatch) => {
    insertBatch(JSON.stringify({ [VERSION_KEY]: version, [NOTICES_KEY]: notices }));
    await runLanguageProcesses(includesOwnEntries, insertBatch);
  });
  return true;
}
