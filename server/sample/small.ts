/** A few weeks of a four-chair salon, played through the real services in time order. */
import {
  DAY,
  HOUR,
  MINUTE,
  covers,
  dateAt,
  datesBetween,
  daysBetween,
  shiftDate,
  toIso,
  type AppointmentChange,
} from '@barbershop/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../context';
import { deliveries, notifications } from '../models';
import type { Place } from '../services/access';
import { act } from '../services/appointments/act';
import { book } from '../services/appointments/create';
import { findMembership } from '../services/appointments/look-ups';
import type { SalonChange } from '../services/salon-change';
import { CANCEL_REASONS } from './content';
import {
  blockLunches,
  bookedAt,
  diaryOf,
  drawOutcome,
  type Entry,
} from './diary';
import { foundSalon, type SampleSalon } from './found-salon';
import { sellMemberships } from './memberships';
import { Random, cycle } from './random';
import { SMALL_SALON } from './small-salon';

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
  const shop = await foundSalon(tx, now, SMALL_SALON);
  const members = shop.clients.filter((_, index) => index % 8 === 0);
  const sold = await sellMemberships(shop, members);
  const entries = await planEntries(shop, random);
  const fates = castFates(shop, entries);
  const moments = entries.flatMap((entry) =>
    momentsOf(shop, entry, random, {
      fate: fates.get(entry),
      membershipId: sold.get(entry.client.id)?.id,
    }),
  );
  for (const { at, play } of moments.sort((a, b) => a.at - b.at)) {
    await play({ tx, salon: shop.salon, now: at });
  }
  await markDelivered(shop);
}

async function planEntries(shop: SampleSalon, random: Random) {
  const today = dateAt(shop.now, shop.salon.timeZone);
  const dates = datesBetween(shiftDate(today, -14), shiftDate(today, 21));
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
  for (const days of [-13, -5, 2]) {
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
  const withAccounts = clients.filter(({ userId }) => userId);
  [lastToday, ...REQUEST_RANKS.map((rank) => coming[rank])].forEach(
    (entry, index) =>
      cast(entry, 'request', cycle(withAccounts, 4 + index * 6)),
  );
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
  const barber: Place = { salonId, role, staffId };
  const booker: Place = client.userId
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
      const visit = { serviceId: service.id, start };
      const isCovered = membership && covers(membership, visit, change.now);
      ({ id } = await book(change, booker, {
        salonId,
        staffId,
        serviceId: service.id,
        startAt: toIso(start),
        clientProfileId: client.id,
        membershipId: isCovered ? membership.id : null,
      }));
    },
  };
  const action = (at: number, place: Place, request: AppointmentChange) => ({
    at,
    play: (change: SalonChange) => act(change, place, id, request),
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
