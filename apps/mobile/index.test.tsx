import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

// jest-expo has no mocks for these Android-only native modules.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
});

/** Evaluates the entry as the native host does, and returns the component that it registers as `main`. */
function loadRootComponent(): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  // Expo first registers a fallback under the same key.
  const registration = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  if (!registration) throw new Error('index.ts must register a component with the appKey "main"');
  const [, getComponent] = registration;
  return getComponent();
}

it('starts on the Welcome screen with the phone adapters', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  const consoleError = jest.spyOn(console, 'error');
  const RootComponent = loadRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});
