import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useLocalization } from '../../hooks/contexts';
import { useSignedInNavigation } from '../../navigation/routes';

export function BookshelfButton(): ReactNode {
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  return (
    <Button
      label={getText('reader.backToBookshelf')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Bookshelf' })}
    />
  );
}
