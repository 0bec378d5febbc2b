import type { AppointmentStatus, Salon, StaffMember } from '../api/records';
import {
  DAY,
  MINUTE,
  MINUTES_PER_DAY,
  dateOfDayNumber,
  dayNumberOf,
  weekdayOf,
} from '../time/dates';
import { overlaps, rangeOf, type Range } from '../time/ranges';
import { dayNumberAt, instantOnDay } from '../time/zone';
import { isOpen } from './appointment';
import { workingMinutesOn, type HoursOfDate } from './hours';
import { LIMITS } from './limits';

/** How far to look back for a booking that is still running. */
export const LONGEST_BOOKING = LIMITS.longestBookingMin * MINUTE;

export type Barber = Pick<
  StaffMember,
  'id' | 'active' | 'serviceIds' | 'workingHours'
>;

/** Time taken by a pending or confirmed appointment, or by a block. */
export interface BusyTime extends Range {
  id: string;
  /** Null for a block on the whole salon. */
  staffId: string | null;
  kind: 'appointment' | 'block';
  /** The salon's revision when a block got its time. Only undo asks. */
  revision?: number;
}

/** All that a slot check needs to know about one barber on one salon day. */
export interface BarberDay {
  barber: Barber;
  /** From midnight to midnight, which is as far as overtime goes. */
  whole: Range;
  working: Range[];
  busyTimes: BusyTime[];
  /** Completed and no-show bookings. They take no time, but staff can start as one ends. */
  finished: BusyTime[];
}

export interface ScheduleSource {
  salon: Pick<Salon, 'timeZone' | 'openingHours'>;
  /** In the order in which they joined the team. */
  staff: readonly Barber[];
  busyTimes: readonly BusyTime[];
  datedHours?: readonly HoursOfDate[];
  finished?: readonly BusyTime[];
}

interface TimedRecord {
  id: string;
  staffId: string | null;
  startAt: string;
  endAt: string;
}

export const busyTimeOf = (
  record: TimedRecord,
  kind: BusyTime['kind'],
): BusyTime => ({
  id: record.id,
  staffId: record.staffId,
  kind,
  ...rangeOf(record),
});

/** A salon's hours and busy time, cut into barber days as they are asked for. */
export class Schedule {
  readonly timeZone: string;
  private readonly days = new Map<number, BarberDay[]>();
  /** By their start. A zone look-up for each would cost more than the rest. */
  private readonly appointmentsByUtcDay = new Map<number, BusyTime[]>();
  private readonly blocks: BusyTime[] = [];
  private readonly shiftsByWeekday: Range[][][] = [];

  constructor(private readonly source: ScheduleSource) {
    this.timeZone = source.salon.timeZone;
    for (const busy of source.busyTimes) this.file(busy);
  }

  /** Takes more time, as when one proposal must keep clear of the last. */
  add(busy: BusyTime): void {
    this.file(busy);
    if (busy.kind === 'block') this.days.clear();
    for (const instant of [busy.start, busy.end - 1])
      this.days.delete(dayNumberAt(instant, this.timeZone));
  }

  /** One entry for each barber, in team order. */
  on(date: string): BarberDay[] {
    return this.day(dayNumberOf(date));
  }

  barberDayAt(staffId: string, instant: number): BarberDay | undefined {
    return this.day(dayNumberAt(instant, this.timeZone)).find(
      ({ barber }) => barber.id === staffId,
    );
  }

  private file(busy: BusyTime): void {
    if (busy.kind === 'block') return void this.blocks.push(busy);
    const utcDay = Math.floor(busy.start / DAY);
    const busyTimes = this.appointmentsByUtcDay.get(utcDay);
    if (busyTimes) busyTimes.push(busy);
    else this.appointmentsByUtcDay.set(utcDay, [busy]);
  }

  private day(dayNumber: number): BarberDay[] {
    const day = this.days.get(dayNumber) ?? this.buildDay(dayNumber);
    this.days.set(dayNumber, day);
    return day;
  }

  private buildDay(dayNumber: number): BarberDay[] {
    const onDay = ({ start, end }: Range): Range => ({
      start: instantOnDay(dayNumber, start, this.timeZone),
      end: instantOnDay(dayNumber, end, this.timeZone),
    });
    const whole = onDay({ start: 0, end: MINUTES_PER_DAY });
    const shifts = this.shiftsOn(dateOfDayNumber(dayNumber));
    const days = this.source.staff.map((barber, index): BarberDay => ({
      barber,
      whole,
      working: (shifts[index] ?? []).map(onDay),
      busyTimes: [],
      finished: [],
    }));
    const columns = new Map(days.map((day) => [day.barber.id, day]));
    for (const booking of this.source.finished ?? []) {
      if (booking.staffId && overlaps(booking, whole))
        columns.get(booking.staffId)?.finished.push(booking);
    }
    const lists = [this.blocks];
    // Older data can hold a booking across midnight.
    const earliest = whole.start - LONGEST_BOOKING;
    const first = Math.floor(earliest / DAY);
    for (let utcDay = first; utcDay * DAY < whole.end; utcDay++)
      lists.push(this.appointmentsByUtcDay.get(utcDay) ?? []);
    for (const busyTimes of lists) {
      for (const busy of busyTimes) {
        if (!overlaps(busy, whole)) continue;
        if (busy.staffId === null)
          days.forEach((day) => day.busyTimes.push(busy));
        else columns.get(busy.staffId)?.busyTimes.push(busy);
      }
    }
    return days;
  }

  /** Each barber's working minutes. Without dated hours they are the same every week. */
  private shiftsOn(date: string): Range[][] {
    const { salon, staff, datedHours = [] } = this.source;
    const dated = datedHours.filter((hours) => hours.date === date);
    const shifts = () =>
      staff.map((barber) => workingMinutesOn(salon, barber, date, dated));
    if (dated.length > 0) return shifts();
    return (this.shiftsByWeekday[weekdayOf(date)] ??= shifts());
  }
}

interface CalendarRecords extends Pick<ScheduleSource, 'staff' | 'datedHours'> {
  appointments: readonly (TimedRecord & { status: AppointmentStatus })[];
  blocks: readonly TimedRecord[];
}

/** The schedule that the server would load for the dates of a calendar. */
export function scheduleOf(
  salon: ScheduleSource['salon'],
  { staff, datedHours, appointments, blocks }: CalendarRecords,
): Schedule {
  const busyTimes = blocks.map((block) => busyTimeOf(block, 'block'));
  const finished: BusyTime[] = [];
  for (const booking of appointments) {
    if (booking.status === 'cancelled') continue;
    const list = isOpen(booking) ? busyTimes : finished;
    list.push(busyTimeOf(booking, 'appointment'));
  }
  return new Schedule({ salon, staff, datedHours, busyTimes, finished });
}
