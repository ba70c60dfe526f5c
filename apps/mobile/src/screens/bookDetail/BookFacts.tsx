import type { CatalogEntry } from '@glosa/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLocalization } from '../../hooks/contexts';
import { formatReadingTime } from '../../locales/formatReadingTime';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

export function BookFacts({ entry }: { entry: CatalogEntry }): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const facts = [
    { label: getText('catalog.detail.published'), value: entry.publicationYear },
    { label: getText('catalog.detail.readingTime'), value: formatReadingTime(entry.readingMinutes, getText) },
    {
      label: getText('catalog.detail.difficulty'),
      value: getText(`catalog.difficulties.${entry.difficulty}`),
    },
  ].filter(({ value }) => value !== null);
  return (
    <View style={styles.row}>
      {facts.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.dividedFact]}>
          <AppText variant="bodyStrong" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  fact: { flex: 1, paddingHorizontal: SPACING.xs },
  dividedFact: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
