import type { Salon, StaffMember } from '../api/records';
import { dateOfDayNumber, dayNumberOf, weekdayOf } from '../time/dates';
import { overlaps, rangeOf, type Range } from '../time/ranges';
import { dayNumberAt, instantAt, rangeOfDates } from '../time/zone';
import { workingMinutesOn } from './hours';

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

export interface ScheduleSource {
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
  private readonly appointmentsByDay = new Map<number, Hold[]>();
  private readonly blocks: Hold[] = [];
  private readonly shiftsByWeekday: Range[][][] = [];

  constructor(private readonly source: ScheduleSource) {
    this.timeZone = source.salon.timeZone;
    for (const hold of source.holds) this.add(hold);
  }

  /** Holds more time, as when one proposal must keep clear of the last. */
  add(hold: Hold): void {
    if (hold.kind === 'block') {
      this.blocks.push(hold);
      this.days.clear();
      return;
    }
    // A change of the salon's zone can leave a booking across midnight.
    const last = dayNumberAt(hold.end - 1, this.timeZone);
    for (let day = dayNumberAt(hold.start, this.timeZone); day <= last; day++) {
      const holds = this.appointmentsByDay.get(day);
      if (holds) holds.push(hold);
      else this.appointmentsByDay.set(day, [hold]);
      this.days.delete(day);
    }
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

  private day(dayNumber: number): BarberDay[] {
    const day = this.days.get(dayNumber) ?? this.buildDay(dayNumber);
    this.days.set(dayNumber, day);
    return day;
  }

  private buildDay(dayNumber: number): BarberDay[] {
    const date = dateOfDayNumber(dayNumber);
    const wholeDay = rangeOfDates(date, date, this.timeZone);
    const holds = [
      ...this.blocks.filter((block) => overlaps(block, wholeDay)),
      ...(this.appointmentsByDay.get(dayNumber) ?? []),
    ];
    const shifts = this.shiftsOn(weekdayOf(date));
    return this.source.staff.map((barber, index) => ({
      barber,
      working: (shifts[index] ?? []).map(({ start, end }) => ({
        start: instantAt(date, start, this.timeZone),
        end: instantAt(date, end, this.timeZone),
      })),
      holds: holds.filter(
        ({ staffId }) => staffId === null || staffId === barber.id,
      ),
    }));
  }

  /** Each barber's working minutes, which are the same every week. */
  private shiftsOn(weekday: number): Range[][] {
    const { salon, staff } = this.source;
    return (this.shiftsByWeekday[weekday] ??= staff.map(({ workingHours }) =>
      workingMinutesOn(salon.openingHours, workingHours, weekday),
    ));
  }
}
