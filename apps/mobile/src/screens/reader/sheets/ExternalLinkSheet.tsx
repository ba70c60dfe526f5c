import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';
import { useLocalization } from '../../../hooks/contexts';
import { useShowToast } from '../../../hooks/useToast';
import { logError } from '../../../services/logError';
import type { ReaderSheetProps } from './sheetRequest';

export function ExternalLinkSheet({ controller, url }: ReaderSheetProps & { url: string }): ReactNode {
  const { getText } = useLocalization();
  const showToast = useShowToast();

  function openLink(): void {
    Linking.openURL(url).catch((error: unknown) => {
      logError(error);
      showToast({ message: getText('reader.link.failed'), isError: true });
    });
  }

  return (
    <ConfirmSheet
      controller={controller}
      title={getText('reader.link.title')}
      message={url}
      confirmLabel={getText('reader.link.open')}
      onConfirm={openLink}
    />
  );
}
