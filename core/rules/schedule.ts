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

/** Time held by a pending or confirmed appointment, or by a block. */
export interface Hold extends Range {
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
  holds: Hold[];
}

interface ScheduleSource {
  salon: Pick<Salon, 'timeZone' | 'openingHours'>;
  /** In the order in which they joined the team. */
  staff: readonly Barber[];
  holds: readonly Hold[];
}

export const holdOf = (
  record: {
    id: string;
    staffId: string | null;
    startAt: string;
    endAt: string;
  },
  kind: Hold['kind'],
): Hold => ({
  id: record.id,
  staffId: record.staffId,
  kind,
  ...rangeOf(record),
});

/** A salon's hours and held time, cut into barber days as they are asked for. */
export class Schedule {
  readonly timeZone: string;
  private readonly days = new Map<number, BarberDay[]>();
  /** By their start. A zone look-up for each would cost more than the rest. */
  private readonly appointmentsByUtcDay = new Map<number, Hold[]>();
  private readonly blocks: Hold[] = [];
  private readonly shiftsByWeekday: Range[][][] = [];

  constructor(private readonly source: ScheduleSource) {
    this.timeZone = source.salon.timeZone;
    for (const hold of source.holds) this.file(hold);
  }

  /** Holds more time, as when one proposal must keep clear of the last. */
  add(hold: Hold): void {
    this.file(hold);
    if (hold.kind === 'block') this.days.clear();
    for (const instant of [hold.start, hold.end - 1])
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

  private file(hold: Hold): void {
    if (hold.kind === 'block') return void this.blocks.push(hold);
    const utcDay = Math.floor(hold.start / DAY);
    const holds = this.appointmentsByUtcDay.get(utcDay);
    if (holds) holds.push(hold);
    else this.appointmentsByUtcDay.set(utcDay, [hold]);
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
      return { barber, working: (shifts[index] ?? []).map(onDay), holds: [] };
    });
    const columns = new Map(days.map((day) => [day.barber.id, day]));
    const wholeDay = onDay({ start: 0, end: MINUTES_PER_DAY });
    const lists = [this.blocks];
    // A change of the salon's zone can leave a booking across midnight.
    const first = Math.floor((wholeDay.start - LONGEST_BOOKING) / DAY);
    for (let utcDay = first; utcDay * DAY < wholeDay.end; utcDay++)
      lists.push(this.appointmentsByUtcDay.get(utcDay) ?? []);
    for (const holds of lists) {
      for (const hold of holds) {
        if (!overlaps(hold, wholeDay)) continue;
        if (hold.staffId === null) days.forEach((day) => day.holds.push(hold));
        else columns.get(hold.staffId)?.holds.push(hold);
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
