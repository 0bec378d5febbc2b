/** What a long press on the grid has picked up, and where it would land. */
import { isOpen, type Block, type CalendarAppointment } from '@barbershop/core';
import type { Column, Timed } from '../data/columns';
import {
  STEP_MIN,
  columnIndexAt,
  minuteAtY,
  quarterOf,
  type Geometry,
  type Point,
} from './geometry';

export interface Cell {
  columnIndex: number;
  minute: number;
}

export type Grip =
  | { kind: 'free' }
  | { kind: 'block'; block: Block }
  | {
      kind: 'booking';
      booking: Timed<CalendarAppointment>;
      columnIndex: number;
      /** Minutes from the booking's start to the finger. */
      grabbedAt: number;
    };

export function itemsAt(point: Point, columns: Column[], geometry: Geometry) {
  const columnIndex = columnIndexAt(point.x, geometry);
  const minute = minuteAtY(point.y, geometry);
  const isUnder = ({ start, end }: Timed<unknown>) =>
    start <= minute && minute < end;
  const column = columns[columnIndex];
  return {
    columnIndex,
    minute,
    bookings: column?.bookings.filter(isUnder) ?? [],
    block: column?.blocks.find(isUnder),
  };
}

/** A no-show or a finished visit holds no time, so a press on one is a press on a free slot. */
export function gripAt(
  point: Point,
  columns: Column[],
  geometry: Geometry,
): Grip {
  const { columnIndex, minute, bookings, block } = itemsAt(
    point,
    columns,
    geometry,
  );
  const booking = bookings.find(({ record }) => isOpen(record));
  if (booking)
    return {
      kind: 'booking',
      booking,
      columnIndex,
      grabbedAt: minute - booking.start,
    };
  return block ? { kind: 'block', block: block.record } : { kind: 'free' };
}

/** A new booking starts in the row under the finger; a carried one snaps to the nearest row. */
export function cellAt(point: Point, grip: Grip, geometry: Geometry): Cell {
  const minute = minuteAtY(point.y, geometry);
  return {
    columnIndex: columnIndexAt(point.x, geometry),
    minute: quarterOf(
      grip.kind === 'booking' ? minute - grip.grabbedAt + STEP_MIN / 2 : minute,
    ),
  };
}

export const isSameCell = (a: Cell, b: Cell) =>
  a.columnIndex === b.columnIndex && a.minute === b.minute;
