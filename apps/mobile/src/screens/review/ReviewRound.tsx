import type { ReviewAnswer, SavedWord } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization, useSession } from '../../hooks/contexts';
import { usePreference } from '../../hooks/usePreference';
import { useRecord } from '../../hooks/useRecords';
import { useShowError } from '../../hooks/useToast';
import { countRepeatedWords, createReviewStore } from '../../stores/reviewStore';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { AnswerBar } from './AnswerBar';
import { DirectionPicker } from './DirectionPicker';
import { Flashcard } from './Flashcard';
import { ReviewSummary } from './ReviewSummary';

export function ReviewRound({ deck }: { deck: SavedWord[] }): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showError = useShowError();
  const [direction, setDirection] = usePreference('reviewDirection');
  const [store] = useState(() => createReviewStore(session, deck));
  const { cardCount, pendingWordIds, isRevealed, answers, revealCard, answerCard, undoAnswer } =
    useStore(store);
  const word = useRecord('word', pendingWordIds[0] ?? null);
  const knownCount = cardCount - pendingWordIds.length;

  function submitAnswer(answer: ReviewAnswer): void {
    session.dependencies.playHaptic();
    answerCard(answer).catch(showError);
  }

  return (
    <>
      <StackHeader
        isModal
        title={word && getText('dictionary.review.progress', { position: knownCount + 1, total: cardCount })}
      >
        <IconButton
          icon="arrow-undo-outline"
          label={getText('common.undo')}
          isDisabled={answers.length === 0}
          onPress={() => void undoAnswer().catch(showError)}
        />
      </StackHeader>
      <ProgressBar percent={(knownCount / cardCount) * 100} style={styles.progress} />
      {word ? (
        <>
          <DirectionPicker direction={direction} onChange={setDirection} />
          <View style={styles.cardArea}>
            <Flashcard
              key={answers.length}
              word={word}
              direction={direction}
              isRevealed={isRevealed}
              hasNextCard={pendingWordIds.length > 1}
              onReveal={revealCard}
            />
          </View>
          <AnswerBar isRevealed={isRevealed} onReveal={revealCard} onAnswer={submitAnswer} />
        </>
      ) : (
        <ReviewSummary cardCount={cardCount} repeatedCount={countRepeatedWords(answers)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.xs },
  cardArea: { flex: 1, justifyContent: 'center', paddingHorizontal: SCREEN_PADDING },
});
