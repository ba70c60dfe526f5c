import type { LanguagePair } from '@glosa/domain';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../../hooks/contexts';
import { logError, logUnexpectedError } from '../../../services/logError';
import { recordTranslatedWord } from '../../../services/stats/recordActivity';
import type { Interpretation, TextSelection } from '../../../services/translation/interpretation';
import { interpretSelection } from '../../../services/translation/interpretSelection';

export type LookupStatus = 'loading' | 'found' | 'notFound' | 'failed';

interface LookupResult {
  status: LookupStatus;
  interpretations: Interpretation[];
}

export interface Lookup extends LookupResult {
  retryLookup: () => void;
}

const LOADING_RESULT: LookupResult = { status: 'loading', interpretations: [] };

/** Translates `selection` while the sheet is visible, counts a shown translation, and repeats a failure on reconnect. */
export function useLookup(
  bookId: string,
  pair: LanguagePair | null,
  selection: TextSelection,
  isVisible: boolean,
): Lookup {
  const session = useSession();
  const [settledResult, setSettledResult] = useState<
    (LookupResult & { pair: LanguagePair; selection: TextSelection }) | null
  >(null);
  const { status, interpretations } =
    settledResult?.selection === selection && settledResult.pair === pair ? settledResult : LOADING_RESULT;
  const retryLookup = useCallback(() => setSettledResult(null), []);

  useEffect(() => {
    if (!isVisible || !pair || status !== 'loading') return;
    let isCurrent = true;
    interpretSelection(session, pair, selection).then(
      (results) => {
        if (!isCurrent) return;
        setSettledResult({
          pair,
          selection,
          status: results[0] ? 'found' : 'notFound',
          interpretations: results,
        });
        if (results[0]) recordTranslatedWord(session, bookId, results[0].text).catch(logError);
      },
      (error: unknown) => {
        logUnexpectedError(error);
        if (isCurrent) setSettledResult({ pair, selection, status: 'failed', interpretations: [] });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [bookId, isVisible, pair, selection, session, status]);

  useEffect(() => {
    if (isVisible && status === 'failed') return session.dependencies.subscribeToReconnect(retryLookup);
  }, [isVisible, retryLookup, session, status]);

  return { status, interpretations, retryLookup };
}
