import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { Skeleton } from '../../../components/Skeleton';
import { useLocalization } from '../../../hooks/contexts';
import { RADII, SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { FittedText } from './FittedText';
import { SheetNotice } from './SheetNotice';
import type { Lookup } from './useLookup';
import type { TranslationChoice } from './useTranslationChoice';

const SKELETON_CHIP_WIDTHS = [92, 76, 84];

interface TranslationResultProps {
  lookup: Lookup;
  choice: TranslationChoice;
  onMeaningsPress: () => void;
}

function ResultSkeleton(): ReactNode {
  const { getText } = useLocalization();
  return (
    <View accessible role="progressbar" aria-label={getText('common.loading')} style={styles.skeleton}>
      <Skeleton width={150} height={24} />
      <View style={styles.skeletonChips}>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={34} borderRadius={RADII.full} />
        ))}
      </View>
    </View>
  );
}

/** Leads from an expression to the tapped word, and from a word to its other entries. */
function MeaningsChip({
  lookup: { interpretations },
  choice,
  onMeaningsPress,
}: TranslationResultProps): ReactNode {
  const { getText } = useLocalization();
  const secondInterpretation = interpretations[1];
  if (!secondInterpretation) return null;
  return choice.interpretation.text.includes(' ') && !secondInterpretation.text.includes(' ') ? (
    <Chip
      label={getText('translation.singleWord', { text: secondInterpretation.text })}
      onPress={() => choice.chooseInterpretation(secondInterpretation)}
    />
  ) : (
    <Chip
      label={getText('translation.meaningCount', { count: interpretations.length })}
      hasMenu
      onPress={onMeaningsPress}
    />
  );
}

export function TranslationResult({ lookup, choice, onMeaningsPress }: TranslationResultProps): ReactNode {
  const { getText } = useLocalization();
  const { translation, alternatives, chooseTranslation } = choice;
  useEffect(() => {
    if (translation !== null) AccessibilityInfo.announceForAccessibility(translation);
  }, [translation]);

  if (translation === null) {
    if (lookup.status === 'loading') return <ResultSkeleton />;
    return lookup.status === 'failed' ? (
      <SheetNotice
        icon="refresh"
        title={getText('translation.unavailable')}
        message={getText('translation.unavailableHint')}
        onPress={lookup.retryLookup}
      />
    ) : (
      <SheetNotice
        icon="search"
        title={getText('translation.notFound')}
        message={getText('translation.notFoundHint')}
      />
    );
  }
  return (
    <>
      <View style={styles.translationRow}>
        <FittedText testID="translation-result" text={translation} variant="headline" color="accent" />
        <View style={styles.meaningsChip}>
          <MeaningsChip lookup={lookup} choice={choice} onMeaningsPress={onMeaningsPress} />
        </View>
      </View>
      {/* The key scrolls the row back to its start for other alternatives. */}
      <ChipRow key={alternatives[0]}>
        {lookup.status === 'failed' && <Chip label={getText('common.retry')} onPress={lookup.retryLookup} />}
        {alternatives.length > 1 &&
          alternatives.map((alternative) => (
            <Chip
              key={alternative}
              label={alternative}
              isSelected={alternative === translation}
              selectedVariant="tonal"
              onPress={() => chooseTranslation(alternative)}
            />
          ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  translationRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  meaningsChip: { maxWidth: '50%' },
  skeleton: { flex: 1, justifyContent: 'space-around', paddingHorizontal: SCREEN_PADDING },
  skeletonChips: { flexDirection: 'row', gap: SPACING.sm },
});
