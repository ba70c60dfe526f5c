import type { LanguagePair } from '@glosa/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLocalization } from '../hooks/contexts';
import { useOfflineDictionary } from '../hooks/useOfflineDictionary';
import { formatPairName } from '../locales/formatWord';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';

const ICONS_BY_ACTION = { download: 'arrow-down', update: 'refresh', cancel: 'close' } as const;

/** Downloads or updates the offline dictionary of `pair`, and cancels a running download. */
export function DictionaryDownloadButton({ pair }: { pair: LanguagePair }): ReactNode {
  const localization = useLocalization();
  const { colors } = useTheme();
  const { installedDictionary, download, startDownload } = useOfflineDictionary(pair);
  const idleAction = installedDictionary ? 'update' : 'download';
  const action = download ? 'cancel' : idleAction;
  return (
    <>
      {download?.progress === null && <ActivityIndicator aria-hidden color={colors.accent} />}
      <IconButton
        icon={ICONS_BY_ACTION[action]}
        iconSize={20}
        color="accent"
        background="accentContainer"
        label={localization.getText(`offlineDictionaries.actions.${action}`, {
          pair: formatPairName(pair, localization),
        })}
        onPress={download?.cancelDownload ?? startDownload}
      />
    </>
  );
}
