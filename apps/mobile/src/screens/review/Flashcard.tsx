import { getWordTranslation, type SavedWord } from '@glosa/domain';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { ContextQuote } from '../../components/ContextQuote';
import { Headword } from '../../components/Headword';
import { SpeakerButton } from '../../components/SpeakerButton';
import { useLocalization } from '../../hooks/contexts';
import { splitClozeContext, splitContext } from '../../services/dictionary/contextSegments';
import type { ReviewDirection } from '../../stores/preferencesStore';
import { MOTION_DURATION_MS, RADII, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const MAX_CARD_HEIGHT = 560;

interface FlashcardProps {
  word: SavedWord;
  direction: ReviewDirection;
  isRevealed: boolean;
  hasNextCard: boolean;
  onReveal: () => void;
}

/** Before the card is revealed, the sentence must not disclose a word that is the answer. */
function CardSentence({
  word,
  direction,
  isRevealed,
}: Pick<FlashcardProps, 'word' | 'direction' | 'isRevealed'>): ReactNode {
  if (word.context === '') return null;
  if (isRevealed || direction === 'wordToTranslation') return <ContextQuote segments={splitContext(word)} />;
  return direction === 'cloze' && <ContextQuote isMasked segments={splitClozeContext(word)} />;
}

export function Flashcard({ word, direction, isRevealed, hasNextCard, onReveal }: FlashcardProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const translation = getWordTranslation(word);
  const isWordPrompt = direction === 'wordToTranslation';
  const answerText = isWordPrompt ? translation : word.text;

  useEffect(() => {
    if (isRevealed) AccessibilityInfo.announceForAccessibility(answerText);
  }, [answerText, isRevealed]);

  const wordSide = (
    <View style={styles.wordSide}>
      <Headword text={word.text} isCentered />
      <View style={styles.speaker}>
        <SpeakerButton text={word.text} language={word.sourceLang} />
      </View>
    </View>
  );
  const translationSide = (
    <AppText variant="headline" color="accent" isCentered>
      {translation}
    </AppText>
  );

  return (
    <View style={styles.stack}>
      {hasNextCard && <View style={styles.nextCard} />}
      <View testID="review-card" style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
          {/* Not one accessibility element, which would hide the speaker. Screen readers use "Show answer". */}
          <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={styles.content}>
            {isWordPrompt ? wordSide : translationSide}
            <View style={styles.divider} />
            {isRevealed ? (
              <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
                {isWordPrompt ? translationSide : wordSide}
              </Animated.View>
            ) : (
              <AppText color="textMuted" isCentered style={styles.hint}>
                {getText('dictionary.review.revealHint')}
              </AppText>
            )}
            <CardSentence word={word} direction={direction} isRevealed={isRevealed} />
          </Pressable>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => {
  const cardSurface = {
    borderRadius: RADII.sheet,
    backgroundColor: isDark ? colors.surface : colors.background,
  };
  return {
    stack: { flex: 1, maxHeight: MAX_CARD_HEIGHT, paddingBottom: SPACING.sm },
    nextCard: {
      ...cardSurface,
      position: 'absolute',
      top: SPACING.sm,
      bottom: 0,
      left: SPACING.md,
      right: SPACING.md,
      opacity: 0.7,
    },
    card: { ...cardSurface, flex: 1, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.1)' },
    scrollContent: { flexGrow: 1 },
    content: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: SPACING.xl },
    wordSide: { gap: SPACING.md },
    speaker: { alignSelf: 'center' },
    divider: { height: 1, backgroundColor: colors.border },
    // As high as the translation that replaces it, so that the card's content does not shift.
    hint: { lineHeight: TEXT_STYLES.headline.lineHeight },
  };
});
