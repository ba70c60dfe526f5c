import { type Attributes, removeNamespacePrefix } from '../markup/parseMarkup';

export type HtmlElement = [name: string, attributes: Attributes];

const SUBTITLE: HtmlElement = ['div', { align: 'center', style: 'font-weight: bold' }];

/** Section titles and scene breaks depend on their position, so `Fb2BodyConverter` maps those. */
const HTML_EQUIVALENTS = new Map<string, HtmlElement>([
  ['annotation', ['blockquote', {}]],
  ['cite', ['blockquote', {}]],
  ['date', ['p', { align: 'right' }]],
  ['emphasis', ['em', {}]],
  ['empty-line', ['p', {}]],
  ['epigraph', ['blockquote', { style: 'font-style: italic' }]],
  ['poem', ['div', {}]],
  ['stanza', ['div', { class: 'stanza' }]],
  ['style', ['span', {}]],
  ['subtitle', SUBTITLE],
  ['text-author', ['p', { align: 'right' }]],
  ['title', SUBTITLE],
  ['v', ['div', { class: 'verse' }]],
]);

/** Files bind the XLink namespace to `l`, `xlink` or any other prefix. */
function getHref(attributes: Attributes): string | undefined {
  return Object.entries(attributes).find(([name]) => removeNamespacePrefix(name) === 'href')?.[1];
}

/** Returns the id that a local reference such as `#note1` names. */
export function getReferencedId(attributes: Attributes): string | undefined {
  return getHref(attributes)?.replace(/^#/, '');
}

export function convertToHtmlElement(name: string, attributes: Attributes): HtmlElement {
  if (name !== 'a') return HTML_EQUIVALENTS.get(name) ?? [name, attributes];
  const href = getHref(attributes);
  return [
    'a',
    attributes.type === 'note' ? { href, role: 'doc-noteref', style: 'vertical-align: super' } : { href },
  ];
}
