import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  );
}
