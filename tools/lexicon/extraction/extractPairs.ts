import { join } from 'node:path';
import { readHunspellDictionary } from '../hunspell/dictionary';
import { PAIR_SOURCES, type PairSource } from '../sources';
import { readPairTable, type PairRow } from '../tables';
import { readApertiumPairs } from './apertiumPairs';
import { findCognates } from './cognates';
import { readDictdArticles } from './dictd';
import { parseDingArticle } from './ding';
import {
  parsePiotrowskiArticle,
  parsePlainArticle,
  parseWikDictArticle,
  repairCzechLetterCase,
} from './freeDict';
import { parseMuellerArticle } from './mueller';

const MAX_RANK = 14;
const MAX_TRANSLATION_WORD_COUNT = 4;

const ARTICLE_PARSERS = {
  wikDict: parseWikDictArticle,
  ding: parseDingArticle,
  piotrowski: parsePiotrowskiArticle,
  plain: parsePlainArticle,
  mueller: parseMuellerArticle,
};

function createCognateRows(): PairRow[] {
  const russianWords = PAIR_SOURCES.filter(({ translationLanguage }) => translationLanguage === 'ru')
    .flatMap(({ id }) => [...readPairTable(id)])
    .map(({ translation }) => translation);
  return findCognates(
    new Set(russianWords.sort()),
    Array.from(readHunspellDictionary('uk').generateStems(), ({ word }) => word),
  );
}

function readRows({ id, format, inputPath }: PairSource, inputDirectory: string): PairRow[] {
  const path = join(inputDirectory, 'usr/share', inputPath);
  if (format === 'cognates') return createCognateRows();
  if (format === 'apertium') return readApertiumPairs(path);
  const articles = readDictdArticles(path);
  return (id === 'freedict-ces-eng' ? articles.map(repairCzechLetterCase) : articles).flatMap(
    ARTICLE_PARSERS[format],
  );
}

/** Returns one row for each headword, part of speech and translation. Each repetition improves its rank. */
export function extractPairs(source: PairSource, inputDirectory: string): PairRow[] {
  // Only single Russian words have a Ukrainian counterpart.
  const maxWordCount = source.translationLanguage === 'ru' ? 1 : MAX_TRANSLATION_WORD_COUNT;
  const rows = new Map<string, PairRow>();
  for (const row of readRows(source, inputDirectory)) {
    if (!row.headword || !row.translation || row.translation.split(' ').length > maxWordCount) continue;
    const key = [row.headword, row.partOfSpeech, row.translation].join('\t');
    const firstRow = rows.get(key);
    rows.set(key, firstRow ? { ...firstRow, rank: Math.max(0, Math.min(firstRow.rank, row.rank) - 1) } : row);
  }
  return [...rows.values()].filter(({ rank }) => rank <= MAX_RANK);
}
