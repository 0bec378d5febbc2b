/** New places for bookings that a block, new hours or a leaver has stranded. */
import { HOUR, MINUTE, daysBetween } from '../time/dates';
import { overlaps, rangeOf } from '../time/ranges';
import { dateAt } from '../time/zone';
import { LIMITS } from './limits';
import type { Schedule } from './schedule';
import {
  checkAnyBarber,
  needOfBooking,
  windowUntil,
  type BookingWindow,
  type ExistingBooking,
  type SlotNeed,
} from './slot-check';
import {
  datesInWindow,
  leastBusy,
  nearestPlaces,
  type Place,
} from './slot-search';

interface ClientBooking {
  id: string;
  clientProfileId: string | null;
  startAt: string;
  endAt: string;
}

interface StrandedBooking extends ClientBooking, ExistingBooking {
  staffId: string;
  membershipExpiresAt: string | null;
}

type Search = (
  schedule: Schedule,
  need: SlotNeed,
  wanted: Place,
  isClientFree: (place: Place) => boolean,
) => Place | undefined;

const colleagueAtSameTime: Search = (schedule, need, { start }) => {
  const days = schedule.on(dateAt(start, schedule.timeZone));
  const load = new Map(
    days.map((day) => [day.barber.id, day.busyTimes.length]),
  );
  const staffId = leastBusy(checkAnyBarber(days, need, start).free, load);
  return staffId === undefined ? undefined : { start, staffId };
};

const nearestFreeTime: Search = (
  schedule,
  { window, ...rest },
  wanted,
  isClientFree,
) => {
  // A client needs notice of a new time, above all of an earlier one.
  const earliest = window.earliest + LIMITS.clientLeadHours * HOUR;
  const need = { ...rest, window: { ...window, earliest } };
  const wantedDate = dateAt(wanted.start, schedule.timeZone);
  const daysAway = (date: string) => Math.abs(daysBetween(wantedDate, date));
  const dates = datesInWindow(need.window, schedule.timeZone);
  const nearestOpen = dates
    .sort((a, b) => daysAway(a) - daysAway(b))
    .find((date) =>
      nearestPlaces(schedule, need, wanted, [date]).some(isClientFree),
    );
  if (!nearestOpen) return undefined;
  // The morning of a date further off can be nearer than this date's evening.
  const rivals = dates.filter(
    (date) => Math.abs(daysAway(date) - daysAway(nearestOpen)) <= 1,
  );
  return nearestPlaces(schedule, need, wanted, rivals).find(isClientFree);
};

/**
 * A place for each booking that has one, by id. Every booking that can keep its
 * time gets its colleague before any other is moved in time. Each place is added
 * to `schedule`, and the old ones stay held, so any of the proposals can be
 * applied, in any order. A new time keeps clear of the client's other bookings:
 * `clientBookings`, and the places proposed for them.
 */
export function proposePlaces(
  schedule: Schedule,
  bookings: readonly StrandedBooking[],
  window: BookingWindow,
  clientBookings: readonly ClientBooking[],
): Map<string, Place> {
  // A flush start would depend on the proposal before it being applied.
  const onQuarters = { ...window, flushStarts: false };
  const engaged = clientBookings.map(({ id, clientProfileId, ...times }) => ({
    id,
    clientProfileId,
    ...rangeOf(times),
  }));
  const proposals = new Map<string, Place>();
  for (const search of [colleagueAtSameTime, nearestFreeTime]) {
    for (const booking of bookings) {
      const { id, clientProfileId, staffId, startAt } = booking;
      if (proposals.has(id)) continue;
      const need = needOfBooking(
        booking,
        windowUntil(onQuarters, booking.membershipExpiresAt),
      );
      const timeAt = ({ start }: Place) => ({
        start,
        end: start + need.durationMin * MINUTE,
      });
      const others = engaged.filter(
        (other) =>
          clientProfileId &&
          other.clientProfileId === clientProfileId &&
          other.id !== id,
      );
      const place = search(
        schedule,
        need,
        { start: Date.parse(startAt), staffId },
        (place) => !others.some((other) => overlaps(other, timeAt(place))),
      );
      if (!place) continue;
      proposals.set(id, place);
      engaged.push({ id, clientProfileId, ...timeAt(place) });
      schedule.add({ ...place, ...timeAt(place), id, kind: 'appointment' });
    }
  }
  return proposals;
}
