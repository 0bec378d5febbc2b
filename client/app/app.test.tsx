import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { api, keychain, openSalon, renderApp } from '@/test';

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function openAsOwner(path) {
  const shop = await openSalon(api);
  await renderApp({ account: shop.owner, path });
  await waitFor(async () => expect(await stored()).toContain(shop.salon.id));
  return shop;
}

test('starts from its cache with no connection', async () => {
  await openAsOwner();
  await api.fault('unreachable');
  await renderApp();
  expect(await screen.findByLabelText('Clients')).toBeOnTheScreen();
});

test('forgets a session that the server has ended', async () => {
  const { owner } = await openAsOwner();
  await owner.api.post('/auth/logout');
  await renderApp();
  await waitFor(async () => expect(await stored()).toBe('[]'));
  expect(keychain.size).toBe(0);
});
