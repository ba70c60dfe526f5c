import type { ImportTask } from '../importTask';
import {
  type Attributes,
  type MarkupHandler,
  type MarkupSyntax,
  parseMarkup,
  removeNamespacePrefix,
} from './parseMarkup';

export interface TreeElement {
  /** In lower case, without a namespace prefix. */
  name: string;
  attributes: Attributes;
  children: (TreeElement | string)[];
}

const WORD_SEPARATING_ELEMENTS = new Set(['br', 'p', 'div', 'li', 'v']);

/** Builds a tree for metadata and contents. A book's text is streamed instead. */
export class TreeBuilder implements MarkupHandler {
  readonly root: TreeElement = { name: '', attributes: {}, children: [] };
  private readonly openElements = [this.root];

  openElement(name: string, attributes: Attributes): void {
    const element: TreeElement = { name: removeNamespacePrefix(name), attributes, children: [] };
    this.openElements.at(-1)?.children.push(element);
    this.openElements.push(element);
  }

  closeElement(): void {
    this.openElements.pop();
  }

  appendText(text: string): void {
    this.openElements.at(-1)?.children.push(text);
  }
}

export async function parseTree(
  bytes: Uint8Array,
  syntax: MarkupSyntax,
  task: ImportTask,
): Promise<TreeElement> {
  const treeBuilder = new TreeBuilder();
  await parseMarkup(bytes, syntax, treeBuilder, task);
  return treeBuilder.root;
}

/** Returns the outermost descendants called `name`, in document order. */
export function findElements(parent: TreeElement | undefined, name: string): TreeElement[] {
  const matches: TreeElement[] = [];
  const visitChildren = (element: TreeElement): void => {
    for (const child of element.children) {
      if (typeof child === 'string') continue;
      if (child.name === name) matches.push(child);
      else visitChildren(child);
    }
  };
  if (parent) visitChildren(parent);
  return matches;
}

export function findElement(parent: TreeElement | undefined, name: string): TreeElement | undefined {
  for (const child of parent?.children ?? []) {
    if (typeof child === 'string') continue;
    const match = child.name === name ? child : findElement(child, name);
    if (match) return match;
  }
  return undefined;
}

export function getText(node: TreeElement | string | undefined): string {
  if (typeof node !== 'object') return node ?? '';
  const text = node.children.map(getText).join('');
  return WORD_SEPARATING_ELEMENTS.has(node.name) ? ` ${text} ` : text;
}

/** Tests a space-separated attribute value such as `class` or `epub:type`. */
export function hasToken(attributeValue: string | undefined, token: string): boolean {
  return (
    attributeValue !== undefined &&
    attributeValue.includes(token) &&
    attributeValue.split(/\s+/).includes(token)
  );
}
