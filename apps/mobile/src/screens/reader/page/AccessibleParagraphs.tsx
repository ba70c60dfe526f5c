import type { Page } from '@glosa/page-layout';
import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type Role } from 'react-native';
import { useLocalization } from '../../../hooks/contexts';
import { getPageBlockText } from '../../../services/reader/getPageBlockText';
import { useReader } from '../readerContext';

const ROLES: Partial<Record<string, Role>> = { heading: 'heading', image: 'img' };

/** Gives screen readers one element for each paragraph, instead of one for each line. */
export const AccessibleParagraphs = memo(function AccessibleParagraphs({ page }: { page: Page }) {
  const { getText } = useLocalization();
  const { actions } = useReader().readerStore;
  const pageActions = [
    { name: 'nextPage', label: getText('reader.nextPage') },
    { name: 'previousPage', label: getText('reader.previousPage') },
  ];

  function handlePageAction({ nativeEvent }: AccessibilityActionEvent): void {
    void actions.turnPage(nativeEvent.actionName === 'nextPage' ? 1 : -1);
  }

  return page.blocks
    .filter(({ block }) => block.type !== 'separator')
    .map((pageBlock) => (
      <View
        key={pageBlock.start}
        testID="reader-paragraph"
        accessible
        role={ROLES[pageBlock.block.type]}
        aria-label={getPageBlockText(pageBlock) || getText('reader.image')}
        accessibilityActions={pageActions}
        onAccessibilityAction={handlePageAction}
        style={[styles.paragraph, { top: pageBlock.top, height: pageBlock.height }]}
      />
    ));
});

const styles = StyleSheet.create({ paragraph: { position: 'absolute', left: 0, right: 0 } });
