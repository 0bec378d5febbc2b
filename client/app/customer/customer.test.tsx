import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addPlan, api, joinAsClient, openSalon, renderApp } from '@/test';

const press = async (text) => {
  const target = await screen.findByText(text);
  await waitFor(() => expect(target).toBeEnabled());
  await act(async () => fireEvent.press(target));
};

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('buys a membership, books on it, and shows both after a start with no connection', async () => {
  const shop = await openSalon(api);
  await addPlan(shop);
  const salonPath = `/salons/${shop.salon.id}`;
  const { body } = await shop.owner.api.post(`${salonPath}/payouts`);
  await fetch(body.url, { method: 'POST' });
  await api.runJobs();
  await renderApp({ account: await joinAsClient(api, shop.salon) });

  await press('Buy membership');
  await press('Buy');
  const card = await screen.findByLabelText('Card number');
  await act(async () => fireEvent.changeText(card, '4242424242424242'));
  await press(/^Pay PLN/);
  await screen.findByText('Your membership is active');

  await press('Book');
  await press('Cut');
  await press('Continue');
  await press('Continue');
  await press('12:00');
  await press(/^Continue ·/);
  await press('Request booking');
  await screen.findByText('4/5 visits left');
  await waitFor(async () =>
    expect(await stored()).toMatch(/^(?=.*visitsLeft\\":4)(?=.*staffName)/),
  );
  expect(await stored()).not.toContain('42424242');

  await api.fault('unreachable');
  await renderApp();
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('4/5 visits left')).toBeOnTheScreen();
  expect(screen.getByText('Today, 12:00–12:30')).toBeOnTheScreen();
});
