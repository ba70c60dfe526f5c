import {
  type BlockBuilder,
  type BlockFormat,
  MAX_LINE_LENGTH,
  type PendingLink,
} from '../content/blockBuilder';
import type { Anchor, BookDraft } from '../content/bookDraft';
import { normalizeLabel } from '../content/normalizeText';
import { isDataUrl } from '../encoding/dataUrl';
import { hasToken } from '../markup/elementTree';
import { type Attributes, type MarkupHandler, removeNamespacePrefix } from '../markup/parseMarkup';
import { createRootStyle, type ElementStyle, getElementStyle } from './elementStyle';
import { getImageUrl, type ReferenceResolver } from './references';
import { splitPreformattedText } from './splitPreformattedText';
import { parseStylesheet, type Stylesheet } from './stylesheet';
import { SvgSerializer } from './svgSerializer';
import { TableCollector } from './tableCollector';

interface OpenList {
  level: number;
  /** Undefined in an unordered list. */
  nextNumber: number | undefined;
}

/** `link`, `list`, `table` and `drawing` are inherited from the parent element. */
interface OpenElement {
  name: string;
  style: ElementStyle;
  /** The converter's `lineCount` at the start tag. */
  startLineCount: number;
  anchor?: Anchor;
  link?: PendingLink;
  list?: OpenList;
  table?: TableCollector;
  drawing?: SvgSerializer;
}

