import 'react-native-gesture-handler/jestSetup';
import { cleanup, configure } from '@testing-library/react-native/pure';

// The first render of a screen transforms its lazily required modules, which is slow on a cold cache.
configure({ asyncUtilTimeout: 30_000 });

// The library's own cleanup first waits for a macrotask, in which a list's or an animation's timer can still render.
afterEach(cleanup);

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./ModalMock'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
