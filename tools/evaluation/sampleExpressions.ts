import { createHash } from 'node:crypto';
import { parseArgs } from 'node:util';
import { languageSchema } from '@glosa/domain';
import { Lexicon } from '@glosa/server/modules/translation/lexicon/lexicon';
import { LEXICON_PATH } from '@glosa/server/paths';
import { splitSentences, tokenizeText } from '@glosa/text';
import {
  findClause,
  findExpression,
  listHeadKeys,
  translateText,
  type LexiconStore,
} from '@glosa/translator';
import { readBooks } from '../book/readBooks';
import { exitWithUsage } from '../exitWithUsage';

// Prints a reproducible sample of sentences with the expressions that taps find, for labeling.

const MIN_SENTENCE_LENGTH = 40;
const MAX_SENTENCE_LENGTH = 200;

async function readSentences(path: string): Promise<string[]> {
  return (await readBooks(path))
    .flatMap((result) => {
      if ('error' in result) throw result.error;
      return result.book.sections.flatMap((section) => section.blocks);
    })
    .flatMap(({ text }) =>
      splitSentences(text).map(({ start, end }) => text.slice(start, end).replace(/\s+/g, ' ')),
    )
    .filter(({ length }) => length >= MIN_SENTENCE_LENGTH && length <= MAX_SENTENCE_LENGTH);
}

/** Taps every word. Each line ends with the words whose tap found the expression. */
function describeExpressions(store: LexiconStore, sentence: string): string[] {
  const tappedWordsByExpression = new Map<string, string[]>();
  for (const token of tokenizeText(sentence)) {
    const clause = findClause(sentence, token.start);
    const keys = [clause.words[clause.tappedIndex]?.key ?? '', ...listHeadKeys(clause, store.pair.source)];
    const match = findExpression(
      clause,
      store.pair.source,
      new Map(keys.map((key) => [key, translateText(store, key)])),
    );
    if (!match) continue;
    const text = match.ranges.map(({ start, end }) => sentence.slice(start, end)).join(' … ');
    const expression = `${text} = ${match.entry.lemma}: ${match.entry.translations[0]}`;
    tappedWordsByExpression.set(expression, [...(tappedWordsByExpression.get(expression) ?? []), token.text]);
  }
  return Array.from(
    tappedWordsByExpression,
    ([expression, words]) => `  > ${expression} (${words.join(' ')})`,
  );
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    source: { type: 'string', default: 'en' },
    target: { type: 'string', default: 'pl' },
    skip: { type: 'string', default: '0' },
    count: { type: 'string', default: '200' },
    lexicon: { type: 'string', default: LEXICON_PATH },
  },
});
if (positionals.length === 0)
  exitWithUsage(
    'npm run expressions:sample -- [--source en] [--target pl] [--skip 0] [--count 200] <book>...',
  );

const store = new Lexicon(values.lexicon).createStore({
  source: languageSchema.parse(values.source),
  target: languageSchema.parse(values.target),
});
(await Promise.all(positionals.map(readSentences)))
  .flat()
  .map((sentence) => ({ sentence, hash: createHash('sha256').update(sentence).digest().readUInt32BE() }))
  .sort((left, right) => left.hash - right.hash)
  .slice(Number(values.skip), Number(values.skip) + Number(values.count))
  .forEach(({ sentence }, index) =>
    console.log([`${index + 1}. ${sentence}`, ...describeExpressions(store, sentence)].join('\n')),
  );
