import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { ReaderAppearanceControls } from '../../components/ReaderAppearanceControls';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization } from '../../hooks/contexts';
import { usePreference } from '../../hooks/usePreference';
import { usePageFontSize, usePageThemeName } from '../../hooks/useReaderAppearance';
import { PAGE_THEMES } from '../../theme/themes';
import { FONTS, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** The opening of Alice's Adventures in Wonderland. */
const SAMPLE_TEXT =
  'Alice was beginning to get very tired of sitting by her sister on the bank, and of having nothing to do: ' +
  'once or twice she had peeped into the book her sister was reading, but it had no pictures or conversations in it.';
/** Fixed, so that a slider does not move while it is dragged. */
const SAMPLE_HEIGHT = 176;

function PageSample(): ReactNode {
  const styles = useStyles();
  const [fontSize] = usePageFontSize();
  const [themeName] = usePageThemeName();
  const [lineSpacing] = usePreference('lineSpacing');
  const [typeface] = usePreference('typeface');
  const [textAlignment] = usePreference('textAlignment');
  const { page, text } = PAGE_THEMES[themeName];
  const lineHeight = fontSize * lineSpacing;
  return (
    <View aria-hidden style={[styles.page, { backgroundColor: page }]}>
      <Text
        allowFontScaling={false}
        numberOfLines={Math.floor((SAMPLE_HEIGHT - 2 * SPACING.md) / lineHeight)}
        style={{
          color: text,
          fontFamily: FONTS[typeface],
          fontSize,
          lineHeight,
          textAlign: textAlignment === 'justified' ? 'justify' : 'left',
        }}
      >
        {SAMPLE_TEXT}
      </Text>
    </View>
  );
}

export function ReaderDefaultsScreen(): ReactNode {
  const { getText } = useLocalization();
  return (
    <Screen>
      <StackHeader title={getText('settings.readerDefaults')} />
      <ScreenScrollView>
        <PageSample />
        <ReaderAppearanceControls />
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    height: SAMPLE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
}));
