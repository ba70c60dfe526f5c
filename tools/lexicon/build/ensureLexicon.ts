import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@glosa/domain';
import { LexiconFile } from '@glosa/server/modules/translation/lexicon/lexiconFile';
import { NOTICES_KEY, VERSION_KEY } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { calculateInputDigest } from '../../calculateInputDigest';
import { getHunspellDirectory } from '../hunspell/dictionary';
import { DATA_DIRECTORY, OWN_DIRECTORY } from '../paths';
import { writeAllLanguages } from './writeAllLanguages';
import { writeLexicon } from './writeLexicon';

const NOTICE_PATH = join(DATA_DIRECTORY, 'NOTICE.md');
const OPEN_INPUT_PATHS = [
  NOTICE_PATH,
  ...['pairs', 'forms', 'frequencies'].map((name) => join(DATA_DIRECTORY, name)),
  ...LANGUAGES.map(getHunspellDirectory),
  'tools/lexicon',
  'packages/translator/src',
  'apps/server/src/modules/translation/lexicon',
  'apps/server/src/modules/translation/ranking',
];

export interface BuildOptions {
  outputPath: string;
  includesOwnEntries: boolean;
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
  const ownDirectory = includesOwnEntries ? OWN_DIRECTORY : null;
  const version = calculateInputDigest(OPEN_INPUT_PATHS.concat(ownDirectory ?? []));
  if (readStoredVersion(outputPath) === version) return false;
  await writeLexicon(outputPath, async (writer) => {
    writer.insertRows([
      [VERSION_KEY, version],
      [NOTICES_KEY, readFileSync(NOTICE_PATH, 'utf8')],
    ]);
    await writeAllLanguages(writer, ownDirectory);
  });
  return true;
}
