import type { PairRow } from '../tables';
import {
  createRankedRows,
  parseHeading,
  parsePartOfSpeech,
  removeAnnotations,
  splitTerms,
} from './articleParts';

const LABELS = /_\S+/g;

/** A sense lists its translations first. The first Latin letter starts its examples. */
function parseSense(sense: string): string[] {
  const text = removeAnnotations(sense.replace(/\s+/g, ' ')).replace(LABELS, '');
  return splitTerms(text.replace(/[^;]*[a-z].*/i, ''));
}

/** `_I` opens a homograph, `1.` a part of speech and `1)` a sense. */
export function parseMuellerArticle(article: string): PairRow[] {
  const [headingLine = '', ...lines] = article.split('\n');
  const heading = parseHeading(headingLine);
  return lines
    .join('\n')
    .split(/^\s*(?:_[IVX]+|\d\.)\s/m)
    .flatMap((block) => {
      const partOfSpeech = parsePartOfSpeech(/_([a-z]+)\./.exec(block)?.[1] ?? '');
      if (!partOfSpeech) return [];
      return createRankedRows({ ...heading, partOfSpeech }, block.split(/^\s*\d+\)/m).map(parseSense));
    });
}
