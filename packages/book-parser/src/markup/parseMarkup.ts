import { Parser, type ParserOptions } from 'htmlparser2';
import { decodeChunks } from '../encoding/decodeChunks';
import { readDeclaredEncoding } from '../encoding/detectEncoding';
import { checkLimit } from '../limits';
import type { ImportTask } from '../importTask';

export type Attributes = Readonly<Record<string, string | undefined>>;
export type MarkupSyntax = 'html' | 'xml';

/** Receives balanced elements with lower-case names, and text that is not split at entities. */
export interface MarkupHandler {
  openElement(name: string, attributes: Attributes): void;
  /** `isImplied` is true when the markup has no end tag for the element. */
  closeElement(isImplied: boolean): void;
  appendText(text: string): void;
}

const PARSER_OPTIONS: Record<MarkupSyntax, ParserOptions> = {
  html: { recognizeSelfClosing: true, recognizeCDATA: true },
  xml: { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
};

/** Longer text is passed on in pieces, so that no step is long. */
const MAX_PENDING_TEXT_LENGTH = 64 * 1024;

export function removeNamespacePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Creates a lenient streaming parser that enforces the depth limit. */
export function createMarkupParser(handler: MarkupHandler, syntax: MarkupSyntax): Parser {
  let depth = 0;
  let pendingText = '';
  const flushText = (): void => {
    if (pendingText === '') return;
    handler.appendText(pendingText);
    pendingText = '';
  };
  return new Parser(
    {
      onopentag(name, attributes) {
        flushText();
        checkLimit('markupDepth', ++depth);
        handler.openElement(name, attributes);
      },
      onclosetag(_name, isImplied) {
        flushText();
        // Input that ends inside a start tag closes an element that was never reported as open.
        if (depth === 0) return;
        depth--;
        handler.closeElement(isImplied);
      },
      ontext(text) {
        pendingText += text;
        if (pendingText.length > MAX_PENDING_TEXT_LENGTH) flushText();
      },
      onend: flushText,
    },
    PARSER_OPTIONS[syntax],
  );
}

export async function parseMarkup(
  bytes: Uint8Array,
  syntax: MarkupSyntax,
  handler: MarkupHandler,
  task: ImportTask,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const parser = createMarkupParser(handler, syntax);
  const declaredEncoding = readDeclaredEncoding(bytes);
  // Checking the declaration of each chapter would decode most of an EPUB twice.
  const options = syntax === 'html' ? { trustedEncoding: declaredEncoding } : { declaredEncoding };
  for (const { text, fraction } of decodeChunks(bytes, options)) {
    parser.write(text);
    onProgress?.(fraction);
    await task.yieldIfDue();
  }
  parser.end();
}
