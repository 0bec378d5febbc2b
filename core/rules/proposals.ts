/** New places for bookings that a block, new hours or a leaver has stranded. */
import { HOUR, MINUTE, dateOfDayNumber } from '../time/dates';
import { overlaps, rangeOf } from '../time/ranges';
import { dateAt, dayNumberAt } from '../time/zone';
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
import { leastBusy, nearestPlaces, type Place } from './slot-search';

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
  const dayOf = (instant: number) => dayNumberAt(instant, schedule.timeZone);
  const [first, last] = [dayOf(earliest), dayOf(window.latest)];
  const wantedDay = dayOf(wanted.start);
  const nearestOn = (...distances: number[]) => {
    const days = distances.flatMap((by) => [wantedDay - by, wantedDay + by]);
    const dates = [...new Set(days)]
      .filter((day) => first <= day && day <= last)
      .map(dateOfDayNumber);
    return nearestPlaces(schedule, need, wanted, dates).find(isClientFree);
  };
  for (let by = 0; wantedDay - by >= first || wantedDay + by <= last; by++) {
    // The morning of a date further off can be nearer than this date's evening.
    if (nearestOn(by)) return nearestOn(by, by + 1);
  }
  return undefined;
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