const EXTERNAL_URL = /^(?:https?:\/\/|mailto:)/i;
/** "12", "[Pg 12]" or "xii". A page marker can also enclose the page's first words, which must be kept. */
const MARGIN_NUMBER_TEXT = /^[\s[({]*(?:(?:\p{L}{1,5}\.?\s*)?\d+|(?:[Pp]\w{0,3}\.? )?[ivxlc]+)[\s\])}.]*$/u;
const DROP_CAP_DESCRIPTION = /^["“‘«]?\p{Lu}$/u;
/** Bounds the cost of styling an element. Later stylesheets of a document are ignored. */
const MAX_STYLESHEET_COUNT = 16;
const BULLET = '•';

/** Converts the events of one HTML document into blocks, anchors, links and images of a `BookDraft`. */
export class HtmlConverter implements MarkupHandler {
  private readonly draft: BookDraft;
  private readonly builder: BlockBuilder;
  private readonly resolver: ReferenceResolver;
  private readonly stylesheets = new Set<Stylesheet>();
  private readonly ancestors: OpenElement[] = [];
  private element: OpenElement = { name: '', style: createRootStyle(), startLineCount: 0 };
  private lineCount = 0;
  private lineCountAtLastBreak = -1;
  private pendingListMarker: string | undefined;

  constructor(draft: BookDraft, resolver: ReferenceResolver) {
    this.draft = draft;
    this.builder = draft.builder;
    this.resolver = resolver;
  }

  openElement(qualifiedName: string, attributes: Attributes): void {
    const name = qualifiedName.startsWith('svg:') ? removeNamespacePrefix(qualifiedName) : qualifiedName;
    const parent = this.element;
    const { link, list, table } = parent;
    const drawing = parent.drawing ?? (name === 'svg' ? new SvgSerializer() : undefined);
    const style = getElementStyle(name, attributes, parent.style, this.stylesheets);
    this.ancestors.push(parent);
    this.element = {
      name,
      style,
      startLineCount: this.lineCount,
      anchor: undefined,
      link,
      list,
      table,
      drawing,
    };
    drawing?.openElement(name, attributes);

    if (style.isBlock && !style.isHidden) this.addBlockBoundary(style, parent.style, 0);
    const id = attributes.id ?? (name === 'a' ? attributes.name : undefined);
    if (id !== undefined) this.element.anchor = this.draft.addAnchor(this.resolver.getAnchorKey(id));
    if (!style.isHidden) this.applyElement(name, attributes);
  }

  closeElement(): void {
    const { name, style, anchor, table, drawing, startLineCount } = this.element;
    this.element = this.ancestors.pop() ?? this.element;
    drawing?.closeElement();
    if (style.isHidden) return;
    if (drawing && !this.element.drawing) this.addDrawing(drawing);
    if (style.isBlock) this.addBlockBoundary(style, this.element.style, this.lineCount - startLineCount);
    if (name === 'table') table?.endTable();
    if (name === 'li') this.pendingListMarker = undefined;
    if (anchor && style.isBlock) anchor.endOffset = this.builder.offset;
    if (anchor && style.isNote) anchor.isNote = true;
  }

  appendText(text: string): void {
    const { name, style, drawing } = this.element;
    drawing?.appendText(text);
    if (name === 'style') this.addStylesheet(parseStylesheet(text));
    if (style.isHidden || (style.isMarginNumber && MARGIN_NUMBER_TEXT.test(text))) return;
    if (!style.declarations.isPreformatted) {
      this.appendLineText(text);
      return;
    }
    splitPreformattedText(text).forEach((line, index) => {
      if (index > 0) this.addLineBreak();
      this.appendLineText(line);
    });
  }

  private appendLineText(text: string): void {
    const { style, link } = this.element;
    if (this.builder.lineLength === 0) {
      if (text.trim() === '') return;
      this.lineCount++;
    }
    this.builder.appendText(text, this.takeBlockFormat(), style.inlineStyle, link);
  }

  /** Only the first block of a list item has the marker. */
  private takeBlockFormat(): BlockFormat {
    const { style, list } = this.element;
    if (!list || style.format.type === 'heading' || style.format.type === 'verse') return style.format;
    const format: BlockFormat = { ...style.format, type: 'listItem', level: list.level };
    if (this.pendingListMarker !== undefined) format.marker = this.pendingListMarker;
    this.pendingListMarker = undefined;
    return format;
  }

  /** In verse, an element that holds one line is a line, and one that holds several is a stanza. */
  private addBlockBoundary(style: ElementStyle, parentStyle: ElementStyle, containedLineCount: number): void {
    const isVerseLine =
      style.format.type === 'verse' &&
      !style.isStanza &&
      containedLineCount <= 1 &&
      this.builder.lineLength <= MAX_LINE_LENGTH;
    if (isVerseLine || style.isLine || parentStyle.format.type === 'heading') this.builder.endLine();
    else this.builder.endBlock();
  }

  /** Two line breaks in a row leave a blank line, which separates paragraphs or stanzas. */
  private addLineBreak(): void {
    const isBlankLine =
      this.lineCountAtLastBreak === this.lineCount && this.element.style.format.type !== 'heading';
    if (isBlankLine || this.builder.lineLength > MAX_LINE_LENGTH) this.builder.endBlock();
    else this.builder.endLine();
    this.lineCountAtLastBreak = this.lineCount;
  }

  private applyElement(name: string, attributes: Attributes): void {
    switch (name) {
      case 'br':
        return this.addLineBreak();
      case 'a':
        return this.startLink(attributes);
      case 'hr':
        return this.builder.addSeparator();
      case 'img':
      case 'image':
        return this.addImage(attributes);
      case 'ol':
      case 'ul':
        return this.startList(name === 'ol' ? Number.parseInt(attributes.start ?? '', 10) || 1 : undefined);
      case 'li':
        return this.startListItem(attributes);
      case 'table':
        this.element.table = new TableCollector(this.builder);
        return;
      case 'tr':
        return this.element.table?.startRow();
      case 'td':
      case 'th':
        return this.element.table?.startCell();
      case 'link':
        return this.addLinkedStylesheet(attributes);
      case 'mbp:pagebreak':
        return this.draft.addPageBreak();
    }
  }

  private startLink(attributes: Attributes): void {
    const url = attributes.href?.trim() ?? '';
    const isExternal = EXTERNAL_URL.test(url);
    const target = isExternal ? url : this.resolver.resolveLink(attributes);
    if (target === undefined) return;
    const internalType = this.element.style.isNoteReference ? 'note' : 'internal';
    const type = isExternal ? 'external' : internalType;
    this.element.link = { target, type, offset: this.builder.offset, label: '', runs: [] };
    this.draft.links.push(this.element.link);
  }

  private addImage(attributes: Attributes): void {
    const description = normalizeLabel(attributes.alt ?? '');
    if (DROP_CAP_DESCRIPTION.test(description)) return this.appendLineText(description);
    if (this.element.link?.type === 'note') return this.appendLineText('*');
    const url = getImageUrl(attributes);
    const imageKey = isDataUrl(url) ? url : this.resolver.resolveImage(attributes);
    if (imageKey !== undefined) this.draft.addImage(imageKey, description);
  }

  private addDrawing(drawing: SvgSerializer): void {
    const attributes = drawing.getImageAttributes();
    if (attributes) this.addImage(attributes);
  }

  private startList(firstNumber: number | undefined): void {
    this.element.list = { level: (this.element.list?.level ?? 0) + 1, nextNumber: firstNumber };
  }

  private startListItem(attributes: Attributes): void {
    const { list, style } = this.element;
    let marker = BULLET;
    if (list?.nextNumber !== undefined) {
      const itemNumber = Number.parseInt(attributes.value ?? '', 10) || list.nextNumber;
      list.nextNumber = itemNumber + 1;
      marker = `${itemNumber}.`;
    }
    this.pendingListMarker = style.declarations.hasListMarker === false ? undefined : marker;
  }

  private addLinkedStylesheet({ rel, href }: Attributes): void {
    if (href && !hasToken(rel, 'alternate')) this.addStylesheet(this.resolver.resolveStylesheet?.(href));
  }

  private addStylesheet(stylesheet: Stylesheet | undefined): void {
    if (stylesheet && this.stylesheets.size < MAX_STYLESHEET_COUNT) this.stylesheets.add(stylesheet);
  }
}
