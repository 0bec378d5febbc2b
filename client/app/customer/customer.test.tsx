import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  addPlan,
  api,
  joinAsClient,
  openSalon,
  press,
  renderApp,
  stored,
  succeeds,
  untilStored,
} from '@/test';
import { TODAY, at, openDesk } from '@/test/bookings';

test('buys a membership, books on it, and shows both after a start with no connection', async () => {
  const shop = await openSalon(api);
  await addPlan(shop);
  const salonPath = `/salons/${shop.salon.id}`;
  const { body } = await shop.owner.api.post(`${salonPath}/payouts`);
  await fetch(body.url, { method: 'POST' });
  await api.runJobs();
  await renderApp({ account: await joinAsClient(api, shop.salon) });

  await press('Buy membership');
  await press('Buy Five visits');
  const card = await screen.findByLabelText('Card number');
  await fireEventAsync.changeText(card, '4242424242424242');
  await press(/^Pay PLN/);
  await screen.findByText('Your membership is active');

  await press('Book');
  await press(/^Cut/, 'radio');
  await press('Continue');
  await press('Continue');
  await press('12:00', 'radio');
  await press(/^Continue ·/);
  await press('Request booking');
  await screen.findByText('4/5 visits left');
  await untilStored(/^(?=.*visitsLeft\\":4)(?=.*staffName)/);
  expect(await stored()).not.toContain('42424242');

  await api.fault('unreachable');
  await renderApp();
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('4/5 visits left')).toBeOnTheScreen();
  expect(screen.getByText('Today, 12:00–12:30')).toBeOnTheScreen();
});

test('cancelling is free after the salon has moved a booking to inside the cutoff', async () => {
  const desk = await openDesk(api);
  const cover = await desk.cover();
  const booking = await desk.book(at('12:00'), cover);
  await desk.act(booking, 'reschedule', { startAt: at('15:00', TODAY) });
  await renderApp({
    account: desk.client,
    path: `/appointments?open=${booking.id}`,
  });

  await press('Cancel appointment');
  await screen.findByText('The visit goes back to your membership.');
  await press('Yes, cancel');
  await screen.findByText('Appointment cancelled');
  expect((await desk.visits(cover)).visitsLeft).toBe(5);
});

test('a membership that was entered with a last day is valid to the end of that day', async () => {
  const desk = await openDesk(api);
  const { id } = await succeeds(
    desk.owner.api.post(
      `${desk.path}/clients/${desk.client.clientProfile.id}/memberships`,
      {
        planId: (await addPlan(desk)).id,
        visitsLeft: 2,
        lastDay: '2027-03-04',
        amountMinor: 0,
      },
    ),
  );
  await renderApp({ account: desk.client, path: `/memberships?open=${id}` });
  expect(await screen.findByText(/to 4 Mar, 24:00$/)).toBeOnTheScreen();
});
