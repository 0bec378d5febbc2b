/** What a real day does to a tidy diary, played through the real services. */
import {
  DAY,
  MINUTE,
  dateAt,
  needOfBooking,
  planDelay,
  rangeOf,
  shiftDate,
  staffStarts,
  staffWindow,
  toIso,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import { found } from '../errors';
import { appointments, datedHours } from '../models';
import { endsAfter, hasStatus } from '../models/queries/appointments';
import type { StaffActor } from '../services/access';
import { act } from '../services/appointments/act';
import { book } from '../services/appointments/create';
import { delay } from '../services/appointments/delay';
import { listForStaff } from '../services/appointments/lists';
import { loadBarberDay } from '../services/appointments/placement';
import { cycle } from './random';
import type { SampleSalon } from './set-up-salon';

const LATE_BY = 10;

const ownerOf = ({ salon, owner }: SampleSalon): StaffActor => ({
  salonId: salon.id,
  role: 'owner',
  staffId: owner.id,
});

async function confirmedFrom({ tx, salon }: SampleSalon, instant: number) {
  const where = and(
    eq(appointments.salonId, salon.id),
    hasStatus('confirmed'),
    endsAfter(toIso(instant)),
  );
  const bookings = await listForStaff(tx, where, 20);
  return bookings.map((booking) => ({ ...booking, ...rangeOf(booking) }));
}

export async function bendDiary(shop: SampleSalon): Promise<void> {
  await arriveAndRunLate(shop);
  await moveUnreachableClient(shop);
  await addLongDay(shop);
}

async function arriveAndRunLate(shop: SampleSalon) {
  const present = (await confirmedFrom(shop, shop.now)).filter(
    ({ start }) => start <= shop.now + 10 * MINUTE,
  );
  for (const { id } of present)
    await act(shop, ownerOf(shop), id, { action: 'arrive' });
  for (const booking of present) {
    const day = await loadBarberDay(shop, booking.staffId, booking.start);
    if (planDelay(day, booking, LATE_BY).overtime) continue;
    await delay(shop, ownerOf(shop), booking.id, { minutes: LATE_BY });
    return;
  }
}

/** This puts them on the to-call list. */
async function moveUnreachableClient(shop: SampleSalon) {
  for (const booking of await confirmedFrom(shop, shop.now + 2 * DAY)) {
    if (booking.clientReachable || !booking.clientPhone) continue;
    const day = await loadBarberDay(shop, booking.staffId, booking.start);
    const later = staffStarts(
      day,
      needOfBooking(booking, staffWindow(shop.now)),
    ).find((start) => start >= booking.end);
    if (!later || booking.membershipId) continue;
    const move = { action: 'reschedule', startAt: toIso(later) } as const;
    await act(shop, ownerOf(shop), booking.id, move);
    return;
  }
}

async function addLongDay({ tx, salon, owner, now }: SampleSalon) {
  const longDay = {
    salonId: salon.id,
    date: shiftDate(dateAt(now, salon.timeZone), 9),
    ranges: [{ open: '08:00', close: '20:00' }],
    version: 1,
  };
  await tx
    .insert(datedHours)
    .values([null, owner.id].map((staffId) => ({ ...longDay, staffId })));
}

/** Two walk-ins with no name after the owner's hours, the second as the first ends. */
export async function squeezeInAtClosing(shop: SampleSalon): Promise<void> {
  const { salon, owner, menu, now } = shop;
  const { working } = await loadBarberDay(shop, owner.id, now);
  let startAt = toIso(found(working.toReversed()).end);
  for (const durationMin of [20, 25]) {
    const { id, endAt } = await book(shop, ownerOf(shop), {
      salonId: salon.id,
      staffId: owner.id,
      serviceId: cycle(menu, 0).id,
      startAt,
      durationMin,
      noName: true,
      overtime: true,
    });
    if (endAt <= toIso(now))
      await act(shop, ownerOf(shop), id, { action: 'complete' });
    startAt = endAt;
  }
}
