/** New places for bookings that a block, new hours or a leaver has stranded. */
import { HOUR, MINUTE, daysBetween } from '../time/dates';
import { dateAt } from '../time/zone';
import { LIMITS } from './limits';
import type { Schedule } from './schedule';
import {
  checkAnyBarber,
  needOfBooking,
  windowUntil,
  type BookingWindow,
  type SlotNeed,
} from './slot-check';
import {
  datesInWindow,
  leastBusy,
  nearestPlaces,
  type Place,
} from './slot-search';

interface StrandedBooking {
  id: string;
  staffId: string;
  serviceId: string;
  startAt: string;
  endAt: string;
  membershipExpiresAt: string | null;
}

type Search = (
  schedule: Schedule,
  need: SlotNeed,
  wanted: Place,
) => Place | undefined;

const colleagueAtSameTime: Search = (schedule, need, { start }) => {
  const days = schedule.on(dateAt(start, schedule.timeZone));
  const load = new Map(
    days.map((day) => [day.barber.id, day.busyTimes.length]),
  );
  const staffId = leastBusy(checkAnyBarber(days, need, start).free, load);
  return staffId === undefined ? undefined : { start, staffId };
};

const nearestFreeTime: Search = (schedule, { window, ...rest }, wanted) => {
  // A client needs notice of a new time, above all of an earlier one.
  const earliest = window.earliest + LIMITS.clientLeadHours * HOUR;
  const need = { ...rest, window: { ...window, earliest } };
  const wantedDate = dateAt(wanted.start, schedule.timeZone);
  const daysAway = (date: string) => Math.abs(daysBetween(wantedDate, date));
  const dates = datesInWindow(need.window, schedule.timeZone);
  const nearestOpen = dates
    .sort((a, b) => daysAway(a) - daysAway(b))
    .find((date) => nearestPlaces(schedule, need, wanted, [date]).length > 0);
  if (!nearestOpen) return undefined;
  // The morning of a date further off can be nearer than this date's evening.
  const rivals = dates.filter(
    (date) => Math.abs(daysAway(date) - daysAway(nearestOpen)) <= 1,
  );
  return nearestPlaces(schedule, need, wanted, rivals)[0];
};

/**
 * A place for each booking that has one, by id. Every booking that can keep its
 * time gets its colleague before any other is moved in time. Each place is added
 * to `schedule`, and the old ones stay held, so any of the proposals can be
 * applied, in any order.
 */
export function proposePlaces(
  schedule: Schedule,
  bookings: readonly StrandedBooking[],
  window: BookingWindow,
): Map<string, Place> {
  const proposals = new Map<string, Place>();
  for (const search of [colleagueAtSameTime, nearestFreeTime]) {
    for (const booking of bookings) {
      const { id, staffId, startAt, membershipExpiresAt } = booking;
      if (proposals.has(id)) continue;
      const need = needOfBooking(
        booking,
        windowUntil(window, membershipExpiresAt),
      );
      const place = search(schedule, need, {
        start: Date.parse(startAt),
        staffId,
      });
      if (!place) continue;
      proposals.set(id, place);
      const end = place.start + need.durationMin * MINUTE;
      schedule.add({ ...place, end, id, kind: 'appointment' });
    }
  }
  return proposals;
}
