import { datesBetween } from '@barbershop/core';
import { expect, test } from 'vitest';
import { at, openDesk } from '../../test/bookings';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();

test('a month, which is read in parts, holds what its days hold', async () => {
  const desk = await openDesk(standIn.api);
  await standIn.api.setClock('2027-02-01T09:00:00.120Z');
  const month = { from: '2027-02-01', to: '2027-03-03' };
  const booked = async () => (await desk.read('/calendar', month)).appointments;
  expect(await booked()).toEqual([]);
  const last = await desk.book(at('17:30', month.to), { note: 'Ends in []}' });
  expect(await booked()).toMatchObject([last]);

  // The first part ends at noon on the eighth day.
  await desk.book(at('11:45', '2027-02-08'));
  await desk.book(at('12:00', '2027-02-08'), { staffId: desk.b.id });
  const byDay = [];
  for (const date of datesBetween(month.from, month.to))
    byDay.push(...(await desk.calendar(date)).appointments);
  expect(byDay).toHaveLength(3);
  expect(await booked()).toEqual(byDay);
});
