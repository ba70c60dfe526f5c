export { createEpub, type EpubChapter, type EpubOptions } from './createEpub';
export { createZip } from './createZip';
export { createImage } from './sampleImage';
