import { createPairId, type LanguagePair, type OfflineDictionaryList } from '@glosa/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DictionaryDownloadButton } from '../../components/DictionaryDownloadButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { useLocalization } from '../../hooks/contexts';
import { useOfflineDictionary } from '../../hooks/useOfflineDictionary';
import { formatDownloadStatus, formatFileSize } from '../../locales/formatOfflineDictionary';
import { formatPairName } from '../../locales/formatWord';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { RemoveDictionaryButton } from './RemoveDictionaryButton';

interface OfflineDictionaryRowProps {
  pair: LanguagePair;
  /** Undefined until the server has answered. */
  serverList: OfflineDictionaryList | undefined;
  isLoading?: boolean;
}

export function OfflineDictionaryRow({ pair, serverList, isLoading }: OfflineDictionaryRowProps): ReactNode {
  const localization = useLocalization();
  const { installedDictionary, download } = useOfflineDictionary(pair);
  const isOutdated = installedDictionary && serverList && installedDictionary.version !== serverList.version;

  function formatStatus(): string {
    const { getText } = localization;
    if (download) return formatDownloadStatus(download, localization);
    if (isOutdated) return getText('offlineDictionaries.updateAvailable');
    if (installedDictionary)
      return getText('offlineDictionaries.usedSpace', {
        size: formatFileSize(installedDictionary.byteCount, localization),
      });
    const builtDictionary = serverList?.items.find((item) => createPairId(item) === createPairId(pair));
    return builtDictionary
      ? formatFileSize(builtDictionary.downloadByteCount, localization)
      : getText('offlineDictionaries.unknownSize');
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText>{formatPairName(pair, localization)}</AppText>
        {isLoading && !download ? (
          <Skeleton width={72} height={TEXT_STYLES.label.lineHeight} />
        ) : (
          <AppText variant="label" color={isOutdated && !download ? 'accent' : 'textMuted'}>
            {formatStatus()}
          </AppText>
        )}
        {download?.progress && <ProgressBar percent={download.progress.percent} style={styles.progressBar} />}
      </View>
      {(!installedDictionary || isOutdated || download) && <DictionaryDownloadButton pair={pair} />}
      {installedDictionary && !download && <RemoveDictionaryButton pair={pair} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1, paddingVertical: SPACING.md },
  // Inside the padding, so that the rows below do not move.
  progressBar: { position: 'absolute', left: 0, right: 0, bottom: SPACING.xs },
});
