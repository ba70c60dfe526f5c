import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGE_PAIRS, type LanguagePair } from '@glosa/domain';
import { Lexicon } from '@glosa/server/modules/translation/lexicon/lexicon';
import { LEXICON_PATH } from '@glosa/server/paths';
import { translateText } from '@glosa/translator';
import { exitWithUsage } from '../exitWithUsage';
import { formatTable, type PairScores } from './report';
import { METRICS, scorePair } from './scorePair';
import { listRegressions } from './thresholds';

function readRows(path: string): string[][] {
  const lines = readFileSync(path, 'utf8').trim().split(/\r?\n/).slice(1);
  if (lines.length === 0) throw new Error(`${path} must have at least 1 row after its header`);
  return lines.map((line) => line.split('\t'));
}

function evaluatePair(lexicon: Lexicon, pair: LanguagePair, directory: string): PairScores {
  const store = lexicon.createStore(pair);
  const tokens = readRows(join(directory, 'tokens', `${pair.source}.tsv`)).map(([form = '']) => form);
  const goldRows = readRows(join(directory, 'gold', `${pair.source}-${pair.target}.tsv`)).map(
    ([text = '', accepted = '']) => ({ text, acceptedTranslations: accepted.split('|') }),
  );
  return { ...pair, ...scorePair((text) => translateText(store, text), tokens, goldRows) };
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    json: { type: 'boolean' },
    check: { type: 'boolean' },
    lexicon: { type: 'string', default: LEXICON_PATH },
  },
});
const [directory] = positionals;
if (!directory)
  exitWithUsage('npm run translation:evaluate -- [--json] [--check] [--lexicon <path>] <directory>');

const lexicon = new Lexicon(values.lexicon);
const results = LANGUAGE_PAIRS.map((pair) => evaluatePair(lexicon, pair, directory));
lexicon.close();

if (values.json) console.log(results.map((result) => JSON.stringify(result)).join('\n'));
else console.log(METRICS.map((metric) => formatTable(results, metric)).join('\n\n'));

for (const regression of values.check ? listRegressions(results) : []) {
  console.error(regression);
  process.exitCode = 1;
}
