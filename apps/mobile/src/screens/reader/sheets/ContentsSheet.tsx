import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocalization } from '../../../hooks/contexts';
import { SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { useReader } from '../readerContext';
import { BookmarkList } from './BookmarkList';
import { ChapterList } from './ChapterList';
import type { ReaderSheetProps, ShowSheet } from './sheetRequest';

const TABS = ['contents', 'bookmarks'] as const;

interface ContentsSheetProps extends ReaderSheetProps {
  onReplaceSheet: ShowSheet;
}

export function ContentsSheet({ controller, onReplaceSheet }: ContentsSheetProps): ReactNode {
  const { getText } = useLocalization();
  const { actions } = useReader().readerStore;
  const [tab, setTab] = useState<(typeof TABS)[number]>('contents');

  function jumpToOffset(offset: number): void {
    controller.closeSheet();
    void actions.jumpTo(offset);
  }

  return (
    <Sheet controller={controller} isFullHeight>
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: getText(`reader.${value}.title`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'contents' ? (
        <ChapterList onSelect={jumpToOffset} onShowSlider={() => onReplaceSheet({ type: 'position' })} />
      ) : (
        <BookmarkList onSelect={jumpToOffset} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm } });
