import {
  createTextBoxes,
  type LineElement,
  type Page,
  type PageElement,
  type TextBox,
} from '@glosa/page-layout';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLocalization, useSession } from '../../../hooks/contexts';
import { getBookImageUri } from '../../../services/books/bookFiles';
import { PAGE_THEMES, type Theme } from '../../../theme/themes';
import { RADII, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useReader } from '../readerContext';
import { NativeParagraphs } from './NativeParagraphs';

/** Leaves room for a fallback font, whose line can be taller. */
const TEXT_BOX_HEIGHT_EM = 2;
/** On each side. Text that is wider than its box loses its last word. */
const TEXT_BOX_PADDING_EM = 1;

/**
 * Page text sets no `fontWeight`, `fontStyle`, `letterSpacing` or `lineHeight`, and is centered in an explicit box.
 * docs/reader.md gives the platform behavior behind each rule.
 */
function renderTextBox(
  { text, left, width, baseline, font, link }: TextBox,
  key: number,
  { colors }: Theme,
): ReactNode {
  return (
    <Text
      key={key}
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.text,
        {
          left: left - font.size * TEXT_BOX_PADDING_EM,
          top: baseline - font.ascent,
          width: width + 2 * font.size * TEXT_BOX_PADDING_EM,
          height: font.size * TEXT_BOX_HEIGHT_EM,
          fontFamily: font.face,
          fontSize: font.styleSize,
          color: link ? colors.accent : colors.text,
        },
      ]}
    >
      {text}
    </Text>
  );
}

function PageObject({ element }: { element: Exclude<PageElement, LineElement> }): ReactNode {
  const session = useSession();
  const { bookId } = useReader();
  const { getText } = useLocalization();
  const { colors, isDark } = useTheme();
  const { left, top, width, height } = element;
  const boxStyle = { position: 'absolute', left, top, width, height } as const;
  switch (element.type) {
    case 'rule':
      return <View style={[boxStyle, { backgroundColor: colors.border }]} />;
    case 'nativeText':
      return <NativeParagraphs paragraphs={element.paragraphs} style={boxStyle} />;
    case 'image':
      return (
        <Image
          source={getBookImageUri(session, bookId, element.block.imageName)}
          contentFit="contain"
          cachePolicy="memory"
          style={[boxStyle, isDark && styles.imageOnDarkPage]}
        />
      );
    case 'collapsedTable':
      return (
        <View style={[boxStyle, styles.collapsedTable, { backgroundColor: colors.surface }]}>
          <Icon name="grid-outline" color="accent" />
          <AppText variant="bodyStrong" color="accent">
            {getText('reader.table.open')}
          </AppText>
        </View>
      );
  }
}

export const PageContent = memo(function PageContent({ page }: { page: Page }) {
  const theme = useTheme();
  const objects = page.elements.filter((element) => element.type !== 'line');
  return (
    <View testID="reader-page-content" aria-hidden style={StyleSheet.absoluteFill}>
      {objects.map((element) => (
        <PageObject key={`${page.start}:${element.top}`} element={element} />
      ))}
      {createTextBoxes(page).map((textBox, index) => renderTextBox(textBox, index, theme))}
    </View>
  );
});

const styles = StyleSheet.create({
  text: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
  // Line art is often black on a transparent background.
  imageOnDarkPage: { backgroundColor: PAGE_THEMES.dark.text },
  collapsedTable: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.control,
  },
});
