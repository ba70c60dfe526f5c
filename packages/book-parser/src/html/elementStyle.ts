import type { BlockFormat, InlineStyle } from '../content/blockBuilder';
import type { Attributes } from '../markup/parseMarkup';
import { type Declarations, parseDeclarations } from './cssDeclarations';
import { matchDeclarations, type SelectorTarget, type Stylesheet } from './stylesheet';

/** The computed style of an element. Siblings with equal names and attributes share one instance. */
export interface ElementStyle extends SelectorTarget {
  declarations: Declarations;
  format: BlockFormat;
  inlineStyle: InlineStyle | undefined;
  isBlock: boolean;
  /** An inline element that CSS puts on a line of its own. */
  isLine: boolean;
  isHidden: boolean;
  /** The element is marked as a printed page or line number. */
  isMarginNumber: boolean;
  isStanza: boolean;
  isNote: boolean;
  isNoteReference: boolean;
  childStyles: Map<string, ElementStyle>;
}

const DEFAULT_RULES: [string, Declarations][] = [
  [
    'address article aside blockquote body caption center dd details div dl dt fieldset',
    { display: 'block' },
  ],
  ['figcaption figure footer h1 h2 h3 h4 h5 h6 header hgroup li main nav ol p pre', { display: 'block' }],
  ['mbp:pagebreak section summary table td th tr ul', { display: 'block' }],
  [
    'annotation annotation-xml desc epub:case metadata rp rt script style template title',
    { display: 'none' },
  ],
  ['cite dfn em i var', { isItalic: true }],
  ['b dt strong th', { isBold: true }],
  ['caption center figcaption', { align: 'center' }],
  ['sup', { script: 'super' }],
  ['sub', { script: 'sub' }],
  ['pre', { isPreformatted: true }],
];

const DEFAULT_DECLARATIONS = new Map<string, Declarations>();
for (const [names, declarations] of DEFAULT_RULES) {
  for (const name of names.split(' ')) {
    DEFAULT_DECLARATIONS.set(name, { ...DEFAULT_DECLARATIONS.get(name), ...declarations });
  }
}

// These match `class`, `epub:type` and `role` values, as publishers and converters write them.
const STANZA = /stanza|strophe|linegroup|\blg\b/i;
const VERSE = /poem|poetry|(?<![a-z])(?:verse|song|hymn|lyrics)(?![a-z])/i;
const QUOTE = /epigraph|blockquot|(?<![a-z])extract(?![a-z])/i;
const PAGE_OR_LINE_NUMBER = /pagenum|pageno\b|pagebreak|linenum|\s(?:lnum|pb)$/i;
const NOTE = /(?:foot|end|rear)note\b|(?:^|\s)note(?:\s|$)/;
const NOTE_CONTENT = /notes?\b/i;
const NOTE_REFERENCE = /noteref|fnanchor|footnote-?(?:link|ref)/i;

/** Bounds the cost of selector matching. */
const MAX_TOKEN_COUNT = 16;

export function createRootStyle(): ElementStyle {
  return {
    tokens: [],
    parent: undefined,
    declarations: {},
    format: { type: 'paragraph' },
    inlineStyle: undefined,
    isBlock: true,
    isLine: false,
    isHidden: false,
    isMarginNumber: false,
    isStanza: false,
    isNote: false,
    isNoteReference: false,
    childStyles: new Map(),
  };
}

function getInlineStyle(
  { isItalic, isBold, script }: Declarations,
  format: BlockFormat,
): InlineStyle | undefined {
  const style: InlineStyle = {};
  if (isItalic) style.isItalic = true;
  // The Reader chooses the weight of a heading.
  if (isBold && format.type !== 'heading') style.isBold = true;
  if (script) style.script = script;
  return Object.keys(style).length > 0 ? style : undefined;
}

function getBlockFormat(name: string, semantics: string, parentFormat: BlockFormat): BlockFormat {
  if (/^h[1-6]$/.test(name)) return { type: 'heading', level: Number(name[1]) };
  if (parentFormat.type === 'heading') return { type: 'heading', level: parentFormat.level };
  if (parentFormat.type === 'verse' || VERSE.test(semantics) || STANZA.test(semantics))
    return { type: 'verse' };
  if (name === 'pre') return { type: 'verse' };
  return { type: name === 'blockquote' || QUOTE.test(semantics) ? 'quote' : parentFormat.type };
}

function splitTokens(attributeValue = ''): string[] {
  return attributeValue.match(/\S+/g)?.slice(0, MAX_TOKEN_COUNT) ?? [];
}

function computeStyle(
  name: string,
  attributes: Attributes,
  parent: ElementStyle,
  stylesheets: Iterable<Stylesheet>,
): ElementStyle {
  const role = `${attributes['epub:type'] ?? ''} ${attributes.role ?? ''}`;
  const semantics = `${role} ${attributes.class ?? ''}`;
  const tokens = [
    '*',
    name,
    ...splitTokens(attributes.class).map((className) => `.${className}`),
    ...splitTokens(attributes['epub:type']).map((type) => `[${type}]`),
  ];
  const defaults = DEFAULT_DECLARATIONS.get(name);
  const declarations: Declarations = {
    ...parent.declarations,
    display: 'inline',
    isFloating: false,
    ...defaults,
    ...(attributes.align && name !== 'table' && parseDeclarations(`text-align:${attributes.align}`)),
    ...matchDeclarations(stylesheets, { tokens, parent }),
    ...(attributes.style && parseDeclarations(attributes.style)),
  };
  const isBlockByDefault = defaults?.display === 'block';
  // A drop cap is a floating span, often with `display: block`. It belongs to the word that follows.
  const isBlock =
    declarations.display === 'block'
      ? isBlockByDefault || !declarations.isFloating
      : declarations.display === 'none' && isBlockByDefault;
  const format = isBlock ? getBlockFormat(name, semantics, parent.format) : parent.format;
  if (isBlock && declarations.align && declarations.align !== 'left') format.align = declarations.align;

  // Books hide notes that they expect the reading system to show in a pop-up.
  const isHiddenByBook =
    (declarations.display === 'none' || attributes.hidden !== undefined) && !NOTE_CONTENT.test(semantics);
  return {
    tokens,
    parent,
    declarations,
    format,
    inlineStyle: getInlineStyle(declarations, format),
    isBlock,
    isLine: isBlock && !isBlockByDefault,
    isHidden: parent.isHidden || defaults?.display === 'none' || isHiddenByBook,
    isMarginNumber: !isBlockByDefault && (parent.isMarginNumber || PAGE_OR_LINE_NUMBER.test(semantics)),
    isStanza: STANZA.test(semantics),
    isNote: NOTE.test(role),
    isNoteReference: NOTE_REFERENCE.test(semantics),
    childStyles: new Map(),
  };
}

export function getElementStyle(
  name: string,
  attributes: Attributes,
  parent: ElementStyle,
  stylesheets: Iterable<Stylesheet>,
): ElementStyle {
  const {
    class: className = '',
    'epub:type': type = '',
    role = '',
    style = '',
    align = '',
    hidden = '-',
  } = attributes;
  const cacheKey = `${name}|${className}|${type}|${role}|${style}|${align}|${hidden}`;
  let elementStyle = parent.childStyles.get(cacheKey);
  if (!elementStyle) {
    elementStyle = computeStyle(name, attributes, parent, stylesheets);
    parent.childStyles.set(cacheKey, elementStyle);
  }
  return elementStyle;
}
