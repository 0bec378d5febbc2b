import { MINUTE, shiftDate } from '@barbershop/core';
import { beforeEach, expect, test } from 'vitest';
import { blocks, flagChecks } from '../../models';
import { D, TODAY, at, openDesk } from '../../test/bookings';
import { everyDay, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';
import { bookMany } from '../appointments/book-many';
import { changeSalon } from '../salon-change';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const flagged = async () => (await desk.read('/workload')).stranded;
const post = (path, input) =>
  succeeds(desk.owner.api.post(desk.path + path, input));
const unblock = ({ id }) =>
  succeeds(desk.owner.api.delete(`${desk.path}/blocks/${id}`));

test('taking a service from a barber flags its bookings, from either side and as an extra too', async () => {
  const beard = await desk.addBeard();
  await desk.book(at('10:00'), { extraServiceIds: [beard.id] });
  await desk.book(at('12:00'), { serviceId: desk.combo.id });
  await desk.change(`/services/${beard.id}`, { staffIds: [desk.b.id] });
  expect(await flagged()).toBe(1);
  await desk.change(`/staff/${desk.a.id}`, { serviceIds: [desk.cut.id] });
  expect(await flagged()).toBe(2);
  await desk.change(`/services/${beard.id}`, { staffIds: [desk.a.id] });
  expect(await flagged()).toBe(1);
});

test('new hours flag a booking under way but not one that is over, and the flag outlasts it', async () => {
  await desk.book(at('09:00', TODAY));
  const underWay = await desk.book(at('09:45', TODAY));
  await desk.change('', { openingHours: everyDay('12:00') });
  await standIn.api.setClock(at('10:00'));
  expect((await desk.read('/stranded')).items).toMatchObject([
    { id: underWay.id },
  ]);
  await desk.change('', { openingHours: everyDay() });
  expect(await flagged()).toBe(0);
});

test("confirming or marking many leaves out a sick barber's bookings, and spends no visit", async () => {
  const covered = await desk.cover();
  const missed = await desk.book(at('09:00', TODAY), covered);
  const request = await desk.request(at('15:00', TODAY));
  await desk.block(at('00:00', TODAY), at('24:00', TODAY));
  const answers = [
    await post('/requests/confirm', { ids: [request.id] }),
    await post('/unsettled/settle', { ids: [missed.id], action: 'complete' }),
  ];
  expect(answers.flatMap(({ skipped }) => skipped)).toEqual(
    [request, missed].map(({ id }) => ({ id, code: 'needs_attention' })),
  );
  expect((await desk.visits(covered)).visitsUsed).toBe(0);
});

test('proposals never put a client with two barbers at once', async () => {
  const other = {
    staffId: desk.b.id,
    noName: true,
    clientProfileId: undefined,
  };
  await desk.book(at('09:00'));
  await desk.book(at('09:00'), other);
  await desk.book(at('09:30'), { staffId: desk.b.id });
  await desk.block(at('09:00'), at('09:30'));
  const [{ proposal }] = (await desk.read('/stranded')).items;
  expect(proposal).toEqual({ staffId: desk.a.id, startAt: at('10:00') });
});

test('a long absence flags and clears every booking, and a job finishes what a crash left', async () => {
  const wanted = Array.from({ length: 360 }, (_, index) => ({
    clientProfileId: null,
    staffId: index % 2 ? desk.a.id : desk.b.id,
    services: [desk.cut],
    start:
      Date.parse(at('09:00', shiftDate(D, Math.floor(index / 36)))) +
      Math.floor((index % 36) / 2) * 30 * MINUTE,
  }));
  const { context } = standIn;
  await changeSalon(context, desk.salon.id, (change) =>
    bookMany(change, desk.a.id, wanted),
  );
  const year = { startAt: at('00:00'), endAt: at('00:00', '2028-02-09') };
  const block = await desk.block(year.startAt, year.endAt, null);
  expect(await flagged()).toBe(360);
  await unblock(block);
  expect(await flagged()).toBe(0);

  const left = { ...year, salonId: desk.salon.id };
  await context.db.insert(blocks).values({ ...left, salonRevision: 0 });
  await context.db.insert(flagChecks).values(left);
  await standIn.api.runJobs();
  expect(await flagged()).toBe(360);
});
