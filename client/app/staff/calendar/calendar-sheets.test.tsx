import { fireEventAsync, screen } from '@testing-library/react-native';
import { api, press, renderApp, succeeds } from '@/test';
import { D, TODAY, at, openDesk } from '@/test/bookings';

let desk;
beforeEach(async () => {
  desk = await openDesk(api);
});

const openAsOwner = (path) => renderApp({ account: desk.owner, path });

test('a barber with hours for one date only can be booked and blocked on it', async () => {
  await desk.change(`/staff/${desk.b.id}`, { workingHours: [] });
  await succeeds(
    desk.setHours(desk.b.id, D, [{ open: '10:00', close: '14:00' }]),
  );
  await openAsOwner(`/calendar?view=list&date=${D}&barber=${desk.b.id}`);
  await screen.findByLabelText(/^Free 10:00–14:00 with B/);

  await press('New booking');
  await press('Block time');
  await press('Block this time');
  await screen.findByText('Time blocked');
  expect((await desk.calendar()).blocks).toMatchObject([
    { staffId: desk.b.id },
  ]);
});

test('a typed reason is kept, and staff learn why a client with an account was not told', async () => {
  const booking = await desk.book(at('12:00'));
  await succeeds(
    desk.client.api.patch('/me', { notifications: { bookingUpdates: false } }),
  );
  await openAsOwner(`/calendar?booking=${booking.id}`);
  await press('Cancel');
  await press('The salon', 'radio');
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'No water');
  await fireEventAsync.press(screen.getByText('Barber is ill'));
  await press('Cancel booking');
  await screen.findByText(/Not notified: updates switched off/);
  expect((await desk.detail(booking)).cancelReason).toBe('No water');
});

test('a list names extra services, and gives a walk-in with no name no track record', async () => {
  await desk.book(at('09:00', TODAY), {
    clientProfileId: undefined,
    noName: true,
    extraServiceIds: [(await desk.addBeard()).id],
  });
  await openAsOwner('/calendar');
  await press('1 visit to close');
  expect(
    await screen.findByText('Today 09:00 · Cut + Beard · A'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Pay in salon')).toBeOnTheScreen();
});

test('taking a service from a barber points to the bookings that it leaves behind', async () => {
  await desk.book(at('12:00'));
  await openAsOwner('/salon/services');
  await press(/^Cut/);
  await press('A', 'checkbox');
  await press('Save');
  expect(
    await screen.findByText('1 booking needs a new time or barber'),
  ).toBeOnTheScreen();
});
