/** A season of a four-chair salon. The days around today are played through the real services. */
import {
  DAY,
  HOUR,
  MINUTE,
  dateAt,
  datesBetween,
  daysBetween,
  shiftDate,
  toIso,
  type AppointmentChange,
} from '@barbershop/core';
import { eq, inArray, sql } from 'drizzle-orm';
import { compact, partition } from 'es-toolkit/array';
import type { Db } from '../context';
import { deliveries, notifications } from '../models';
import type { Actor } from '../services/access';
import { act } from '../services/appointments/act';
import { book } from '../services/appointments/create';
import { findMembership } from '../services/appointments/look-ups';
import type { SalonChange } from '../services/salon-change';
import { bendDiary, squeezeInAtClosing } from './bends';
import { bookInBulk } from './bulk';
import { CANCEL_REASONS } from './content';
import {
  blockLunches,
  bookedAt,
  diaryOf,
  drawOutcome,
  paysFor,
  type Entry,
} from './diary';
import { sellMemberships } from './memberships';
import { Random, cycle } from './random';
import { setUpSampleSalon, type SampleSalon } from './set-up-salon';
import { SMALL_SALON } from './small-salon';

/** With this many clients, a regular comes about every four weeks. */
const HISTORY_DAYS = 140;

/** Days from now. Playing is slow, so bookings outside these are written in bulk. */
const PLAYED = { from: -3, to: 14 };

/** When the demo's client has had a haircut, and will have one, in days from now. */
const DEMO_BOOKING_DAYS = [-97, -68, -40, -13, -5, 2];

/** The share of a packed day that is booked, by days from today. */
const fullness = (days: number) =>
  days < -1 ? 0.45 : Math.max(0.15, 0.75 - 0.04 * Math.abs(days));

/** Which of the coming entries wait as requests: more of them soon than late. */
const REQUEST_RANKS = [0, 3, 7, 13, 24, 45];

interface Moment {
  at: number;
  play(change: SalonChange): Promise<unknown>;
}

export async function loadSmallSample(tx: Db, now: number): Promise<void> {
  const random = new Random(2027);
  const shop = await setUpSampleSalon(tx, now, SMALL_SALON);
  const members = shop.clients.filter((_, index) => index % 16 === 0);
  const sold = await sellMemberships(shop, members);
  const entries = await planEntries(shop, random);
  const fates = castFates(shop, entries);
  const [played, rest] = partition(entries, (entry) => {
    const days = (entry.start - now) / DAY;
    return fates.has(entry) || (days > PLAYED.from && days < PLAYED.to);
  });
  await bookInBulk(shop, rest, sold, random);
  // Or the queries that follow would be planned for empty tables.
  await tx.execute(sql`analyze`);
  const moments = played.flatMap((entry) =>
    momentsOf(shop, entry, random, {
      fate: fates.get(entry),
      membershipId: sold.get(entry.client.id)?.id,
    }),
  );
  for (const { at, play } of moments.sort((a, b) => a.at - b.at)) {
    await play({ tx, salon: shop.salon, now: at });
  }
  await bendDiary(shop);
  await squeezeInAtClosing(shop);
  await markDelivered(shop);
}

async function planEntries(shop: SampleSalon, random: Random) {
  const today = dateAt(shop.now, shop.salon.timeZone);
  const dates = datesBetween(
    shiftDate(today, -HISTORY_DAYS),
    shiftDate(today, 21),
  );
  const fill = diaryOf(shop, await blockLunches(shop, dates), random);
  return dates.flatMap((date) =>
    fill(date, (packed) => packed * fullness(daysBetween(today, date))),
  );
}

type Fate = 'request' | 'kept';

