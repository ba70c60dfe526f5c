import type { Book } from '@glosa/domain';
import type { LayoutOptions } from '@glosa/page-layout';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { usePageFontSize } from '../../hooks/useReaderAppearance';
import { createHyphenator, loadFontMetrics, PAGE_TYPEFACES } from '../../services/reader/layoutResources';
import { usePageFrame } from './usePageFrame';

export function useLayoutOptions(book: Book): LayoutOptions {
  const { width, height } = usePageFrame().textArea;
  const pixelDensity = useWindowDimensions().scale;
  const [fontSize] = usePageFontSize();
  const [lineSpacing] = usePreference('lineSpacing');
  const [typeface] = usePreference('typeface');
  const [textAlignment] = usePreference('textAlignment');
  // Fixed while the book is open, so that choosing a language in the Translation Sheet moves no word.
  const [language] = useState(book.sourceLang ?? book.language);
  return useMemo(
    () => ({
      width,
      height,
      typeface: PAGE_TYPEFACES[typeface],
      fontSize,
      lineSpacing,
      isJustified: textAlignment === 'justified',
      pixelDensity,
      loadFontMetrics,
      hyphenateWord: createHyphenator(language),
    }),
    [fontSize, height, language, lineSpacing, pixelDensity, textAlignment, typeface, width],
  );
}
