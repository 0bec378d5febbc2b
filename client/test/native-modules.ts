/** Stands in for the native modules that jest-expo leaves out or leaves empty. */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, WebView: View };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { api } = jest.requireActual('./stand-in');
  const expoConfig = { extra: { apiUrl: api.baseUrl } };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig },
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = jest.requireActual('./keychain');
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
