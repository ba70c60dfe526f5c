import type { Fragment, Page } from './page';

/** The narrowest space of both typefaces: 0.06 em in Literata and 0.09 em in Inter. */
const HAIR_SPACE = '\u200A';
/** Hebrew to the Arabic extensions. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

/** Adjacent words of one line and one style, which are drawn as one string. */
export type TextBox = Omit<Fragment, 'start' | 'end'>;

function hasSameStyle(first: Fragment, second: Fragment): boolean {
  return (
    first.font.face === second.font.face && first.baseline === second.baseline && first.link === second.link
  );
}

/**
 * A word with an estimated width stays alone, because its error would move the other words. Right-to-left words are
 * joined nevertheless, so that the platform orders them.
 */
function canJoinFragments(first: Fragment, second: Fragment): boolean {
  const isSeparatedBySpace = first.end < second.start;
  if (!isSeparatedBySpace || !hasSameStyle(first, second)) return false;
  const texts = [first.text, second.text];
  return texts.every(first.font.hasExactWidth) || texts.every((text) => RIGHT_TO_LEFT_LETTER.test(text));
}

/**
 * React Native has no word spacing, so hair spaces widen the gaps of a justified line. Each gap makes up for the
 * rounding of the previous ones, which keeps every word within one hair space of its fragment.
 */
function joinFragments(fragments: Fragment[]): TextBox[] {
  const boxes: TextBox[] = [];
  let previousFragment: Fragment | undefined;
  let drawnRight = 0;
  for (const fragment of fragments) {
    const { text, left, width, baseline, font, link } = fragment;
    const box = boxes.at(-1);
    if (box && previousFragment && canJoinFragments(previousFragment, fragment)) {
      const spaceWidth = font.measureText(' ');
      const hairSpaceWidth = font.measureText(HAIR_SPACE);
      const hairSpaceCount = Math.max(0, Math.round((left - drawnRight - spaceWidth) / hairSpaceWidth));
      box.text += ` ${HAIR_SPACE.repeat(hairSpaceCount)}${text}`;
      box.width = left + width - box.left;
      drawnRight += spaceWidth + hairSpaceCount * hairSpaceWidth + width;
    } else {
      boxes.push({ text, left, width, baseline, font, link });
      drawnRight = left + width;
    }
    previousFragment = fragment;
  }
  return boxes;
}

/** Returns the text of `page` in as few boxes as its styles allow, which is usually one for each line. */
export function createTextBoxes(page: Page): TextBox[] {
  return page.elements.flatMap((element) =>
    element.type === 'line' ? joinFragments(element.fragments) : [],
  );
}
