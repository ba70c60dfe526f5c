import type { BookDraft } from '../content/bookDraft';
import { HtmlConverter } from '../html/htmlConverter';
import type { Attributes, MarkupHandler } from '../markup/parseMarkup';
import { convertToHtmlElement, getReferencedId, type HtmlElement } from './fb2Elements';

const NOTES_BODY_NAME = /notes|comments/i;
const MAX_HEADING_LEVEL = 6;
/** Converters put an `<empty-line/>` after every paragraph. After this many it is a scene break. */
const MIN_SCENE_PARAGRAPH_COUNT = 3;

/** Converts one FB2 `<body>` by translating its elements to HTML. */
export class Fb2BodyConverter implements MarkupHandler {
  private readonly draft: BookDraft;
  private readonly htmlConverter: HtmlConverter;
  private readonly openNames: string[] = [];
  private isNotesBody = false;
  private sectionDepth = 0;
  private sceneParagraphCount = 0;
  private isSceneBreakPending = false;

  constructor(draft: BookDraft) {
    this.draft = draft;
    this.htmlConverter = new HtmlConverter(draft, {
      getAnchorKey: (id) => id,
      resolveLink: getReferencedId,
      resolveImage: getReferencedId,
    });
  }

  openElement(name: string, attributes: Attributes): void {
    if (name === 'body') {
      this.isNotesBody = NOTES_BODY_NAME.test(attributes.name ?? '');
      this.draft.addPageBreak();
    }
    if (name === 'section') this.sectionDepth++;
    if (this.openNames.at(-1) === 'section' || name === 'section') this.trackSceneBreak(name);

    const [htmlName, htmlAttributes] = this.convertElement(name, attributes);
    const { id } = attributes;
    this.htmlConverter.openElement(htmlName, id === undefined ? htmlAttributes : { ...htmlAttributes, id });
    this.openNames.push(name);
  }

  closeElement(): void {
    if (this.openNames.pop() === 'section') this.sectionDepth--;
    this.htmlConverter.closeElement();
  }

  appendText(text: string): void {
    this.htmlConverter.appendText(text);
  }

  private convertElement(name: string, attributes: Attributes): HtmlElement {
    const parentName = this.openNames.at(-1);
    if (this.isNotesBody && name === 'section') return ['section', { role: 'doc-endnote' }];
    if (name !== 'title' || (parentName !== 'body' && parentName !== 'section')) {
      return convertToHtmlElement(name, attributes);
    }
    // The title of a note is its number, which does not belong in the contents.
    if (this.isNotesBody && parentName === 'section') return ['div', { style: 'font-weight: bold' }];
    return [`h${Math.min(Math.max(this.sectionDepth, 1), MAX_HEADING_LEVEL)}`, {}];
  }

  private trackSceneBreak(name: string): void {
    if (name === 'p' && this.isSceneBreakPending) this.draft.builder.addSeparator();
    this.isSceneBreakPending =
      name === 'empty-line' &&
      (this.isSceneBreakPending || this.sceneParagraphCount >= MIN_SCENE_PARAGRAPH_COUNT);
    this.sceneParagraphCount = name === 'p' ? this.sceneParagraphCount + 1 : 0;
  }
}
