import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** A longer text does not fit on one line of a small phone at the display size. */
const MAX_DISPLAY_LENGTH = 12;

/** A saved word or phrase as a heading. */
export function Headword({ text, isCentered }: { text: string; isCentered?: boolean }): ReactNode {
  return (
    <AppText
      role="heading"
      variant={text.length > MAX_DISPLAY_LENGTH ? 'serifHeadline' : 'serifDisplay'}
      isCentered={isCentered}
    >
      {text}
    </AppText>
  );
}
