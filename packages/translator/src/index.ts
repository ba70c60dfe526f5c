export { findClause, type Clause } from './context/clause';
export { listEnglishHeadWords } from './context/englishExpressions';
export type { ResponsesByKey } from './context/expressionMatcher';
export { findExpression, listHeadKeys } from './context/findExpression';
export { selectFittingEntries } from './context/homographs';
export { listGermanBaseVerbs } from './context/separableVerbs';
export { createKeyFilter, mayContainKey } from './keyFilter';
export {
  ENDING_SEPARATOR,
  type Inflection,
  type LexiconStore,
  type LexiconTable,
  type RankedEntry,
  type SourceTable,
} from './lexiconStore';
export { MAX_EXPRESSION_COUNT, SEPARABLE_MARK } from './listExpressions';
export { OfflineDictionaryError } from './offline/dictionaryFormat';
export { encodeDictionary, type DictionarySource } from './offline/encodeDictionary';
export { createOfflineStore, type RangeReader } from './offline/offlineStore';
export { isGrammarNote, translateText } from './translateText';
