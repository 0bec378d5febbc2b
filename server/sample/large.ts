/** Years of a busy salon. */
import {
  LIMITS,
  WEEKDAYS,
  dateAt,
  datesBetween,
  shiftDate,
} from '@barbershop/core';
import type { Db } from '../context';
import { bendDiary } from './bends';
import { bookInBulk } from './bulk';
import { hours } from './content';
import { blockLunches, diaryOf } from './diary';
import { sellMemberships } from './memberships';
import { Random } from './random';
import { setUpSampleSalon } from './set-up-salon';

const BARBERS =
  'Adam Bartek Celina Darek Emil Franek Gosia Henryk Iga Janek Kuba Leon'.split(
    ' ',
  );

interface SampleSize {
  /** The last of them is 60 days ahead, so more of them make a longer history. */
  appointments: number;
  /** At most 12. */
  barbers: number;
  /** At most 13 for each barber. */
  perDay: number;
  clients: number;
  /** Makes an ordinary salon with this number, in place of the sample. */
  branch?: number;
}

export const LARGE: SampleSize = {
  appointments: 100_000,
  barbers: 12,
  perDay: 150,
  clients: 5000,
};

export async function loadLargeSample(tx: Db, now: number, size = LARGE) {
  const { branch, perDay } = size;
  const random = new Random(2027 + (branch ?? 0));
  const days = Math.ceil(size.appointments / perDay);
  const shop = await setUpSampleSalon(tx, now, {
    name: branch === undefined ? 'Large Sample Barbershop' : `Branch ${branch}`,
    branch,
    openingHours: hours(WEEKDAYS, '08:00', '20:00'),
    team: BARBERS.slice(0, size.barbers).map((name, index) => ({
      name,
      workingHours:
        index % 2 === 0
          ? hours(WEEKDAYS, '08:00', '18:00')
          : hours(WEEKDAYS, '10:00', '20:00'),
    })),
    clients: size.clients,
    accountEvery: 10,
    ageDays: days + 60,
  });
  const members = shop.clients.filter((_, index) => index % 25 === 0);
  const sold = await sellMemberships(shop, members);

  // One day short of the window's end, which falls in the middle of a day.
  const today = dateAt(now, shop.salon.timeZone);
  const last = shiftDate(today, LIMITS.bookingWindowDays - 1);
  const dates = datesBetween(shiftDate(last, 1 - days), last);
  const fill = diaryOf(shop, await blockLunches(shop, dates), random);
  const entries = dates.flatMap((date) => fill(date, () => perDay));
  await bookInBulk(shop, entries.slice(-size.appointments), sold, random);
  if (branch === undefined) await bendDiary(shop);
}
