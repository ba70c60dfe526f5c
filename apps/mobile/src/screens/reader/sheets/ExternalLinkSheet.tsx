import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';
import { useLocalization } from '../../../hooks/contexts';
import { useShowError } from '../../../hooks/useToast';
import type { ReaderSheetProps } from './sheetRequest';

export function ExternalLinkSheet({ controller, url }: ReaderSheetProps & { url: string }): ReactNode {
  const { getText } = useLocalization();
  const showError = useShowError('common.errors.linkFailed');

  function openLink(): void {
    Linking.openURL(url).catch(showError);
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
