export { createEpub, type EpubOptions } from './createEpub';
export { createFb2, type Fb2Options } from './createFb2';
export { createMobi, MOBI_HTML_PREFIX, type MobiOptions } from './createMobi';
export { createZip } from './createZip';
export { createImage } from './sampleImage';
