import { expect, test } from 'vitest';
import { at, openDesk } from '../../test/bookings';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();

test("the first release's history, with no ends or prices, takes a new zone and currency", async () => {
  const desk = await openDesk(standIn.api);
  const booking = await desk.act(await desk.request(at('14:00')), 'confirm');
  await standIn.context.db.execute(
    `update appointment_events set before = before - '{endAt,extras,priceMinor,toPayMinor}'::text[]`,
  );
  await desk.change('', { timeZone: 'Europe/London', currency: 'JPY' });
  const startAt = '2027-02-09T14:00:00.000Z';
  expect(await desk.detail(booking)).toMatchObject({
    startAt,
    toPayMinor: 60,
    history: [{ before: null }, { before: { startAt } }],
  });
});
