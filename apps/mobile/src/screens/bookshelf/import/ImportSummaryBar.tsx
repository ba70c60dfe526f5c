import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/sheet/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../hooks/contexts';
import { useSheet } from '../../../hooks/useSheet';
import { joinDetails } from '../../../locales/formatWord';
import type { ImportReport } from '../../../stores/importStore';
import { BottomBar } from '../BottomBar';
import { ImportOutcomeList } from './ImportOutcomeList';

const STATUSES = ['added', 'incomplete', 'duplicate', 'failed'] as const;

interface ImportSummaryBarProps {
  report: ImportReport;
  onDismiss: () => void;
}

/** The summary is not modal, because an import can end while the user is reading or has a sheet open. */
export function ImportSummaryBar({
  report: { outcomes, isCanceled },
  onDismiss,
}: ImportSummaryBarProps): ReactNode {
  const { getText } = useLocalization();
  const detailsSheet = useSheet();
  const hasWarning = outcomes.some(({ status }) => status === 'failed' || status === 'incomplete');
  const title = getText(isCanceled ? 'bookshelf.importing.canceled' : 'bookshelf.summary.title');
  const totals = joinDetails(
    STATUSES.map((status) => {
      const total = outcomes.filter((outcome) => outcome.status === status).length;
      // No-break spaces keep each total on one line.
      return total > 0 && getText(`bookshelf.summary.${status}`, { total }).replace(/ /g, '\u00A0');
    }),
  );

  useEffect(() => AccessibilityInfo.announceForAccessibility(joinDetails([title, totals])), [title, totals]);

  return (
    <BottomBar
      icon={
        <Icon
          name={hasWarning ? 'alert-circle' : 'checkmark-circle'}
          size={24}
          color={hasWarning ? 'warning' : 'success'}
        />
      }
      action={
        <IconButton
          icon="close"
          iconSize={20}
          color="textMuted"
          label={getText('common.close')}
          onPress={onDismiss}
        />
      }
    >
      <Touchable onPress={detailsSheet.openSheet}>
        <AppText variant="labelStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {totals}
        </AppText>
        <AppText variant="labelStrong" color="accent">
          {getText('bookshelf.summary.details')}
        </AppText>
      </Touchable>
      <Sheet isFullHeight controller={detailsSheet} title={title}>
        <ImportOutcomeList outcomes={outcomes} onDone={() => detailsSheet.closeSheetThen(onDismiss)} />
      </Sheet>
    </BottomBar>
  );
}
