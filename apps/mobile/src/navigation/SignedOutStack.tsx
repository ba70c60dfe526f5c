import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ResetConfirmScreen } from '../screens/welcome/ResetConfirmScreen';
import { ResetRequestScreen } from '../screens/welcome/ResetRequestScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="ResetRequest" component={ResetRequestScreen} />
      <Stack.Screen name="ResetConfirm" component={ResetConfirmScreen} />
    </Stack.Navigator>
  );
}
