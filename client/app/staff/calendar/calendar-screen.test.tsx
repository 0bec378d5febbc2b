import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { api, joinAsClient, openSalon, press, renderApp } from '@/test';
import { HourRuling, pack, shadeBoxes } from './grid/timeline-parts';

test('a barber confirms a request from the grid in two taps', async () => {
  const { salon, a, cut } = await openSalon(api);
  const client = await joinAsClient(api, salon);
  const { body: booking } = await client.api.post('/appointments', {
    salonId: salon.id,
    serviceId: cut.id,
    staffId: a.id,
    startAt: '2027-02-01T11:00:00Z',
  });
  await renderApp({ account: a.account, path: '/calendar' });
  const grid = await screen.findByLabelText('Time grid');
  for (const view of grid.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  )) {
    await fireEventAsync(view, 'layout', {
      nativeEvent: { layout: { width: 346, height: 600 } },
    });
  }
  await press(/^Celina Client, Cut, 12:00–12:30 with A, Pending/);
  await press('Confirm');
  await screen.findByRole('button', { name: /^Celina Client.*Confirmed/ });
  expect(
    (await client.api.get(`/appointments/${booking.id}`)).body.status,
  ).toBe('confirmed');
});

test("react-native-calendars' parts still lay out as the grid expects", () => {
  const overlapping = [
    { start: 600, end: 630 },
    { start: 615, end: 675 },
  ];
  expect(pack(overlapping, 80, 9).map(({ box }) => box)).toEqual([
    { top: 100, left: 0, width: 40, height: 50 },
    { top: 125, left: 40, width: 40, height: 100 },
  ]);
  expect(shadeBoxes([{ start: 0, end: 600 }], 9, 18)).toEqual([
    { top: 0, height: 100 },
  ]);
  render(
    <HourRuling
      topHour={8}
      hours={{ start: 9, end: 18 }}
      gutter={44}
      width={300}
    />,
  );
  expect(
    screen.getByText('10:00', { includeHiddenElements: true }),
  ).toHaveStyle({ top: 194, width: 44 });
});
