import type { LanguagePair } from '@glosa/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DictionaryDownloadButton } from '../../../components/DictionaryDownloadButton';
import { Icon } from '../../../components/Icon';
import { useLocalization } from '../../../hooks/contexts';
import { useFontScale } from '../../../hooks/useFontScale';
import { useOfflineDictionary } from '../../../hooks/useOfflineDictionary';
import { formatDownloadStatus } from '../../../locales/formatOfflineDictionary';
import { formatLanguagePair } from '../../../locales/formatWord';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';

/** Has the same height before, during and after the download. */
export function DictionaryOffer({ pair }: { pair: LanguagePair }): ReactNode {
  const styles = useStyles();
  const localization = useLocalization();
  const fontScale = useFontScale();
  const { installedDictionary, download } = useOfflineDictionary(pair);
  const { getText } = localization;
  const idleMessageKey = installedDictionary
    ? 'offlineDictionaries.ready'
    : 'offlineDictionaries.offer.message';
  return (
    <View style={[styles.offer, { height: MIN_TOUCH_SIZE * fontScale + SPACING.md }]}>
      <View style={styles.texts}>
        <AppText variant="labelStrong" numberOfLines={1}>
          {getText('offlineDictionaries.offer.title')}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {download
            ? formatDownloadStatus(download, localization)
            : getText(idleMessageKey, { pair: formatLanguagePair(pair) })}
        </AppText>
      </View>
      {installedDictionary ? (
        <Icon name="checkmark-circle" size={28} color="success" />
      ) : (
        <DictionaryDownloadButton pair={pair} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
}));
