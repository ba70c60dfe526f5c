import { describe, expect, it } from 'vitest';
import { textRulesSchema } from '../bookDefinition';
import { convertCapitalsToItalics, countLowerCaseUses } from './capitals';
import { formatHeading } from './formatHeading';
import { convertPunctuation } from './punctuation';
import { typesetChapters } from './typesetChapters';

describe('convertPunctuation', () => {
  it.each([
    [`"It's the boys' dog."`, '“It’s the boys’ dog.”'],
    [`"'Never,' he said."`, '“‘Never,’ he said.”'],
    [`"But I--" she began--"wait."`, '“But I—” she began—“wait.”'],
    [`''Tis the voice'`, '‘’Tis the voice’'],
    ['"<em>Now</em>"', '“<em>Now</em>”'],
    ["by `success,' in ----shire...", 'by ‘success,’ in ——shire…'],
  ])('converts %s', (html, expectedHtml) => {
    expect(convertPunctuation(html)).toBe(expectedHtml);
  });
});

describe('convertCapitalsToItalics', () => {
  it.each([
    ['so VERY LATE I fear', 'so <em>very late</em> I fear'],
    ['No. THAT is it.', 'No. <em>That</em> is it.'],
    ['but NOT ELINOR', 'but <em>not Elinor</em>'],
    ['under Henry VIII', 'under Henry VIII'],
    ['JOHN WILLOUGHBY.', 'JOHN WILLOUGHBY.'],
    ['the words DRINK ME', 'the words DRINK ME'],
  ])('renders %s as %s', (html, expectedHtml) => {
    expect(convertCapitalsToItalics(html, countLowerCaseUses('said Elinor'), /DRINK ME/g)).toBe(expectedHtml);
  });
});

describe('formatHeading', () => {
  it.each([
    ['CHAPTER XIV', ['Chapter XIV']],
    ["V\nTHE FROG'S TALE OF A POND.", ['V', 'The Frog’s Tale of a Pond']],
    ['BOOK ONE: 1805', ['Book One', '1805']],
    ['I Hear America Singing', ['I Hear America Singing']],
  ])('formats %j', (text, expectedLines) => {
    expect(formatHeading(text)).toEqual(expectedLines);
  });
});

describe('typesetChapters', () => {
  const rules = textRulesSchema.parse({ headingPatterns: ['^VOLUME', '^CHAPTER'] });

  it('starts a chapter at each heading pattern', async () => {
    expect(await typesetChapters('VOLUME I\n\nCHAPTER I\n\nTea & _cake_ were served.', rules)).toEqual([
      { headingLines: ['Volume I'], depth: 0, elements: [] },
      { headingLines: ['Chapter I'], depth: 1, elements: ['<p>Tea &amp; <em>cake</em> were served.</p>'] },
    ]);
  });

  it('rejects text before the first heading', async () => {
    await expect(typesetChapters('Produced by a volunteer.', rules)).rejects.toThrow('headingPatterns');
  });
});
