import type { MobiMarkup } from './mobiMarkup';

const FILE_POSITION = /filepos\s*=\s*["']?(\d+)\D/gi;
const TOC_POSITION_TAG = 1;
const OFTEN_UNCLOSED_START_TAG = /<(p|mbp:pagebreak)[\s>]/gi;

/** MOBI 6 is one HTML document. Links have a `filepos`, and images a `recindex` that counts from 1. */
export function readMobi6Markup(text: Uint8Array): MobiMarkup {
  return {
    documents: [{ position: 0, bytes: text }],
    findLinkPositions: (html) => Array.from(html.matchAll(FILE_POSITION), (match) => Number(match[1])),
    getLinkPosition: ({ filepos }) => (filepos ? Number.parseInt(filepos, 10) : undefined),
    getTocPosition: (entry) => entry.valuesByTag.get(TOC_POSITION_TAG)?.[0],
    resolveImage: ({ recindex }) => (recindex ? String(Number.parseInt(recindex, 10) - 1) : undefined),
    // Old books omit end tags, so `<p><font>` would nest deeper with every paragraph.
    repairHtml: (html) => html.replace(OFTEN_UNCLOSED_START_TAG, '</$1>$&'),
  };
}
