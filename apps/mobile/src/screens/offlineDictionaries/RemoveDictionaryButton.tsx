import type { LanguagePair } from '@glosa/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useSheet } from '../../hooks/useSheet';
import { useShowError } from '../../hooks/useToast';
import { formatLanguagePair, formatPairName } from '../../locales/formatWord';
import { removeDictionary } from '../../services/offlineDictionaries/installedDictionaries';

export function RemoveDictionaryButton({ pair }: { pair: LanguagePair }): ReactNode {
  const session = useSession();
  const localization = useLocalization();
  const showError = useShowError();
  const confirmSheet = useSheet();
  const { getText } = localization;
  return (
    <View>
      <IconButton
        icon="trash-outline"
        iconSize={22}
        color="textMuted"
        label={getText('offlineDictionaries.actions.remove', { pair: formatPairName(pair, localization) })}
        onPress={confirmSheet.openSheet}
      />
      <ConfirmSheet
        controller={confirmSheet}
        title={getText('offlineDictionaries.removal.title', { pair: formatLanguagePair(pair) })}
        message={getText('offlineDictionaries.removal.message')}
        confirmLabel={getText('offlineDictionaries.removal.confirm')}
        isDestructive
        onConfirm={() => void removeDictionary(session, pair).catch(showError)}
      />
    </View>
  );
}
