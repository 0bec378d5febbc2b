import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { i18n } from '@/i18n';
import { keychain } from './keychain';
import { quitApp } from './render-app';
import { NOW, api } from './stand-in';

configure({ asyncUtilTimeout: 20_000 });

let errorLog;

beforeEach(async () => {
  // Answers come over a real network, at moments that no act() could cover.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  keychain.clear();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
  await api.fault('off');
  await api.setClock(NOW);
});

afterEach(async () => {
  await quitApp();
  const errors = errorLog.mock.calls.map((call) => format(...call));
  errorLog.mockRestore();
  expect(errors).toEqual([]);
});
