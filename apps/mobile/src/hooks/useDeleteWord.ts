import type { SavedWord } from '@glosa/domain';
import { useCallback } from 'react';
import { deleteWord, restoreWord } from '../services/dictionary/editWord';
import { useLocalization, useSession } from './contexts';
import { useShowError, useShowToast } from './useToast';

/** Returns a function that deletes a word and shows a toast with Undo. */
export function useDeleteWord(): (word: SavedWord) => void {
  const session = useSession();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const showError = useShowError();
  return useCallback(
    ({ id, text }) => {
      const action = {
        label: getText('common.undo'),
        onPress: () => void restoreWord(session, id).catch(showError),
      };
      deleteWord(session, id).then(
        () => showToast({ message: getText('dictionary.deleted', { text }), action }),
        showError,
      );
    },
    [getText, session, showError, showToast],
  );
}
