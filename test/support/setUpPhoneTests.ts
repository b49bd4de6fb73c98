import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The jestSetup.js of FlashList 2.0.2 also replaces FlashList with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// A phone has no Buffer. With Node's in scope, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });

/** Logged by @gluestack-ui/toast, which renders React Native's own SafeAreaView. */
const LIBRARY_DEPRECATION = 'SafeAreaView has been deprecated';

let loggedMessages: unknown[][] = [];

beforeEach(() => {
  jest.useFakeTimers();
  loggedMessages = [];
  const recordMessage = (...args: unknown[]) => {
    if (!String(args[0]).startsWith(LIBRARY_DEPRECATION)) loggedMessages.push(args);
  };
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  expect(loggedMessages).toEqual([]);
});
