/** Compares an offline dictionary's results with the server's, for the running words of each book. */
import { closeSync, openSync } from 'node:fs';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import type { BookContent } from '@glosa/book-parser';
import { isLanguage, LANGUAGES, type LanguagePair } from '@glosa/domain';
import { Lexicon } from '@glosa/server/modules/translation/lexicon/lexicon';
import { LEXICON_PATH } from '@glosa/server/paths';
import { tokenizeText } from '@glosa/text';
import { createOfflineStore, translateText } from '@glosa/translator';
import { readBooks } from '../book/readBooks';
import { createRangeReader, ensureDictionaryFile } from './dictionaryFiles';

const USAGE = 'Usage: npm run offline:check -- [--target <language>] <book>...';
const WORD_COUNT = 5000;
const PHRASE_WORD_COUNTS = [2, 3];

interface Comparison extends LanguagePair {
  wordCount: number;
  phraseCount: number;
  translatedCount: number;
  mismatchedTexts: string[];
}

/** Returns the words in the middle of the book, away from front matter in other languages. */
function listRunningWords({ sections }: BookContent): string[] {
  const tokens = sections.flatMap(({ blocks }) => blocks).flatMap((block) => tokenizeText(block.text));
  const startIndex = Math.max(Math.floor((tokens.length - WORD_COUNT) / 2), 0);
  return tokens.slice(startIndex, startIndex + WORD_COUNT).map(({ text }) => text);
}

function listPhrases(words: string[]): string[] {
  return PHRASE_WORD_COUNTS.flatMap((wordCount) =>
    words.slice(wordCount - 1).map((_, index) => words.slice(index, index + wordCount).join(' ')),
  );
}

function selectPair(source: string | null, targetOption: string | undefined): LanguagePair {
  const target = targetOption ?? (source === 'en' ? 'pl' : 'en');
  if (isLanguage(source) && isLanguage(target) && source !== target) return { source, target };
  throw new RangeError(
    `the book's language and --target must be two of ${LANGUAGES.join(', ')}, received ${source} and ${target}`,
  );
}

async function compareResults(pair: LanguagePair, words: string[]): Promise<Comparison> {
  const lexicon = new Lexicon(LEXICON_PATH);
  const fileDescriptor = openSync((await ensureDictionaryFile(pair, lexicon.getVersion())).path, 'r');
  const serverStore = lexicon.createStore(pair);
  const offlineStore = createOfflineStore(pair, createRangeReader(fileDescriptor));

  const phrases = listPhrases(words);
  const mismatchedTexts: string[] = [];
  let translatedCount = 0;
  for (const text of [...words, ...phrases]) {
    const response = translateText(offlineStore, text);
    if (response) translatedCount += 1;
    if (!isDeepStrictEqual(response, translateText(serverStore, text))) mismatchedTexts.push(text);
  }
  closeSync(fileDescriptor);
  lexicon.close();
  return { ...pair, wordCount: words.length, phraseCount: phrases.length, translatedCount, mismatchedTexts };
}

try {
  const { values, positionals } = parseArgs({
    options: { target: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error(USAGE);
  for (const result of (await Promise.all(positionals.map(readBooks))).flat()) {
    if ('error' in result) throw new Error(`${result.fileName}: ${result.error.message}`);
    const comparison = await compareResults(
      selectPair(result.book.metadata.language, values.target),
      listRunningWords(result.book),
    );
    console.log(JSON.stringify({ file: result.fileName, ...comparison }));
    if (comparison.mismatchedTexts.length > 0) process.exitCode = 1;
  }
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
