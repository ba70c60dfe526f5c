/** The child process of `runBuildProcess`: builds one offline dictionary and sends it to the parent. */
import { offlineDictionaryParametersSchema } from '@glosa/domain';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildDictionary } from './modules/offlineDictionaries/buildDictionary';
import { Lexicon } from './modules/translation/lexicon/lexicon';
import { LEXICON_LICENSES_DIRECTORY, LEXICON_PATH } from './paths';

const [source, target] = process.argv.slice(2);
const pair = offlineDictionaryParametersSchema.parse({ source, target });
const lexicon = new Lexicon(LEXICON_PATH);
const licenseTexts = readdirSync(LEXICON_LICENSES_DIRECTORY)
  .sort()
  .map((fileName) => `# ${fileName}\n\n${readFileSync(join(LEXICON_LICENSES_DIRECTORY, fileName), 'utf8')}`);

const builtDictionary = buildDictionary(
  {
    store: lexicon.createStore(pair),
    listKeys: (table) => lexicon.listKeys(pair.source, table),
    notices: [lexicon.getNotices(), ...licenseTexts].join('\n'),
  },
  lexicon.getVersion(),
);
lexicon.close();
process.send?.(builtDictionary);
