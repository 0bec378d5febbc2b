import { act, fireEventAsync, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  api,
  book,
  joinAsClient,
  openSalon,
  press,
  renderApp,
  succeeds,
} from '@/test';

/** Nothing has a size under jest until it is told one. */
async function layOut() {
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  )) {
    await fireEventAsync(view, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
    });
  }
}

/** The calendar, with a client's request at 12:00 in A's column. */
async function openCalendar(pickAccount) {
  const shop = await openSalon(api);
  const client = await joinAsClient(api, shop.salon);
  const { id } = await book(client, shop, '2027-02-01T11:00:00Z');
  await renderApp({ account: pickAccount(shop), path: '/calendar' });
  await screen.findByRole('button', { name: 'View: Day' });
  await layOut();
  await screen.findByLabelText('Time grid');
  return () => succeeds(client.api.get(`/appointments/${id}`));
}

/** The grid shows 09:00 to 18:00, with 10 points above and below. */
const hourHeight = () =>
  (screen.getByTestId('grid').props.style.height - 20) / 9;

/** A long press in the first column that passes through these hours. */
const holdThrough = (...hours) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId('grid hold'),
      [hours[0], ...hours].map((hour) => {
        const y = (hour - 9) * hourHeight() + 15;
        return { x: 20, y, absoluteX: 20, absoluteY: y };
      }),
    ),
  );

test('a barber confirms a request from the grid in two taps', async () => {
  const booking = await openCalendar(({ a }) => a.account);
  await press(/^Celina Client, Cut, 12:00–12:30 with A, Pending/);
  await press('Confirm');
  await screen.findByRole('button', { name: /^Celina Client.*Confirmed/ });
  expect((await booking()).status).toBe('confirmed');
});

test('a drag moves a booking, with a haptic tick', async () => {
  const tick = jest.spyOn(Haptics, 'selectionAsync');
  const booking = await openCalendar(({ a }) => a.account);
  await holdThrough(12, 13, 14);
  await screen.findByText(/^Moved to Today 14:00/);
  expect((await booking()).startAt).toBe('2027-02-01T13:00:00.000Z');
  expect(tick).toHaveBeenCalledTimes(2);
});

test('a long press blocks a day, whose booking goes to a colleague', async () => {
  const booking = await openCalendar(({ owner }) => owner);
  const before = await booking();
  await holdThrough(15);
  await screen.findByText('Today 15:00 with A');
  await press('Block time', 'tab');
  await press('Day off', 'radio');
  await press('Block this time');
  await press('Apply 1 change');
  await screen.findByRole('button', { name: /^Celina Client.*with B/ });
  expect((await booking()).staffId).not.toBe(before.staffId);

  await press('View: Day');
  await press('Week', 'tab');
  await layOut();
  await screen.findByRole('button', { name: 'A, Monday 1 February, Day off' });
  await press('View: Week');
  await press('List', 'tab');
  await screen.findByText('00:00–24:00 · Day off');
});

test('a pinch zooms the grid, and stops at the whole day', async () => {
  await openCalendar(({ owner }) => owner);
  const pinch = (scale) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('grid pinch'), [
        { scale: 1 },
        { scale },
        { scale },
      ]),
    );
  const before = hourHeight();
  await pinch(1.5);
  expect(hourHeight()).toBeCloseTo(before * 1.5);
  await pinch(0.1);
  expect(screen.getByTestId('grid')).toHaveStyle({ height: 555 });
});

test('a tap in a long gap starts a booking at the time under the finger', async () => {
  await openCalendar(({ a }) => a.account);
  const gap = await screen.findByRole('button', { name: /^Free 12:30–18:00/ });
  await fireEventAsync(gap, 'touchStart', {
    nativeEvent: { locationY: 2.3 * hourHeight() },
  });
  await fireEventAsync.press(gap);
  expect(await screen.findAllByText(/14:45/)).not.toHaveLength(0);
});
