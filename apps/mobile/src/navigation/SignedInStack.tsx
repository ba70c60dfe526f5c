import { hasChosenLanguagePair } from '@glosa/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSettings } from '../hooks/useRecords';
import { AboutScreen } from '../screens/about/AboutScreen';
import { BookDetailScreen } from '../screens/bookDetail/BookDetailScreen';
import { LanguageChoiceScreen } from '../screens/languageChoice/LanguageChoiceScreen';
import { OfflineDictionariesScreen } from '../screens/offlineDictionaries/OfflineDictionariesScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ReaderDefaultsScreen } from '../screens/settings/ReaderDefaultsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShelfManagerScreen } from '../screens/shelfManager/ShelfManagerScreen';
import { WordDetailScreen } from '../screens/wordDetail/WordDetailScreen';
import { HomeTabs } from './HomeTabs';
import type { SignedInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInStack(): ReactNode {
  if (!hasChosenLanguagePair(useSettings())) return <LanguageChoiceScreen />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={HomeTabs} />
      <Stack.Screen name="ShelfManager" component={ShelfManagerScreen} />
      <Stack.Screen name="BookDetail" component={BookDetailScreen} />
      {/* The iOS back swipe would compete with the page swipe. */}
      <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="WordDetail" component={WordDetailScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="OfflineDictionaries" component={OfflineDictionariesScreen} />
      <Stack.Screen name="ReaderDefaults" component={ReaderDefaultsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
