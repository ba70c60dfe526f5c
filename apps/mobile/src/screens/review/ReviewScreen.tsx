import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization, useSession } from '../../hooks/contexts';
import type { SignedInScreenProps } from '../../navigation/routes';
import { listSavedWords } from '../../services/dictionary/listSavedWords';
import { buildPracticeDeck, buildReviewDeck } from '../../services/dictionary/reviewDeck';
import { filterWords } from '../../services/dictionary/wordFilter';
import { useTheme } from '../../theme/useTheme';
import { ReviewRound } from './ReviewRound';

/** Reviews the due words that match the filter, or practices when none is due. The Dictionary has loaded them. */
export function ReviewScreen({ route, navigation }: SignedInScreenProps<'Review'>): ReactNode {
  const { tables, dependencies } = useSession();
  const { getText } = useLocalization();
  const { isDark } = useTheme();
  // Built once, because each answer changes which words are due.
  const [deck] = useState(() => {
    const now = dependencies.getCurrentTime();
    const words = filterWords(listSavedWords(tables.word.store.getState()), route.params.filter, now);
    const reviewDeck = buildReviewDeck(words, now);
    return reviewDeck.length > 0 ? reviewDeck : buildPracticeDeck(words);
  });

  return (
    <Screen background={isDark ? 'background' : 'surface'}>
      {deck.length > 0 ? (
        <ReviewRound deck={deck} />
      ) : (
        <>
          <StackHeader isModal />
          <EmptyState
            icon="albums-outline"
            title={getText('dictionary.review.noCards')}
            message={getText('dictionary.review.noCardsMessage')}
          >
            <Button label={getText('common.back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
