import type { PartOfSpeech } from '@glosa/domain';
import type { Lexeme } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { toEdgePartOfSpeech } from './addOwnSenses';
import type { OwnSense } from './ownEntries';
import { sumWeights } from './summarizeEdges';
import type { Word } from './wordGraph';

const FREQUENCY_COMMONNESS_FACTOR = 0.5;
/** A part of speech with a smaller share of a spelling's evidence is usually a labelling error. */
const MIN_EVIDENCE_SHARE = 0.07;
const OWN_LEXEME_COMMONNESS_STEP = 0.1;

const EXACT_MATCH_BONUSES = {
  /** A `*-function` or `*-archaic` row precedes every homograph. */
  pinned: 20,
  regular: 2.2,
  /** In a narrative, `rose` and `bore` are mostly past tenses. */
  irregularVerbForm: 0.3,
  properNoun: -1,
};

export interface Headword {
  /** The spellings of one look-up key. */
  words: Word[];
  ownSenses: OwnSense[];
  isIrregularVerbForm: boolean;
}

function selectExactMatchBonus(
  headword: Headword,
  partOfSpeech: PartOfSpeech | null,
  ownSense: OwnSense | undefined,
): number {
  if (ownSense?.isPinned) return EXACT_MATCH_BONUSES.pinned;
  if (partOfSpeech === 'properNoun') return EXACT_MATCH_BONUSES.properNoun;
  return headword.isIrregularVerbForm ? EXACT_MATCH_BONUSES.irregularVerbForm : EXACT_MATCH_BONUSES.regular;
}

function createLexeme(headword: Headword, partOfSpeech: PartOfSpeech | null): Lexeme {
  const word = headword.words.reduce((left, right) =>
    sumWeights(right.edges, partOfSpeech) > sumWeights(left.edges, partOfSpeech) ? right : left,
  );
  const ownSense = headword.ownSenses.find(
    (sense) => toEdgePartOfSpeech(sense.partOfSpeech) === partOfSpeech,
  );
  return {
    lemma: ownSense?.lemma ?? ownSense?.headword ?? word.text,
    partOfSpeech: ownSense?.partOfSpeech ?? partOfSpeech,
    gender: partOfSpeech === 'noun' ? word.gender : null,
    pronunciation: word.pronunciation,
    commonness:
      Math.log1p(sumWeights(word.edges, partOfSpeech)) + FREQUENCY_COMMONNESS_FACTOR * word.logFrequency,
    exactMatchBonus: selectExactMatchBonus(headword, partOfSpeech, ownSense),
  };
}

/** Returns one lexeme for each part of speech of a word, or one for a phrase. Own rows keep their order. */
export function createLexemes(headword: Headword): Lexeme[] {
  const partsOfSpeech = new Set(headword.ownSenses.map((sense) => toEdgePartOfSpeech(sense.partOfSpeech)));
  const ownLexemeCount = partsOfSpeech.size;
  for (const word of headword.words) {
    for (const partOfSpeech of word.partsOfSpeech) {
      if (partsOfSpeech.size > 0 && word.key.includes(' ')) break;
      if (sumWeights(word.edges, partOfSpeech) >= MIN_EVIDENCE_SHARE * word.evidence)
        partsOfSpeech.add(partOfSpeech);
    }
  }
  if (partsOfSpeech.size === 0) partsOfSpeech.add(null);

  const lexemes = [...partsOfSpeech].map((partOfSpeech) => createLexeme(headword, partOfSpeech));
  let maxCommonness = Math.max(...lexemes.map(({ commonness }) => commonness));
  lexemes.slice(0, ownLexemeCount).forEach((lexeme, index) => {
    lexeme.commonness = index === 0 ? maxCommonness : Math.min(lexeme.commonness, maxCommonness);
    maxCommonness = lexeme.commonness - OWN_LEXEME_COMMONNESS_STEP;
  });
  return lexemes.sort((left, right) => right.commonness - left.commonness);
}
