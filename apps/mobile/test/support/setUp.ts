import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { camera } from './native/camera';
import { setConnected } from './native/netInfo';
import { secureValues } from './native/secureStore';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./native/netInfo'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn(), addBreadcrumb() {} }));
jest.mock('expo-camera', () => jest.requireActual('./native/camera'));
jest.mock('expo-contacts', () => ({ Contact: {}, ContactField: {}, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./native/imageManipulator'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => jest.requireActual('./native/secureStore'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

/** As on a device, and unlike in Node, a part can be an expo-file-system `File`. */
class NativeFormData extends Map {
  append = this.set;
}
Object.assign(globalThis, { FormData: NativeFormData });

// gluestack reads a deprecated export when it is imported, and sync and uploads update components at any time.
const EXPECTED_WARNING = /^SafeAreaView has been deprecated|was not wrapped in act/;
for (const level of ['warn', 'error'] as const) {
  const printMessage = console[level];
  console[level] = (...values) => EXPECTED_WARNING.test(String(values[0])) || printMessage(...values);
}

// With a cold cache, a wait includes transforming the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 45_000 });

// The garbage collection timers of unmounted queries must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  await AsyncStorage.clear();
  secureValues.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  Object.assign(camera, { isGranted: true, pictureCount: 0 });
  setConnected(true);
  globalThis.fetch = () => Promise.reject(new TypeError('No server was started for this test'));
});
