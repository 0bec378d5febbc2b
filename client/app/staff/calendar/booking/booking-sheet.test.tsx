import { screen, within } from '@testing-library/react-native';
import { Linking, Modal, Platform } from 'react-native';
import { api, book, openSalon, press, renderApp, succeeds } from '@/test';

/** The detail of the day's last booking, which ends as the salon closes. */
async function openLastBooking() {
  const shop = await openSalon(api);
  const { id } = await book(shop.owner, shop, '2027-02-01T16:30:00Z', {
    newClient: { name: 'Kamil', phone: '500 000 001' },
  });
  await renderApp({ account: shop.owner, path: `/calendar?booking=${id}` });
  return () => succeeds(shop.owner.api.get(`/appointments/${id}`));
}

test('the overtime question is inside the sheet that asks it, as iOS needs', async () => {
  const stored = await openLastBooking();
  await press('5 min longer');
  await screen.findByText('5 min outside working hours');
  const [outer] = screen.UNSAFE_getAllByType(Modal);
  expect(within(outer).getByText('Kamil')).toBeTruthy();
  expect(within(outer).getByText('Overtime for A?')).toBeTruthy();
  await press('Accept overtime');
  await screen.findByText('Today, 17:30–18:05');
  expect(await stored()).toMatchObject({ durationMin: 35, overtime: true });
});

test('a text to the client opens the messaging app in the platform’s own way', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openLastBooking();
  await press('Text Kamil');
  expect(open).toHaveBeenCalledWith(
    Platform.select({
      ios: 'sms:+48500000001&body=',
      android: 'sms:+48500000001?body=',
    }),
  );
});

test('Find a time books the soonest gap for a walk-in with no name', async () => {
  const shop = await openSalon(api);
  await renderApp({ account: shop.owner, path: '/calendar' });
  await press('New booking');
  await press(/Cut · 30/, 'checkbox');
  await press(/Now.*B · free until 18:00/, 'radio');
  await press('No name', 'radio');
  await press('Book 10:00–10:30 with B');
  expect(await screen.findByText(/^Booked .*Today 10:00 with B/)).toBeTruthy();
});
