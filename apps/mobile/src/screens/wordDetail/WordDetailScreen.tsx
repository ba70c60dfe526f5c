import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization } from '../../hooks/contexts';
import { useDeleteWord } from '../../hooks/useDeleteWord';
import { useRecord } from '../../hooks/useRecords';
import type { SignedInScreenProps } from '../../navigation/routes';
import { WordEditor } from './WordEditor';

export function WordDetailScreen({ route, navigation }: SignedInScreenProps<'WordDetail'>): ReactNode {
  const { getText } = useLocalization();
  const word = useRecord('word', route.params.wordId);
  const deleteWord = useDeleteWord();
  // Keeps the word visible during the closing transition. The deleted state is for another device's deletion.
  const [isClosing, setIsClosing] = useState(false);

  function deleteAndClose(): void {
    if (!word || isClosing) return;
    setIsClosing(true);
    deleteWord(word);
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader />
      {word && (word.deletedAt === null || isClosing) ? (
        <WordEditor key={word.id} word={word} onDelete={deleteAndClose} />
      ) : (
        <EmptyState
          icon="trash-outline"
          title={getText('dictionary.detail.missingTitle')}
          message={getText('dictionary.detail.missingMessage')}
        >
          <Button label={getText('common.close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
