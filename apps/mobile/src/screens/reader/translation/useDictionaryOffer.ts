import { createPairId, type LanguagePair } from '@glosa/domain';
import { useEffect, useState } from 'react';
import { useSession } from '../../../hooks/contexts';
import { usePreference } from '../../../hooks/usePreference';
import { getInstalledDictionary } from '../../../services/offlineDictionaries/installedDictionaries';

/**
 * Returns whether the sheet offers the offline dictionary of `pair`. That is decided as the sheet opens, so that its
 * height stays the same while it is visible. Each pair is offered once, in the first opening after one that
 * ended with `canOffer`.
 */
export function useDictionaryOffer(
  pair: LanguagePair | null,
  isVisible: boolean,
  canOffer: boolean,
): boolean {
  const session = useSession();
  const [offeredPairIds, setOfferedPairIds] = usePreference('offeredDictionaryPairIds');
  const [previousInputs, setPreviousInputs] = useState({ isVisible, canOffer });
  const [shownPairId, setShownPairId] = useState<string | null>(null);

  if (previousInputs.isVisible !== isVisible || previousInputs.canOffer !== canOffer) {
    setPreviousInputs({ isVisible, canOffer });
    if (isVisible && !previousInputs.isVisible) {
      const isNewPair =
        pair && !offeredPairIds.includes(createPairId(pair)) && !getInstalledDictionary(session, pair);
      setShownPairId(isNewPair && previousInputs.canOffer ? createPairId(pair) : null);
    }
  }

  useEffect(() => {
    if (shownPairId !== null && !offeredPairIds.includes(shownPairId))
      setOfferedPairIds([...offeredPairIds, shownPairId]);
  }, [offeredPairIds, setOfferedPairIds, shownPairId]);

  return shownPairId !== null;
}
