import type { Salon, StaffMember } from '../api/records';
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
import { workingMinutesOn } from './hours';
import { LIMITS } from './limits';

const LONGEST_BOOKING = LIMITS.longestServiceMin * MINUTE;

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
  working: Range[];
  busyTimes: BusyTime[];
}

interface ScheduleSource {
  salon: Pick<Salon, 'timeZone' | 'openingHours'>;
  /** In the order in which they joined the team. */
  staff: readonly Barber[];
  busyTimes: readonly BusyTime[];
}

export const busyTimeOf = (
  record: {
    id: string;
    staffId: string | null;
    startAt: string;
    endAt: string;
  },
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
    const shifts = this.shiftsOn(weekdayOf(dateOfDayNumber(dayNumber)));
    const days = this.source.staff.map((barber, index): BarberDay => {
      return {
        barber,
        working: (shifts[index] ?? []).map(onDay),
        busyTimes: [],
      };
    });
    const columns = new Map(days.map((day) => [day.barber.id, day]));
    const wholeDay = onDay({ start: 0, end: MINUTES_PER_DAY });
    const lists = [this.blocks];
    // A change of the salon's zone can leave a booking across midnight.
    const first = Math.floor((wholeDay.start - LONGEST_BOOKING) / DAY);
    for (let utcDay = first; utcDay * DAY < wholeDay.end; utcDay++)
      lists.push(this.appointmentsByUtcDay.get(utcDay) ?? []);
    for (const busyTimes of lists) {
      for (const busy of busyTimes) {
        if (!overlaps(busy, wholeDay)) continue;
        if (busy.staffId === null)
          days.forEach((day) => day.busyTimes.push(busy));
        else columns.get(busy.staffId)?.busyTimes.push(busy);
      }
    }
    return days;
  }

  /** Each barber's working minutes, which are the same every week. */
  private shiftsOn(weekday: number): Range[][] {
    const { salon, staff } = this.source;
    return (this.shiftsByWeekday[weekday] ??= staff.map(({ workingHours }) =>
      workingMinutesOn(salon.openingHours, workingHours, weekday),
    ));
  }
}
