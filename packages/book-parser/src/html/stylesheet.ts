import { type Declarations, parseDeclarations } from './cssDeclarations';

/** An element as selectors see it. Its tokens are `*`, its name, `.class` and `[epub:type value]`. */
export interface SelectorTarget {
  tokens: readonly string[];
  parent: SelectorTarget | undefined;
}

interface CompoundSelector {
  tokens: string[];
  /** The compound is followed by the child combinator. */
  isDirectParent: boolean;
}

interface StyleRule {
  /** From the subject outwards. */
  compounds: CompoundSelector[];
  specificity: number;
  sourceIndex: number;
  declarations: Declarations;
}

/** Rules by the last token of their selector. */
export type Stylesheet = Map<string, StyleRule[]>;

const SIMPLE_SELECTOR = /^(?:\*|[\w-]+)|\.[\w\u0080-\uFFFF-]+|\[epub\|type~?=["']?([\w:-]+)["']?\]/g;
const COMMENT = /\/\*[^]*?(?:\*\/|$)|<!--|-->|<!\[CDATA\[|\]\]>/g;
const UNCONDITIONAL_MEDIA_RULE = /^@media\s+(?:all|screen|amzn-kf8)$/i;
const CLASS_SPECIFICITY = 100;
/** These two bound the cost of a stylesheet. CSS beyond them is ignored. */
const MAX_CSS_LENGTH = 256 * 1024;
const MAX_RULE_COUNT_PER_TOKEN = 200;

/** Returns undefined for a selector with an id, a pseudo-class or a sibling combinator. */
function parseSelector(selector: string): CompoundSelector[] | undefined {
  const compounds: CompoundSelector[] = [];
  let isDirectParent = false;
  for (const part of (selector.match(/>|[^\s>]+/g) ?? []).reverse()) {
    if (part !== '>') {
      const tokens: string[] = [];
      const remainder = part.replace(SIMPLE_SELECTOR, (token, type?: string) => {
        tokens.push(type ? `[${type}]` : token.startsWith('.') ? token : token.toLowerCase());
        return '';
      });
      if (remainder !== '') return undefined;
      compounds.push({ tokens, isDirectParent });
    }
    isDirectParent = part === '>';
  }
  return compounds;
}

function addRules(stylesheet: Stylesheet, selectorList: string, body: string, sourceIndex: number): void {
  const declarations = parseDeclarations(body);
  if (Object.keys(declarations).length === 0) return;
  for (const selector of selectorList.split(',')) {
    const compounds = parseSelector(selector);
    const key = compounds?.[0]?.tokens.at(-1);
    if (!compounds || key === undefined) continue;
    const specificity = compounds
      .flatMap(({ tokens }) => tokens.filter((token) => token !== '*'))
      .reduce((sum, token) => sum + (/^\w/.test(token) ? 1 : CLASS_SPECIFICITY), 0);
    const rules = stylesheet.get(key) ?? [];
    if (rules.length < MAX_RULE_COUNT_PER_TOKEN)
      rules.push({ compounds, specificity, sourceIndex, declarations });
    stylesheet.set(key, rules);
  }
}

export function parseStylesheet(cssText: string): Stylesheet {
  const stylesheet: Stylesheet = new Map();
  const parts = cssText
    .slice(0, MAX_CSS_LENGTH)
    .replace(COMMENT, '')
    .split(/([{}])/);
  const openBlocks: { prelude: string; isApplicable: boolean }[] = [];
  parts.forEach((part, index) => {
    const precedingText = parts[index - 1] ?? '';
    if (part === '{') {
      const parent = openBlocks.at(-1);
      openBlocks.push({
        prelude: precedingText.slice(precedingText.lastIndexOf(';') + 1).trim(),
        isApplicable: !parent || (parent.isApplicable && UNCONDITIONAL_MEDIA_RULE.test(parent.prelude)),
      });
    } else if (part === '}') {
      const block = openBlocks.pop();
      if (block?.isApplicable) addRules(stylesheet, block.prelude, precedingText, index);
    }
  });
  return stylesheet;
}

/** Takes the nearest matching ancestor without backtracking, which keeps the cost linear in the depth. */
function matchesRule({ compounds }: StyleRule, target: SelectorTarget): boolean {
  let element: SelectorTarget | undefined = target;
  return compounds.every(({ tokens, isDirectParent }, index) => {
    while (element) {
      const elementTokens = element.tokens;
      element = element.parent;
      if (tokens.every((token) => elementTokens.includes(token))) return true;
      if (index === 0 || isDirectParent) return false;
    }
    return false;
  });
}

/** Cascades the matching rules by specificity, then by source order. */
export function matchDeclarations(stylesheets: Iterable<Stylesheet>, target: SelectorTarget): Declarations {
  return [...stylesheets]
    .flatMap((stylesheet) =>
      target.tokens
        .flatMap((token) => stylesheet.get(token) ?? [])
        .filter((rule) => matchesRule(rule, target))
        .sort((first, second) => first.sourceIndex - second.sourceIndex),
    )
    .sort((first, second) => first.specificity - second.specificity)
    .reduce<Declarations>((declarations, rule) => Object.assign(declarations, rule.declarations), {});
}
