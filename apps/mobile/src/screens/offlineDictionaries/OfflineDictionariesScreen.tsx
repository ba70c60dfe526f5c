import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenQueryProvider } from '../../components/ScreenQueryProvider';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization } from '../../hooks/contexts';
import type { SignedInScreenProps } from '../../navigation/routes';
import { OfflineDictionaryGroups } from './OfflineDictionaryGroups';

export function OfflineDictionariesScreen({
  navigation,
}: SignedInScreenProps<'OfflineDictionaries'>): ReactNode {
  const { getText } = useLocalization();
  return (
    <Screen>
      <StackHeader title={getText('offlineDictionaries.title')} />
      <ScreenScrollView>
        <AppText variant="label" color="textMuted" isCentered>
          {getText('offlineDictionaries.introduction')}
        </AppText>
        <ScreenQueryProvider>
          <OfflineDictionaryGroups />
        </ScreenQueryProvider>
        <Button
          label={getText('offlineDictionaries.licenses')}
          variant="text"
          onPress={() => navigation.navigate('About')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
