import { getText, TreeBuilder } from './elementTree';
import { createMarkupParser } from './parseMarkup';

const MAX_HTML_LENGTH = 20_000;

/** Returns the text of a metadata field, which often holds HTML tags or entities. */
export function stripMarkup(html: string): string {
  const treeBuilder = new TreeBuilder();
  createMarkupParser(treeBuilder, 'html').end(html.slice(0, MAX_HTML_LENGTH));
  return getText(treeBuilder.root);
}
