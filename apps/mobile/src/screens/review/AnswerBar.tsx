import type { ReviewAnswer } from '@glosa/domain';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { useDependencies, useLocalization } from '../../hooks/contexts';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface AnswerBarProps {
  isRevealed: boolean;
  onReveal: () => void;
  onAnswer: (answer: ReviewAnswer) => void;
}

export function AnswerBar({ isRevealed, onReveal, onAnswer }: AnswerBarProps): ReactNode {
  const { getCurrentTime } = useDependencies();
  const { getText } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const lastPressTimeRef = useRef(-Infinity);

  /** A press replaces the buttons, so the second tap of a double tap would hit another one. */
  function runUnlessDoubleTap(action: () => void): void {
    const now = getCurrentTime();
    if (Math.abs(now - lastPressTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeRef.current = now;
    action();
  }

  return (
    <View style={[styles.bar, { marginBottom: bottom }]}>
      {isRevealed ? (
        <>
          <Button
            variant="warningTonal"
            icon="refresh"
            label={getText('dictionary.review.again')}
            onPress={() => runUnlessDoubleTap(() => onAnswer('again'))}
            style={styles.button}
          />
          <Button
            variant="success"
            icon="checkmark"
            label={getText('dictionary.review.knewIt')}
            onPress={() => runUnlessDoubleTap(() => onAnswer('knewIt'))}
            style={styles.button}
          />
        </>
      ) : (
        <Button
          label={getText('dictionary.review.reveal')}
          onPress={() => runUnlessDoubleTap(onReveal)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.md, padding: SCREEN_PADDING },
  button: { flex: 1, minHeight: 56, paddingHorizontal: SPACING.sm },
});
