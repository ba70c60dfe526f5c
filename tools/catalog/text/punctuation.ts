/** Words whose first letters an apostrophe replaces, as in "'tis". */
const ELIDED_WORDS =
  `t tis twas twad twere twill twould twixt tween em un d s gainst gan mid mong mongst neath pon
  scap scape scaped bout fore stead prentice prenticed ad ave ow ouse orses ide eath ampstead arry \\d+s?`.split(
    /\s+/,
  );
const ELISION = new RegExp(`'(?=(?:${ELIDED_WORDS.join('|')})\\b)`, 'gi');
const QUOTE_AFTER_SPACE = /["'](?<=(?:^|[\s([])(?:["'‘]|<em>)+)(?=\S)/g;
/** After a dash, a quotation mark closes an interrupted speech unless a word follows. */
const QUOTE_BETWEEN_DASH_AND_WORD = /["'](?<=—(?:["']|<em>)+)(?=(?:["'‘’]|<em>)*\w)/g;

function getOpeningQuote(straightQuote: string): string {
  return straightQuote === '"' ? '“' : '‘';
}

/** Converts typewriter punctuation. The only markup in `html` is `<em>`. */
export function convertPunctuation(html: string): string {
  return html
    .replace(/-{4,}/g, '——')
    .replace(/-{2,3}/g, '—')
    .replace(/\.\.\.|\. \. \./g, '…')
    .replaceAll('`', '‘')
    .replace(ELISION, '’')
    .replace(QUOTE_BETWEEN_DASH_AND_WORD, getOpeningQuote)
    .replace(QUOTE_AFTER_SPACE, getOpeningQuote)
    .replaceAll('"', '”')
    .replaceAll("'", '’');
}
