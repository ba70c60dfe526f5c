import { useEffect } from 'react';
import { useAppStores, useDependencies, useLocalization } from './contexts';
import { useShowBookError } from './useShowBookError';
import { useShowToast } from './useToast';

/** Queues the files that other apps open with Glosa, also while nobody is signed in. */
export function useIncomingFileListener(): void {
  const { subscribeToIncomingFiles } = useDependencies();
  const { auth, incomingFiles } = useAppStores();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const showBookError = useShowBookError();

  useEffect(
    () =>
      subscribeToIncomingFiles({
        onFile(file) {
          incomingFiles.getState().addFile(file);
          if (!auth.getState().session) showToast({ message: getText('bookshelf.importing.signInFirst') });
        },
        onError: showBookError,
      }),
    [auth, getText, incomingFiles, showBookError, showToast, subscribeToIncomingFiles],
  );
}
