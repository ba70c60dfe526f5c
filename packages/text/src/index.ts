export { findFloorIndex, findPartitionIndex } from './binarySearch';
export { foldSearchText } from './foldSearchText';
export { cleanLookupText, normalizeLookupKey } from './lookupText';
export { findSentence, splitSentences } from './sentences';
export type { TextRange } from './textRange';
export { findWordAt, tokenizeText, type WordToken } from './words';
