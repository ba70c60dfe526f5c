import type { BookDraft } from '../content/bookDraft';
import { CHUNK_BYTE_COUNT, createDecoder, decodeChunks } from '../encoding/decodeChunks';
import { HtmlConverter } from '../html/htmlConverter';
import type { ReferenceResolver } from '../html/references';
import { createMarkupParser, type MarkupHandler } from '../markup/parseMarkup';
import type { ImportTask } from '../importTask';
import { getPositionKey, type MobiMarkup } from './mobiMarkup';
import { DECOMPRESSION_END_FRACTION } from './readMobiText';

/** Longer than any link, so that a link across two chunks is found. */
const CHUNK_OVERLAP_LENGTH = 64;

async function listLinkPositions(markup: MobiMarkup, encoding: string, task: ImportTask): Promise<number[]> {
  const positions: number[] = [];
  let overlap = '';
  for (const { bytes } of markup.documents) {
    for (const { text } of decodeChunks(bytes, { trustedEncoding: encoding })) {
      positions.push(...markup.findLinkPositions(overlap + text));
      overlap = text.slice(-CHUNK_OVERLAP_LENGTH);
      await task.yieldIfDue();
    }
  }
  return positions;
}

function createResolver(markup: MobiMarkup): ReferenceResolver {
  return {
    ...markup,
    getAnchorKey: (id) => id,
    resolveLink(attributes) {
      const position = markup.getLinkPosition(attributes);
      return position === undefined ? attributes.href?.replace(/^#/, '') : getPositionKey(position);
    },
  };
}

/** Makes the next element the anchor of all `pendingKeys`, and empties that array. */
function createAnchoringHandler(
  draft: BookDraft,
  converter: HtmlConverter,
  pendingKeys: string[],
): MarkupHandler {
  return {
    openElement(name, attributes) {
      const id = pendingKeys.pop();
      converter.openElement(name, id === undefined ? attributes : { ...attributes, id });
      const anchor = id === undefined ? undefined : draft.anchors.get(id);
      if (anchor) pendingKeys.splice(0).forEach((key) => draft.anchors.set(key, anchor));
    },
    closeElement: () => converter.closeElement(),
    appendText: (text) => converter.appendText(text),
  };
}

/** Converts the documents, and pauses at each byte position that a link or `tocPositions` names to define its anchor. */
export async function convertMobiMarkup(
  draft: BookDraft,
  markup: MobiMarkup,
  encoding: string,
  tocPositions: readonly number[],
  task: ImportTask,
): Promise<void> {
  const linkPositions = await listLinkPositions(markup, encoding, task);
  const remainingPositions = [...new Set(linkPositions.concat(tocPositions))].sort(
    (first, second) => second - first,
  );
  const resolver = createResolver(markup);
  const byteCount = markup.documents.reduce((sum, { bytes }) => sum + bytes.length, 0);
  const pendingKeys: string[] = [];

  for (const { position, bytes } of markup.documents) {
    draft.addPageBreak();
    const parser = createMarkupParser(
      createAnchoringHandler(draft, new HtmlConverter(draft, resolver), pendingKeys),
      'html',
    );
    const decodeBytes = createDecoder(encoding);
    for (let offset = 0; offset < bytes.length;) {
      const anchorPosition = remainingPositions.at(-1) ?? Infinity;
      const anchorOffset = Math.max(anchorPosition - position, offset);
      const endOffset = Math.min(anchorOffset, offset + CHUNK_BYTE_COUNT, bytes.length);
      const html = decodeBytes(bytes.subarray(offset, endOffset));
      parser.write(markup.repairHtml?.(html) ?? html);
      if (endOffset === anchorOffset) {
        pendingKeys.push(getPositionKey(anchorPosition));
        remainingPositions.pop();
      }
      offset = endOffset;
      task.setProgress((position + offset) / byteCount, DECOMPRESSION_END_FRACTION);
      if (task.isYieldDue) await task.yieldThread();
    }
    parser.end();
  }
}
