import { BookParseError } from '../bookParseError';
import { BookDraft } from '../content/bookDraft';
import { decodeBase64 } from '../encoding/decodeBase64';
import { findElement, findElements, getText, TreeBuilder } from '../markup/elementTree';
import { type MarkupHandler, parseMarkup, removeNamespacePrefix } from '../markup/parseMarkup';
import { stripMarkup } from '../markup/stripMarkup';
import type { ImportTask } from '../importTask';
import { Fb2BodyConverter } from './fb2BodyConverter';
import { getReferencedId } from './fb2Elements';
import { readFb2Metadata } from './readFb2Metadata';

/** Files that were converted from HTML keep entities such as `&nbsp;`, which XML does not define. */
const HTML_ENTITY = /&(?!(?:lt|gt|amp);)[a-z]{2,8};/gi;

/** Streams each `<body>` into `draft`, and everything else into `treeBuilder`. */
function createDocumentHandler(draft: BookDraft, treeBuilder: TreeBuilder): MarkupHandler {
  const parentHandlers: MarkupHandler[] = [];
  let handler: MarkupHandler = treeBuilder;
  return {
    openElement(qualifiedName, attributes) {
      parentHandlers.push(handler);
      const name = removeNamespacePrefix(qualifiedName);
      if (name === 'body') handler = new Fb2BodyConverter(draft);
      // A missing `</body>` must not turn the images into text.
      if (name === 'binary') handler = treeBuilder;
      handler.openElement(name, attributes);
    },
    closeElement(isImplied) {
      handler.closeElement(isImplied);
      handler = parentHandlers.pop() ?? treeBuilder;
      // A root element without its end tag means that the file is truncated.
      if (isImplied && parentHandlers.length === 0) draft.missingPartCount = 1;
    },
    appendText: (text) =>
      handler.appendText(text.includes('&') ? text.replace(HTML_ENTITY, stripMarkup) : text),
  };
}

export async function parseFb2(bytes: Uint8Array, task: ImportTask): Promise<BookDraft> {
  const draft = new BookDraft();
  const treeBuilder = new TreeBuilder();
  const handler = createDocumentHandler(draft, treeBuilder);
  await parseMarkup(bytes, 'xml', handler, task, (fraction) => task.setProgress(fraction));
  const root = findElement(treeBuilder.root, 'fictionbook');
  if (!root) throw new BookParseError('corrupt_book', 'The file has no FictionBook element');

  const titleInfo = findElement(root, 'title-info');
  const coverImages = findElements(findElement(titleInfo, 'coverpage'), 'image');
  const binaries = new Map(findElements(root, 'binary').map((binary) => [binary.attributes.id, binary]));
  draft.metadata = readFb2Metadata(titleInfo);
  draft.coverImageKeys = coverImages.flatMap((image) => getReferencedId(image.attributes) ?? []);
  draft.readImage = (id) => decodeBase64(getText(binaries.get(id)), task);
  return draft;
}
