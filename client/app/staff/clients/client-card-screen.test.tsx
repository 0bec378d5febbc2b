import { screen } from '@testing-library/react-native';
import { api, press, renderApp } from '@/test';
import { at, openDesk } from '@/test/bookings';

test('a card lists extra services, and offers no sale once the client is blocked', async () => {
  const desk = await openDesk(api);
  await desk.book(at('12:00'), { extraServiceIds: [desk.combo.id] });
  await renderApp({
    account: desk.owner,
    path: `/clients/${desk.client.clientProfile.id}`,
  });
  expect(await screen.findByText('Cut + Combo · A')).toBeOnTheScreen();
  expect(screen.getByText('Sell at the desk')).toBeOnTheScreen();

  await press('Block client');
  await press('Block');
  await screen.findByText('This client cannot book or buy here.');
  expect(screen.queryByText('Sell at the desk')).toBeNull();
});
