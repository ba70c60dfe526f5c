import { calculateProgressPercent, markBookFinished } from '@glosa/domain';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { useLocalization, useSession } from '../../../hooks/contexts';
import { useShowError, useShowToast } from '../../../hooks/useToast';
import { changeRecord } from '../../../services/records/changeRecord';
import { getPagePosition } from '../../../stores/readerStore';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { useReader, useReaderState } from '../readerContext';
import type { ShowSheet } from '../sheets/sheetRequest';
import { useFormatOffset } from '../useFormatOffset';
import { BAR_HEIGHT } from '../usePageFrame';
import { MAX_BAR_FONT_SCALE, ReaderBar } from './ReaderBar';

const MIN_FINISHABLE_PERCENT = 95;

interface FooterActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function FooterAction({ icon, label, onPress }: FooterActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.actionTarget}>
      <View style={styles.action}>
        <Icon name={icon} size={14} color="accent" />
        <AppText
          variant="captionStrong"
          color="accent"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.actionLabel}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Counting pages breaks the rest of the section into lines, so it waits until the page has been drawn. */
function usePageLabel(): string {
  const { getText } = useLocalization();
  const pageIndex = useDeferredValue(useReaderState((state) => state.page.index));
  const layout = useDeferredValue(
    useReaderState((state) => state.layout),
    null,
  );
  return layout ? getText('reader.pageOfCount', { page: pageIndex + 1, pageCount: layout.countPages() }) : '';
}

interface ReaderFooterProps {
  isFinished: boolean;
  onShowSheet: ShowSheet;
}

export function ReaderFooter({ isFinished, onShowSheet }: ReaderFooterProps): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const { getText, formatPercent } = useLocalization();
  const showToast = useShowToast();
  const showError = useShowError();
  const formatOffset = useFormatOffset();
  const { bookId, source, readerStore } = useReader();
  const pageLabel = usePageLabel();
  const percent = useReaderState(({ page }) =>
    calculateProgressPercent(getPagePosition(page, source.charCount)),
  );
  const returnOffset = useReaderState((state) => state.returnOffset);
  const canFinish = !isFinished && percent >= MIN_FINISHABLE_PERCENT;
  const canReturn = returnOffset !== null;

  function finishBook(): void {
    changeRecord(session, 'book', bookId, markBookFinished).then(
      () => showToast({ message: getText('reader.markedFinished') }),
      showError,
    );
  }

  const textProps = {
    variant: 'caption',
    color: 'textMuted',
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <ReaderBar edge="bottom" gap={SPACING.sm}>
      {canReturn && (
        <FooterAction
          icon="arrow-undo"
          label={getText('reader.backTo', { percent: formatOffset(returnOffset) })}
          onPress={() => void readerStore.actions.returnFromJump()}
        />
      )}
      {canFinish && (
        <FooterAction icon="checkmark" label={getText('reader.markFinished')} onPress={finishBook} />
      )}
      <Touchable
        testID="reader-footer"
        accessibilityHint={getText('reader.position.title')}
        onPress={() => onShowSheet({ type: 'position' })}
        style={styles.position}
      >
        {!(canReturn && canFinish) && (
          <AppText testID="reader-page-number" {...textProps}>
            {pageLabel}
          </AppText>
        )}
        {!canReturn && !canFinish && (
          <ProgressBar percent={percent} color="textMuted" style={styles.progress} />
        )}
        <AppText testID="reader-percent" {...textProps}>
          {formatPercent(percent)}
        </AppText>
      </Touchable>
    </ReaderBar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  position: {
    height: BAR_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
  },
  progress: { flex: 1, height: 2 },
  actionTarget: { height: BAR_HEIGHT, flexShrink: 1, justifyContent: 'center' },
  action: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.accentContainer,
  },
  actionLabel: { flexShrink: 1, lineHeight: 14 },
}));
