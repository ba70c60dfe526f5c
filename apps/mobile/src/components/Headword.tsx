import type { ReactNode } from 'react';
import type { TextVariant } from '../theme/tokens';
import { AppText } from './AppText';

/** The number of characters that fit on one line of a phone, at each size. */
const MAX_DISPLAY_LENGTH = 12;
const MAX_HEADLINE_LENGTH = 18;

function getVariant(text: string): TextVariant {
  if (text.length <= MAX_DISPLAY_LENGTH) return 'serifDisplay';
  return text.split(' ').every((word) => word.length <= MAX_HEADLINE_LENGTH) ? 'serifHeadline' : 'serifTitle';
}

/** A saved word or phrase as a heading, sized so that it rarely breaks inside a word. */
export function Headword({ text, isCentered }: { text: string; isCentered?: boolean }): ReactNode {
  return (
    <AppText role="heading" variant={getVariant(text)} isCentered={isCentered}>
      {text}
    </AppText>
  );
}
