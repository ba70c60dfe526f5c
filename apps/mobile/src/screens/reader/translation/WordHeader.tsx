import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { useLocalization } from '../../../hooks/contexts';
import { useFontScale } from '../../../hooks/useFontScale';
import { formatGrammar, formatLanguagePair } from '../../../locales/formatWord';
import type { BookLanguagePair } from '../../../services/translation/bookLanguagePair';
import { isWordByWord, type Interpretation } from '../../../services/translation/interpretation';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING, TEXT_STYLES } from '../../../theme/tokens';
import { FittedText } from './FittedText';

interface WordHeaderProps {
  interpretation: Interpretation;
  bookPair: BookLanguagePair;
  onPairPress: () => void;
  /** A control at the end of the row. */
  accessory?: ReactNode;
}

export function WordHeader({
  interpretation,
  bookPair: { source, target },
  onPairPress,
  accessory,
}: WordHeaderProps): ReactNode {
  const { getText } = useLocalization();
  const fontScale = useFontScale();
  const { text, grammar } = interpretation;
  return (
    <>
      <View style={[styles.row, { height: MIN_TOUCH_SIZE * fontScale }]}>
        <FittedText testID="translation-source" text={text} variant="serifHeadline" color="text" />
        {source && <Chip label={formatLanguagePair({ source, target })} hasMenu onPress={onPairPress} />}
        {source && <SpeakerButton text={text} language={source} />}
        {accessory}
      </View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={{ height: TEXT_STYLES.label.lineHeight * fontScale }}
        contentContainerStyle={styles.row}
      >
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {grammar && source && formatGrammar(grammar, source, getText)}
          {isWordByWord(interpretation) && getText('translation.wordByWord')}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
