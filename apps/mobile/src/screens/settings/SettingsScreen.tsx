import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization } from '../../hooks/contexts';
import { useInstalledDictionaries } from '../../hooks/useOfflineDictionary';
import { usePreference } from '../../hooks/usePreference';
import { usePageFontSize, usePageThemeName } from '../../hooks/useReaderAppearance';
import { useUiLanguageChoice } from '../../hooks/useUiLanguageChoice';
import { joinDetails } from '../../locales/formatWord';
import type { SignedInScreenProps } from '../../navigation/routes';
import { DefaultLanguageRow } from './DefaultLanguageRow';
import { ReminderRow } from './ReminderRow';

export function SettingsScreen({ navigation }: SignedInScreenProps<'Settings'>): ReactNode {
  const { getText } = useLocalization();
  const uiLanguageChoice = useUiLanguageChoice();
  const [colorScheme, setColorScheme] = usePreference('colorScheme');
  const [fontSize] = usePageFontSize();
  const [pageThemeName] = usePageThemeName();
  const dictionaryCount = useInstalledDictionaries().length;
  return (
    <Screen>
      <StackHeader title={getText('settings.title')} />
      <ScreenScrollView>
        <ListGroup title={getText('settings.groups.general')}>
          <OptionRow icon="globe-outline" {...uiLanguageChoice} />
          <OptionRow
            icon="contrast-outline"
            title={getText('settings.appearance')}
            options={[
              { value: null, label: getText('settings.followDevice') },
              { value: 'light', label: getText('settings.themes.light') },
              { value: 'dark', label: getText('settings.themes.dark') },
            ]}
            value={colorScheme}
            onChange={setColorScheme}
          />
          <ReminderRow />
        </ListGroup>
        <ListGroup title={getText('settings.groups.translation')}>
          <DefaultLanguageRow side="source" />
          <DefaultLanguageRow side="target" />
          <ListRow
            icon="cloud-download-outline"
            label={getText('offlineDictionaries.title')}
            value={dictionaryCount > 0 ? String(dictionaryCount) : undefined}
            hasChevron
            onPress={() => navigation.navigate('OfflineDictionaries')}
          />
        </ListGroup>
        <ListGroup title={getText('settings.groups.reader')}>
          <ListRow
            icon="text-outline"
            label={getText('settings.readerDefaults')}
            value={joinDetails([
              getText('reader.appearance.points', { size: fontSize }),
              getText(`reader.appearance.${pageThemeName}`),
            ])}
            hasChevron
            onPress={() => navigation.navigate('ReaderDefaults')}
          />
        </ListGroup>
        <ListGroup title={getText('settings.groups.account')}>
          <ListRow
            icon="information-circle-outline"
            label={getText('settings.about.title')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="trash-outline"
            label={getText('settings.deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
