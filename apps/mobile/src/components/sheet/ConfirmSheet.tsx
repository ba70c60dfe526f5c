import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/contexts';
import type { SheetController } from '../../hooks/useSheet';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  controller: SheetController;
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  controller,
  title,
  message,
  confirmLabel,
  onConfirm,
  isDestructive,
}: ConfirmSheetProps): ReactNode {
  const { getText } = useLocalization();
  return (
    <Sheet controller={controller} title={title}>
      <AppText color="textMuted">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => controller.closeSheetThen(onConfirm)}
      />
      <Button label={getText('common.cancel')} variant="neutral" onPress={controller.closeSheet} />
    </Sheet>
  );
}
