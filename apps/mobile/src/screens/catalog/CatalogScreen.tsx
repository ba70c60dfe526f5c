import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenQueryProvider } from '../../components/ScreenQueryProvider';
import { TabHeader } from '../../components/TabHeader';
import { useLocalization } from '../../hooks/contexts';
import type { TabRoutes } from '../../navigation/routes';
import { CatalogBrowser } from './CatalogBrowser';

export function CatalogScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Catalog'>): ReactNode {
  const { getText } = useLocalization();
  return (
    <Screen>
      <TabHeader title={getText('common.tabs.catalog')} />
      <ScreenQueryProvider>
        <CatalogBrowser key={params?.sourceRouteKey} initialSubject={params?.subject} />
      </ScreenQueryProvider>
    </Screen>
  );
}
