export { findClause, type Clause } from './context/clause';
export { listEnglishHeadWords } from './context/englishExpressions';
export type { ResponsesByKey } from './context/expressionMatcher';
export { findExpression, listHeadKeys } from './context/findExpression';
export { selectFittingEntries } from './context/homographs';
export { listGermanBaseVerbs } from './context/separableVerbs';
export {
  ENDING_SEPARATOR,
  LEXICON_TABLES,
  type Inflection,
  type LexiconStore,
  type LexiconTable,
  type RankedEntry,
} from './lexiconStore';
export { MAX_EXPRESSION_COUNT, SEPARABLE_MARK } from './listExpressions';
export { isGrammarNote, translateText } from './translateText';