/** Picks the waiting requests, and hands some haircuts to the demo's client. */
function castFates(
  { now, salon, clients, menu }: SampleSalon,
  entries: Entry[],
) {
  const fates = new Map<Entry, Fate>();
  const cast = (
    entry: Entry | undefined,
    fate: Fate,
    client: Entry['client'],
  ) => {
    if (!entry || fates.has(entry)) return;
    entry.client = client;
    fates.set(entry, fate);
  };
  for (const days of DEMO_BOOKING_DAYS) {
    const haircut = entries.find(
      ({ start, service }) => start > now + days * DAY && service === menu[0],
    );
    cast(haircut, 'kept', cycle(clients, 0));
  }
  const coming = entries.filter(({ start }) => start > now + HOUR / 2);
  // After hours this one is overdue, so that today always has a request.
  const lastToday = entries.findLast(
    ({ start }) =>
      dateAt(start, salon.timeZone) === dateAt(now, salon.timeZone),
  );
  const withAccounts = clients.slice(1).filter(({ userId }) => userId);
  for (const entry of compact([
    lastToday,
    ...REQUEST_RANKS.map((rank) => coming[rank]),
  ])) {
    const nearby = entries.filter(
      ({ start }) => Math.abs(start - entry.start) < 7 * DAY,
    );
    const isDue = (client: Entry['client']) =>
      nearby.every((other) => other.client !== client);
    cast(entry, 'request', withAccounts.find(isDue) ?? entry.client);
  }
  return fates;
}

function momentsOf(
  shop: SampleSalon,
  entry: Entry,
  random: Random,
  { fate, membershipId }: { fate?: Fate; membershipId?: string },
): Moment[] {
  const { start, end, client, service, staffId } = entry;
  const { id: salonId } = shop.salon;
  const role = staffId === shop.owner.id ? 'owner' : 'barber';
  const barber: Actor = { salonId, role, staffId };
  const booker: Actor = client.userId
    ? { salonId, role: 'client', clientProfileId: client.id }
    : barber;
  const createdAt = bookedAt(entry, shop.now, random);
  const soonAfter = (minutes: number) =>
    Math.min(createdAt + minutes * MINUTE, shop.now);

  let id = '';
  const creation: Moment = {
    at: createdAt,
    async play(change) {
      const membership = await findMembership(change, membershipId);
      const isCovered = membership && paysFor(membership, entry, change.now);
      ({ id } = await book(change, booker, {
        salonId,
        staffId,
        serviceId: service.id,
        startAt: toIso(start),
        clientProfileId: client.id,
        ...(booker === barber && {
          extraServiceIds: entry.extras.map(({ id }) => id),
          note: entry.note,
        }),
        membershipId: isCovered ? membership.id : null,
      }));
    },
  };
  const action = (at: number, actor: Actor, request: AppointmentChange) => ({
    at,
    play: (change: SalonChange) => act(change, actor, id, request),
  });
  if (fate === 'request') return [creation];

  const moments = [creation];
  if (client.userId) {
    moments.push(action(soonAfter(20), barber, { action: 'confirm' }));
  }
  const drawn = drawOutcome(entry, shop.now, random);
  const outcome = fate === 'kept' ? end < shop.now && 'complete' : drawn;
  if (outcome === 'cancel') {
    const reason = client.userId ? undefined : random.pick(CANCEL_REASONS);
    moments.push(action(soonAfter(90), booker, { action: outcome, reason }));
  } else if (outcome) {
    moments.push(action(end + 5 * MINUTE, barber, { action: outcome }));
  }
  return moments;
}

/** The notifications stay in people's lists, but none waits to be sent. */
async function markDelivered({ tx, salon }: SampleSalon) {
  const ofSalon = eq(notifications.salonId, salon.id);
  const ids = tx
    .select({ id: notifications.id })
    .from(notifications)
    .where(ofSalon);
  await tx.delete(deliveries).where(inArray(deliveries.notificationId, ids));
  await tx
    .update(notifications)
    .set({ sentAt: sql`${notifications.sendAt}` })
    .where(ofSalon);
}
