import type { SavedWord } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useSheet } from '../../hooks/useSheet';
import { useShowError } from '../../hooks/useToast';
import { exportWords, type ExportFormat } from '../../services/dictionary/exportWords';
import { hasTranslation } from '../../services/dictionary/reviewDeck';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function ExportButton({ words }: { words: SavedWord[] }): ReactNode {
  const session = useSession();
  const localization = useLocalization();
  const { getText } = localization;
  const { colors } = useTheme();
  const showError = useShowError('dictionary.export.failed');
  const sheet = useSheet();
  const [isExporting, setIsExporting] = useState(false);

  function startExport(format: ExportFormat): void {
    setIsExporting(true);
    exportWords(session, words, format, localization)
      .catch(showError)
      .finally(() => setIsExporting(false));
  }

  return (
    <View style={styles.container}>
      {isExporting ? (
        <ActivityIndicator accessible accessibilityLabel={getText('common.loading')} color={colors.accent} />
      ) : (
        <IconButton
          icon="share-outline"
          label={getText('dictionary.export.action')}
          isDisabled={words.length === 0}
          onPress={sheet.openSheet}
        />
      )}
      <Sheet controller={sheet} title={getText('dictionary.export.title', { count: words.length })}>
        <ListGroup>
          <ListRow
            icon="grid-outline"
            label={getText('dictionary.export.csv')}
            description={getText('dictionary.export.csvDescription')}
            onPress={() => sheet.closeSheetThen(() => startExport('csv'))}
          />
          {words.some(hasTranslation) && (
            <ListRow
              icon="albums-outline"
              label={getText('dictionary.export.anki')}
              description={getText('dictionary.export.ankiDescription')}
              onPress={() => sheet.closeSheetThen(() => startExport('anki'))}
            />
          )}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: MIN_TOUCH_SIZE, marginRight: -SPACING.sm } });
