import type { PartOfSpeech } from '@glosa/domain';
import type { Lexeme } from '@glosa/server/modules/translation/lexicon/wordRecord';
import { toEdgePartOfSpeech } from '../graph/addOwnSenses';
import type { Edge } from '../graph/edgeTable';
import { sumWeights, type Word } from '../graph/wordGraph';
import type { OwnSense } from '../own/ownEntries';
import type { FormRow } from '../tables';

const FREQUENCY_COMMONNESS_FACTOR = 0.5;
/** A part of speech with a smaller share of a spelling's evidence is usually a labeling error. */
const MIN_EVIDENCE_SHARE = 0.07;
const MIN_ESTABLISHED_COMMONNESS = 2.8;
const OWN_LEXEME_COMMONNESS_STEP = 0.1;

const EXACT_MATCH_BONUSES = {
  /** A `*-function` or `*-archaic` row precedes every homograph. */
  pinned: 20,
  /** A form of a `*-homographs` or `*-archaic` table yields to a pinned row only. */
  reference: 12,
  /** A well-attested word is more than a form of another: `hija`, `vista`, `manners`. */
  established: 3.4,
  regular: 2.2,
  /** In a narrative, `rose` and `bore` are mostly past tenses. */
  irregularVerbForm: 0.3,
  /** The open dictionaries list many inflected forms as headwords: `smrti` as `deaths`. */
  listedInflection: -1,
  properNoun: -1,
};

export interface Spelling {
  word: Word;
  edges: Edge[];
}

export interface Headword {
  /** The words of one look-up key. */
  spellings: Spelling[];
  ownSenses: OwnSense[];
  isIrregularVerbForm: boolean;
  /** True for a weakly attested key that is also an inflected form of an own lemma. */
  isListedInflection: boolean;
}

function selectExactMatchBonus(headword: Headword, lexeme: Lexeme, ownSense: OwnSense | undefined): number {
  if (ownSense?.isPinned) return EXACT_MATCH_BONUSES.pinned;
  if (lexeme.partOfSpeech === 'properNoun') return EXACT_MATCH_BONUSES.properNoun;
  if (headword.isListedInflection) return EXACT_MATCH_BONUSES.listedInflection;
  if (headword.isIrregularVerbForm) return EXACT_MATCH_BONUSES.irregularVerbForm;
  // Dictionaries list a noun for most `-ing` forms, which in a text are usually participles.
  const isGerund = lexeme.partOfSpeech === 'noun' && lexeme.lemma.endsWith('ing');
  const isEstablished =
    ownSense !== undefined || (lexeme.commonness >= MIN_ESTABLISHED_COMMONNESS && !isGerund);
  return isEstablished ? EXACT_MATCH_BONUSES.established : EXACT_MATCH_BONUSES.regular;
}

function createLexeme(headword: Headword, partOfSpeech: PartOfSpeech | null): Lexeme {
  const { word, edges } = headword.spellings.reduce((left, right) =>
    sumWeights(right.edges, partOfSpeech) > sumWeights(left.edges, partOfSpeech) ? right : left,
  );
  const ownSense = headword.ownSenses.find(
    (sense) => toEdgePartOfSpeech(sense.partOfSpeech) === partOfSpeech,
  );
  const lexeme: Lexeme = {
    lemma: ownSense?.lemma ?? ownSense?.headword ?? word.text,
    partOfSpeech: ownSense?.partOfSpeech ?? partOfSpeech,
    gender: partOfSpeech === 'noun' ? word.gender : null,
    pronunciation: word.pronunciation,
    isReference: false,
    commonness:
      Math.log1p(sumWeights(edges, partOfSpeech)) + FREQUENCY_COMMONNESS_FACTOR * (word.logFrequency ?? 0),
    exactMatchBonus: 0,
  };
  lexeme.exactMatchBonus = selectExactMatchBonus(headword, lexeme, ownSense);
  return lexeme;
}

/** Returns one lexeme for each part of speech of a word, or one for a phrase. Own rows keep their order. */
export function createLexemes(headword: Headword): Lexeme[] {
  const partsOfSpeech = new Set(headword.ownSenses.map((sense) => toEdgePartOfSpeech(sense.partOfSpeech)));
  const ownLexemeCount = partsOfSpeech.size;
  for (const { word, edges } of headword.spellings) {
    for (const partOfSpeech of word.partsOfSpeech) {
      if (partsOfSpeech.size > 0 && word.key.includes(' ')) break;
      if (sumWeights(edges, partOfSpeech) >= MIN_EVIDENCE_SHARE * word.evidence)
        partsOfSpeech.add(partOfSpeech);
    }
  }
  if (partsOfSpeech.size === 0) partsOfSpeech.add(null);

  const lexemes = [...partsOfSpeech].map((partOfSpeech) => createLexeme(headword, partOfSpeech));
  if (lexemes.length === 1) return lexemes;
  let maxCommonness = Math.max(...lexemes.map(({ commonness }) => commonness));
  lexemes.slice(0, ownLexemeCount).forEach((lexeme, index) => {
    lexeme.commonness = index === 0 ? maxCommonness : Math.min(lexeme.commonness, maxCommonness);
    maxCommonness = lexeme.commonness - OWN_LEXEME_COMMONNESS_STEP;
  });
  return lexemes.sort((left, right) => right.commonness - left.commonness);
}

/** Returns the lexeme that puts the entries of `lemma` before every other reading of one of its forms. */
export function createReferenceLexeme({ lemma, partOfSpeech }: FormRow): Lexeme {
  return {
    lemma,
    partOfSpeech,
    gender: null,
    pronunciation: null,
    isReference: true,
    commonness: 0,
    exactMatchBonus: EXACT_MATCH_BONUSES.reference,
  };
}
