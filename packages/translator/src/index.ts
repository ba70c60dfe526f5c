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
export { OfflineDictionaryError } from './offline/dictionaryFormat';
export { encodeDictionary, type DictionarySource } from './offline/encodeDictionary';
export { createOfflineStore, type RangeReader } from './offline/offlineStore';
export { isGrammarNote, translateText } from './translateText';
