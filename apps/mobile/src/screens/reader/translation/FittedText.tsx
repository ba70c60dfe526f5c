import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFontScale } from '../../../hooks/useFontScale';
import type { ColorName } from '../../../theme/themes';
import { TEXT_STYLES, type TextVariant } from '../../../theme/tokens';

const MIN_FONT_SIZE = 15;
/** In em. It is on the wide side, because Cyrillic letters are wider than Latin ones. */
const AVERAGE_CHARACTER_WIDTH = 0.62;

interface FittedTextProps {
  text: string;
  variant: TextVariant;
  color: ColorName;
  testID: string;
}

/** Fills the rest of a row of fixed height. Long text shrinks, then wraps, then scrolls. */
export function FittedText({ text, variant, color, testID }: FittedTextProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const { fontSize: maxFontSize, lineHeight } = TEXT_STYLES[variant];
  const fittingFontSize = Math.floor(width / (text.length * AVERAGE_CHARACTER_WIDTH * useFontScale()));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(fittingFontSize, maxFontSize));
  return (
    <ScrollView
      scrollEnabled={fittingFontSize < MIN_FONT_SIZE}
      alwaysBounceVertical={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      <AppText
        testID={testID}
        variant={variant}
        color={color}
        style={{ fontSize, lineHeight: (lineHeight * fontSize) / maxFontSize }}
      >
        {text}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch' },
  content: { flexGrow: 1, justifyContent: 'center' },
});
