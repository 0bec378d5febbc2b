/** Decides who comes when, by the real slot check. Nothing here writes a booking. */
import { randomUUID } from 'node:crypto';
import {
  ANY_TIME,
  DAY,
  HOUR,
  MINUTE,
  SLOT_STEP,
  Schedule,
  ceilToStep,
  checkSlot,
  covers,
  busyTimeOf,
  toIso,
  type BarberDay,
  type Membership,
  type Range,
} from '@barbershop/core';
import { found } from '../errors';
import { blocks } from '../models';
import type { MembershipRow } from '../models/queries/memberships';
import { BOOKING_NOTES, MENU } from './content';
import { insertMany } from '../models/queries/insert-many';
import { cycle, type Random } from './random';
import type { SampleClient, SampleSalon } from './set-up-salon';

export interface Entry extends Range {
  staffId: string;
  service: SampleSalon['menu'][number];
  extras: SampleSalon['menu'];
  client: SampleClient;
  note?: string;
}

/** Each service as often as its share. */
const DEMAND = MENU.flatMap(({ share }, index) =>
  new Array<number>(share).fill(index),
);

export const usualService = (shop: SampleSalon, clientIndex: number) =>
  cycle(shop.menu, cycle(DEMAND, clientIndex));

/** Blocks half an hour in every long shift, and gives the schedule with them. */
export async function blockLunches(shop: SampleSalon, dates: string[]) {
  const { tx, salon, staff } = shop;
  const empty = new Schedule({ salon, staff, busyTimes: [] });
  const lunches = dates.flatMap((date) =>
    empty.on(date).flatMap(({ barber, working }, index) =>
      working
        .filter(({ start, end }) => end - start >= 7 * HOUR)
        .map(({ start }) => start + 3.5 * HOUR + (index % 3) * 30 * MINUTE)
        .map((start) => ({
          id: randomUUID(),
          salonId: salon.id,
          staffId: barber.id,
          startAt: toIso(start),
          endAt: toIso(start + 30 * MINUTE),
          note: 'Lunch',
          salonRevision: 0,
        })),
    ),
  );
  await insertMany(tx, blocks, lunches);
  const busyTimes = lunches.map((lunch) => busyTimeOf(lunch, 'block'));
  return new Schedule({ salon, staff, busyTimes });
}

/**
 * Gives the function that fills one day: it packs every chair, and keeps as many
 * of the entries as `keep` says. Clients take turns, the first left out.
 */
export function diaryOf(shop: SampleSalon, schedule: Schedule, random: Random) {
  const turns = shop.menu.map((service) => ({
    service,
    next: 0,
    regulars: random.shuffle(
      shop.clients.filter(
        (_, index) => index > 0 && usualService(shop, index) === service,
      ),
    ),
  }));

  function pack(day: BarberDay) {
    const packed = [];
    for (const shift of day.working) {
      for (let start = shift.start; start < shift.end;) {
        const turn = cycle(turns, random.pick(DEMAND));
        const { id: serviceId, durationMin } = turn.service;
        const need = { serviceId, durationMin, window: ANY_TIME };
        const end = start + durationMin * MINUTE;
        const fits = !checkSlot(day, need, start);
        if (fits) packed.push({ start, end, staffId: day.barber.id, turn });
        start = fits ? ceilToStep(end) : start + SLOT_STEP;
      }
    }
    return packed;
  }

  return (date: string, keep: (packed: number) => number): Entry[] => {
    const packed = random.shuffle(schedule.on(date).flatMap(pack));
    return packed
      .slice(0, keep(packed.length))
      .sort((a, b) => a.start - b.start)
      .map(({ turn, ...entry }, index) =>
        withDeskDetails(shop, index, {
          ...entry,
          service: turn.service,
          extras: [],
          client: cycle(turn.regulars, turn.next++),
        }),
      );
  };
}

/** Staff book the clients with no account, and only they can add a note or an extra. */
function withDeskDetails(
  { menu }: SampleSalon,
  index: number,
  entry: Entry,
): Entry {
  if (entry.client.userId) return entry;
  if (index % 10 === 3) return { ...entry, note: cycle(BOOKING_NOTES, index) };
  if (entry.service.name !== 'Cut and beard' || index % 3 === 0) return entry;
  const named = (wanted: string) => menu.filter(({ name }) => name === wanted);
  return {
    ...entry,
    service: found(named('Haircut')),
    extras: named('Beard trim'),
  };
}

/**
 * When an entry was booked: at least two hours ahead, and before now. One in the
 * coming day was booked inside the reminder window, so no reminder is overdue.
 */
export function bookedAt({ start }: Entry, now: number, random: Random) {
  const latest = Math.min(start - 2 * HOUR, now - MINUTE);
  const isInWindow = start > now && start - DAY <= now;
  const earliest = isInWindow ? start - DAY : latest - 8 * DAY;
  return random.between(earliest, Math.max(earliest, latest));
}

/** Whether a membership had been sold by the time of booking, and covers the entry. */
export const paysFor = (
  membership: Membership | MembershipRow,
  { service, start }: Entry,
  bookedAt: number,
) =>
  membership.createdAt < toIso(bookedAt) &&
  covers(membership, { serviceId: service.id, start }, bookedAt);

/** Staff are about an hour behind with marking visits. */
const isSettled = ({ end }: Entry, now: number) => end + HOUR <= now;

export function drawOutcome(entry: Entry, now: number, random: Random) {
  if (random.chance(0.04)) return 'cancel';
  if (!isSettled(entry, now)) return undefined;
  return random.chance(0.05) ? 'no-show' : 'complete';
}
