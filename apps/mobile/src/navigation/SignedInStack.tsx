import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { HomeTabs } from './HomeTabs';
import type { SignedInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={HomeTabs} />
      {/* The iOS back swipe would compete with the page swipe. */}
      <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
    </Stack.Navigator>
  );
}
