import type { ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/contexts';
import { useSpeakText } from '../../hooks/useSpeakText';
import { FONTS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** A line of an English book, so it is the same in every interface language. */
const SAMPLE = { before: 'The old', word: 'house', after: 'stood by the sea.' };
const MAX_FONT_SIZE = 20;
/** The width of the line and the screen's padding, as a multiple of the font size. */
const LINE_WIDTH_EM = 18;

/** Shows what the app does: a selected word with its translation. Pressing it pronounces the word. */
export function TranslationSample(): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const speakText = useSpeakText();
  const fontSize = Math.min(MAX_FONT_SIZE, useWindowDimensions().width / LINE_WIDTH_EM);

  function renderText(text: string): ReactNode {
    return (
      <Text allowFontScaling={false} style={[styles.text, { fontSize }]}>
        {text}
      </Text>
    );
  }

  return (
    <Touchable
      aria-label={getText('common.pronounce', { text: SAMPLE.word })}
      onPress={() => speakText(SAMPLE.word, 'en')}
      style={styles.line}
    >
      {renderText(SAMPLE.before)}
      <View style={styles.selection}>
        {renderText(SAMPLE.word)}
        <View style={styles.tooltipAnchor}>
          <View style={styles.tooltip}>
            <AppText variant="bodyStrong" color="background" allowFontScaling={false}>
              {getText('auth.sampleTranslation')}
            </AppText>
            <Icon name="volume-medium" size={16} color="background" />
          </View>
        </View>
      </View>
      {renderText(SAMPLE.after)}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 2,
    paddingTop: SPACING.xxxl,
    paddingBottom: SPACING.md,
  },
  text: { fontFamily: FONTS.serif, lineHeight: 34, color: colors.text },
  selection: { paddingHorizontal: 2, borderRadius: 6, backgroundColor: colors.selection },
  tooltipAnchor: {
    position: 'absolute',
    top: -40,
    left: -SPACING.xxxl,
    right: -SPACING.xxxl,
    alignItems: 'center',
  },
  tooltip: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: 10,
    backgroundColor: colors.text,
  },
}));
