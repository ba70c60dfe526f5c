export {
  ENDING_SEPARATOR,
  LEXICON_TABLES,
  type Inflection,
  type LexiconStore,
  type LexiconTable,
  type RankedEntry,
} from './lexiconStore';
export { isGrammarNote, MAX_EXPRESSION_COUNT, translateText } from './translateText';
