import type { ImportTask } from '../importTask';
import { HEADING_RANK, type HeadingLabel, parseHeadingLabel } from './headingLabels';
import { getMatchRatio, isUpperCase, startsInLowerCase } from './lineFeatures';
import type { TextLayout } from './measureLayout';
import type { Paragraph } from './splitParagraphs';

const MAX_HEADING_LINE_COUNT = 3;
const MAX_TITLE_LENGTH = 70;
const MAX_UPPER_CASE_TITLE_LENGTH = 140;
/** Less text than this after an unlabeled title means that it is a line of a title page. */
const MIN_BODY_LENGTH = 120;
/** With this many numbered headings, the other short lines are headings only in upper case. */
const MIN_NUMBERED_HEADING_COUNT = 3;
const MAX_TITLE_LOWER_CASE_RATIO = 0.5;

const UPPER_CASE_TITLE = /^["“'‘«_]?[\p{L}\d].*[^,;:]$/u;
const CAPITALIZED_PHRASE = /^(?=.*\p{L}{2})_?[\p{Lu}\d]/u;
const UNPUNCTUATED_END = /[\p{L}\d]_?$/u;

function joinLines({ lines }: Paragraph): string {
  return lines.map((line) => line.text).join(' ');
}

function getBlankCount(paragraph: Paragraph | undefined): number {
  return paragraph?.lines[0]?.precedingBlankCount ?? 0;
}

/** Accepts upper case, a short phrase without final punctuation, and Title Case with it. */
function isTitleText(text: string): boolean {
  if (text.length > MAX_UPPER_CASE_TITLE_LENGTH) return false;
  if (isUpperCase(text)) return UPPER_CASE_TITLE.test(text);
  if (text.length > MAX_TITLE_LENGTH || !CAPITALIZED_PHRASE.test(text)) return false;
  if (UNPUNCTUATED_END.test(text)) return true;
  return /[.?]$/.test(text) && getMatchRatio(text.split(' '), startsInLowerCase) < MAX_TITLE_LOWER_CASE_RATIO;
}

function isTitle(paragraph: Paragraph): boolean {
  if (paragraph.type === 'heading' || paragraph.lines.length > 2) return false;
  const text = joinLines(paragraph);
  return (paragraph.lines.length === 1 || isUpperCase(text)) && isTitleText(text);
}

function getLabel(paragraph: Paragraph | undefined): HeadingLabel | undefined {
  if (!paragraph || paragraph.lines.length > MAX_HEADING_LINE_COUNT) return undefined;
  const label = parseHeadingLabel(paragraph.lines[0]?.text ?? '');
  if (!label || paragraph.lines.slice(1).some((line) => parseHeadingLabel(line.text))) return undefined;
  if (label.type !== 'numeral' || !label.hasTitle) return label;
  // "2. Title" is more often a list item than a heading, unless it is in upper case or set off.
  const text = joinLines(paragraph);
  const isListItem = !isUpperCase(text) && getBlankCount(paragraph) < (/^\d/.test(text) ? 2 : 1);
  return isListItem || !isTitleText(text.replace(/^\S+\s+/, '')) ? undefined : label;
}

/** Moves the lines of `title` into the heading, which leaves `title` empty. */
function convertToHeading(paragraph: Paragraph, rank: number, title?: Paragraph): void {
  const texts = [paragraph, ...(title ? [title] : [])].map(joinLines);
  paragraph.type = 'heading';
  paragraph.rank = rank;
  paragraph.lines = texts.map((text) => ({ text, indent: 0, precedingBlankCount: 0 }));
  if (title) title.lines = [];
}

/** Marks "Chapter 2", "Preface" or "II." at `index`, with a title that follows it. Returns its label. */
function markLabeledHeading(paragraphs: readonly Paragraph[], index: number): HeadingLabel | undefined {
  const paragraph = paragraphs[index];
  const label = getLabel(paragraph);
  if (!paragraph || !label || index === paragraphs.length - 1) return undefined;
  const next = paragraphs[index + 1];
  const acceptsTitle = label.type !== 'name' && !label.hasTitle;
  const title = acceptsTitle && next && isTitle(next) && !getLabel(next) ? next : undefined;
  const nextLabel = getLabel(paragraphs[index + (title ? 2 : 1)]);
  // Two equal headings with no text between them are lines of a printed table of contents.
  if (label.type !== 'name' && nextLabel && nextLabel.type !== 'name' && nextLabel.rank <= label.rank)
    return undefined;
  convertToHeading(paragraph, label.type === 'name' ? HEADING_RANK.named : label.rank, title);
  return label;
}

/** A lone line before a stanza, with no sentence punctuation apart from initials. */
function isPoemTitle(paragraph: Paragraph, next: Paragraph | undefined): boolean {
  return (
    next?.type === 'verse' &&
    paragraph.lines.length === 1 &&
    isTitle(paragraph) &&
    !/[.:!?]/.test(joinLines(paragraph).replace(/\p{Lu}\./gu, ''))
  );
}

function isFollowedByBody(paragraphs: readonly Paragraph[], index: number, layout: TextLayout): boolean {
  let length = 0;
  for (let nextIndex = index + 1; length < MIN_BODY_LENGTH; nextIndex++) {
    const next = paragraphs[nextIndex];
    if (!next || next.type === 'heading') return false;
    if (getBlankCount(next) > layout.paragraphSpacing && isTitle(next)) return false;
    length += joinLines(next).length;
  }
  return true;
}

/** Finds the headings among the first `paragraphCount` of `paragraphs`, and mutates them. */
export async function markHeadings(
  paragraphs: readonly Paragraph[],
  paragraphCount: number,
  layout: TextLayout,
  task: ImportTask,
): Promise<void> {
  const candidates = paragraphs.slice(0, paragraphCount);
  let numberedHeadingCount = 0;
  await task.visitItems(candidates, (paragraph, index) => {
    const label = markLabeledHeading(paragraphs, index);
    if (label && label.type !== 'name') numberedHeadingCount++;
  });

  const requiresUpperCase = numberedHeadingCount >= MIN_NUMBERED_HEADING_COUNT;
  await task.visitItems(candidates, (paragraph, index) => {
    const isSetOffTitle =
      getBlankCount(paragraph) > layout.paragraphSpacing &&
      isTitle(paragraph) &&
      (!requiresUpperCase || isUpperCase(joinLines(paragraph)));
    if (!isSetOffTitle && !(layout.isMostlyVerse && isPoemTitle(paragraph, paragraphs[index + 1]))) return;
    if (!isFollowedByBody(paragraphs, index, layout)) return;
    convertToHeading(paragraph, HEADING_RANK.chapter);
  });
}
