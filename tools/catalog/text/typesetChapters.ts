import { parseBook, type Block, type TextBlock } from '@glosa/book-parser';
import { escapeText } from 'entities';
import type { TextRules } from '../bookDefinition';
import { convertCapitalsToItalics, countLowerCaseUses } from './capitals';
import { formatHeading } from './formatHeading';
import { convertPunctuation } from './punctuation';

/** A division of a chapter, a poem or a play, which the contents leave out. */
const SUBHEADING = /^(?:\d+|[IVX]+\.?|(?:ACT|SCENE) .*)$/s;
const FOOTNOTE = /^[*†‡§]/;

export interface Chapter {
  headingLines: string[];
  /** In the contents, from 0. */
  depth: number;
  /** The XHTML elements after the heading. */
  elements: string[];
}

type TextFormatter = (block: TextBlock) => string;

function renderItalics({ text, runs = [] }: TextBlock): string {
  let html = '';
  let offset = 0;
  for (const { start, end } of runs) {
    html += `${escapeText(text.slice(offset, start))}<em>${escapeText(text.slice(start, end))}</em>`;
    offset = end;
  }
  return html + escapeText(text.slice(offset));
}

function createTextFormatter(bookText: string, { capitalsAsItalics }: TextRules): TextFormatter {
  if (!capitalsAsItalics) return renderItalics;
  const lowerCaseUses = countLowerCaseUses(bookText);
  return (block) => convertCapitalsToItalics(renderItalics(block), lowerCaseUses, capitalsAsItalics.except);
}

export function renderHeading(lines: string[], level: number): string {
  return `<h${level}>${lines.map(escapeText).join('<br/>')}</h${level}>`;
}

function renderBlock(block: Block, formatText: TextFormatter, isVerse: boolean): string {
  if (block.type === 'separator') return '<hr/>';
  if (block.type === 'image' || block.type === 'table') {
    throw new TypeError(`block.type must be one that a TXT file has, received ${block.type}`);
  }
  if (SUBHEADING.test(block.text)) return renderHeading(formatHeading(block.text), 3);

  const html = convertPunctuation(formatText(block)).replaceAll('\n', '<br/>\n');
  if (isVerse || block.type === 'verse') return `<p class="stanza">${html}</p>`;
  if (block.type === 'quote' || FOOTNOTE.test(block.text)) return `<blockquote><p>${html}</p></blockquote>`;
  // The parser takes a notice or a signature on a line of its own for a heading.
  return block.type === 'heading' ? `<p class="centered">${html}</p>` : `<p>${html}</p>`;
}

function matchChapterHeading(text: string, headingPatterns: RegExp[]): Chapter | undefined {
  for (const [depth, pattern] of headingPatterns.entries()) {
    const match = pattern.exec(text);
    if (match) return { headingLines: formatHeading(match[1] ?? text), depth, elements: [] };
  }
  return undefined;
}

export async function typesetChapters(sourceText: string, rules: TextRules): Promise<Chapter[]> {
  const bookText = rules.replacements.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    sourceText,
  );
  const { sections } = await parseBook({ fileName: 'source.txt', bytes: Buffer.from(bookText) });
  const formatText = createTextFormatter(bookText, rules);

  const chapters: Chapter[] = [];
  for (const block of sections.flatMap(({ blocks }) => blocks)) {
    const newChapter = matchChapterHeading(block.text, rules.headingPatterns);
    const currentChapter = chapters.at(-1);
    if (newChapter) chapters.push(newChapter);
    else if (currentChapter) currentChapter.elements.push(renderBlock(block, formatText, rules.isVerse));
    else throw new Error(`The first block must match headingPatterns, received "${block.text}"`);
  }
  return chapters;
}
