/** Cuts the calendar into columns: one barber on one day, in minutes on the salon's clock. */
import {
  MINUTE,
  MINUTES_PER_DAY,
  WEEKDAYS,
  hoursOn,
  minuteAt,
  minutesOn,
  rangeOf,
  rangeOfDates,
  subtractRanges,
  toIso,
  workingMinutesOn,
  type Block,
  type Calendar,
  type CalendarAppointment,
  type Range,
  type Salon,
  type StaffMember,
} from '@barbershop/core';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { takesBookings } from './use-team';

export interface Timed<Record> extends Range {
  record: Record;
}

export interface Column {
  key: string;
  date: string;
  barber: StaffMember;
  salonIsOpen: boolean;
  working: Range[];
  /** In time order, without the cancelled ones. */
  bookings: Timed<CalendarAppointment>[];
  cancelled: Timed<CalendarAppointment>[];
  blocks: Timed<Block>[];
}

function minutesWithin(day: Range, { start, end }: Range, zone: string): Range {
  const first = start <= day.start ? 0 : minuteAt(start, zone);
  const last = end >= day.end ? MINUTES_PER_DAY : minuteAt(end, zone);
  // In the hour that a clock change repeats, the end can read earlier than the start.
  return {
    start: first,
    end: last > first ? last : first + (end - start) / MINUTE,
  };
}

const lastCut = new WeakMap<StaffMember, Map<string, Column>>();

/** A column in which nothing has changed stays the same object, and is not drawn again. */
function unlessUnchanged(column: Column): Column {
  const byDate = lastCut.get(column.barber) ?? new Map<string, Column>();
  const before = byDate.get(column.date);
  if (before && copyWithStructuralSharing(before, column) === before)
    return before;
  lastCut.set(column.barber, byDate.set(column.date, column));
  return column;
}

export function columnsOn(
  date: string,
  barbers: StaffMember[],
  calendar: Calendar,
  salon: Salon,
): Column[] {
  const day = rangeOfDates(date, date, salon.timeZone);
  // Instants sort as text, which spares parsing a whole week's for each day.
  const [from, until] = [toIso(day.start), toIso(day.end)];
  const within = <Record extends { startAt: string; endAt: string }>(
    records: Record[],
  ) =>
    records
      .filter(({ startAt, endAt }) => startAt < until && endAt > from)
      .map((record) => ({
        ...minutesWithin(day, rangeOf(record), salon.timeZone),
        record,
      }))
      .sort((a, b) => a.start - b.start);
  const bookings = within(calendar.appointments);
  const blocks = within(calendar.blocks);

  return barbers.map((barber) => {
    const own = bookings.filter(({ record }) => record.staffId === barber.id);
    return unlessUnchanged({
      key: `${date}/${barber.id}`,
      date,
      barber,
      salonIsOpen: hoursOn(salon, null, date, calendar.datedHours).length > 0,
      working: barber.active
        ? workingMinutesOn(salon, barber, date, calendar.datedHours)
        : [],
      bookings: own.filter(({ record }) => record.status !== 'cancelled'),
      cancelled: own.filter(({ record }) => record.status === 'cancelled'),
      blocks: blocks.filter(
        ({ record }) => record.staffId === null || record.staffId === barber.id,
      ),
    });
  });
}

/** The minutes that a barber has on offer: their hours, less their blocks. */
export const offeredIn = ({ working, blocks }: Column) =>
  subtractRanges(working, blocks);

export const requestsIn = ({ bookings }: Column) =>
  bookings.filter(({ record }) => record.status === 'pending');

/** Those with hours that week, if only for one date, and anyone who still has bookings in it. */
export function barbersIn({
  staff,
  appointments,
  datedHours,
}: Calendar): StaffMember[] {
  const booked = new Set(
    appointments
      .filter(({ status }) => status !== 'cancelled')
      .map(({ staffId }) => staffId),
  );
  const hasHours = ({ id, workingHours }: StaffMember) =>
    workingHours.length > 0 || datedHours.some(({ staffId }) => staffId === id);
  return staff.filter(
    (member) =>
      (takesBookings(member) && hasHours(member)) || booked.has(member.id),
  );
}

const USUAL_DAY = { start: 9 * 60, end: 18 * 60 };

/** The salon's usual hours, which keep days alike, widened for whatever lies outside them. */
export function hoursShown(salon: Salon, columns: Column[]): Range {
  const ranges = [
    ...WEEKDAYS.flatMap((weekday) => minutesOn(salon.openingHours, weekday)),
    ...columns.flatMap(({ working, bookings }) => [...working, ...bookings]),
  ];
  if (ranges.length === 0) ranges.push(USUAL_DAY);
  return {
    start: Math.floor(Math.min(...ranges.map(({ start }) => start)) / 60),
    end: Math.ceil(Math.max(...ranges.map(({ end }) => end)) / 60),
  };
}
