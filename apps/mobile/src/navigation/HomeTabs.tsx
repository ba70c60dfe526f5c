import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useLocalization } from '../hooks/contexts';
import { BookshelfScreen } from '../screens/bookshelf/BookshelfScreen';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { DictionaryScreen } from '../screens/dictionary/DictionaryScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { FONTS, TEXT_STYLES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  icon: 'library' | 'compass' | 'albums' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    // The navigator's default label on iOS is English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

export function HomeTabs(): ReactNode {
  const { getText } = useLocalization();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...TEXT_STYLES.badge, fontFamily: FONTS.sansMedium },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="Bookshelf"
        component={BookshelfScreen}
        options={createTabOptions(getText('common.tabs.bookshelf'), 'library')}
      />
      <Tabs.Screen
        name="Catalog"
        component={CatalogScreen}
        options={createTabOptions(getText('common.tabs.catalog'), 'compass')}
      />
      <Tabs.Screen
        name="Dictionary"
        component={DictionaryScreen}
        options={createTabOptions(getText('common.tabs.dictionary'), 'albums')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(getText('common.tabs.profile'), 'person')}
      />
    </Tabs.Navigator>
  );
}
