/** What a press on the grid has picked up, and where it would land. */
import {
  LIMITS,
  MINUTES_PER_DAY,
  isOpen,
  type Block,
  type CalendarAppointment,
  type Range,
} from '@barbershop/core';
import type { Column, Timed } from '../data/columns';
import {
  STEP_MIN,
  bandOf,
  clamp,
  columnIndexAt,
  minuteAtY,
  quarterOf,
  type Geometry,
  type Point,
} from './geometry';
import { pack } from './timeline-parts';

/** Minutes in one of the grid's columns. */
export interface Target extends Range {
  columnIndex: number;
}

export interface BookingGrip {
  /** By its lower edge, a drag changes its length. */
  kind: 'booking' | 'edge';
  booking: Timed<CalendarAppointment>;
  home: Target;
  pressedMinute: number;
}

export type Grip =
  { kind: 'free' } | { kind: 'block'; block: Block } | BookingGrip;

const EDGE_HEIGHT = 7;
const LENGTH_STEP_MIN = LIMITS.lengthStepMin;

export function itemsAt(point: Point, columns: Column[], geometry: Geometry) {
  const columnIndex = columnIndexAt(point.x, geometry);
  const minute = minuteAtY(point.y, geometry);
  const isUnder = ({ start, end }: Range) => start <= minute && minute < end;
  const column = columns[columnIndex];
  const x = point.x - columnIndex * geometry.columnWidth;
  const cards = pack(column?.bookings ?? [], geometry)
    .filter(({ item, box }) => isUnder(item) && box.left <= x)
    .sort((a, b) => b.box.left - a.box.left);
  return {
    columnIndex,
    minute,
    card: cards[0]?.item,
    block: column?.blocks.find(isUnder),
  };
}

/** A no-show or a finished booking leaves its time free. Only a mouse is exact enough for an edge. */
export function gripAt(
  point: Point,
  columns: Column[],
  geometry: Geometry,
  byMouse: boolean,
): Grip {
  const {
    columnIndex,
    minute,
    card: booking,
    block,
  } = itemsAt(point, columns, geometry);
  if (!booking || !isOpen(booking.record))
    return block ? { kind: 'block', block: block.record } : { kind: 'free' };
  const { top, height } = bandOf(booking, geometry);
  const isOnEdge = point.y > top + height - Math.min(EDGE_HEIGHT, height / 3);
  return {
    kind: byMouse && isOnEdge ? 'edge' : 'booking',
    booking,
    home: { columnIndex, start: booking.start, end: booking.end },
    pressedMinute: minute,
  };
}

/** Staff can start a booking at the very minute that something else ends. */
const flushStarts = (column: Column | undefined, exceptId?: string) =>
  [...(column?.bookings ?? []), ...(column?.blocks ?? [])]
    .filter(
      ({ record, end }) => record.id !== exceptId && end < MINUTES_PER_DAY,
    )
    .map(({ end }) => end);

/** A new booking starts in the quarter hour that was pressed, after whatever ends in it. */
export function startUnder(minute: number, column: Column | undefined) {
  const quarter = quarterOf(minute);
  return Math.max(
    quarter,
    ...flushStarts(column).filter((end) => end < quarter + STEP_MIN),
  );
}

/** A quarter hour gives way to a flush start inside it, since it would overlap what ends there. */
function nearestStart(wanted: number, flush: number[], own: number[]) {
  const quarters = [quarterOf(wanted), quarterOf(wanted + STEP_MIN)].filter(
    (quarter) => !flush.some((end) => quarterOf(end) === quarter),
  );
  return [...own, ...flush, ...quarters].reduce((best, start) =>
    Math.abs(start - wanted) < Math.abs(best - wanted) ? start : best,
  );
}

export function targetAt(
  point: Point,
  grip: Grip,
  columns: Column[],
  geometry: Geometry,
): Target {
  const minute = minuteAtY(point.y, geometry);
  const columnIndex = columnIndexAt(point.x, geometry);
  const column = columns[columnIndex];
  if (!('booking' in grip)) {
    const start = startUnder(minute, column);
    return { columnIndex, start, end: start + STEP_MIN };
  }
  const { home } = grip;
  const travel = minute - grip.pressedMinute;
  if (grip.kind === 'edge') {
    const end = clamp(
      home.end + Math.round(travel / LENGTH_STEP_MIN) * LENGTH_STEP_MIN,
      home.start + LIMITS.shortestBookingMin,
      home.start + LIMITS.longestBookingMin,
    );
    return { ...home, end };
  }
  const start = nearestStart(
    home.start + travel,
    flushStarts(column, grip.booking.record.id),
    columnIndex === home.columnIndex ? [home.start] : [],
  );
  return { columnIndex, start, end: start + home.end - home.start };
}

export const isSameTarget = (a: Target, b: Target) =>
  a.columnIndex === b.columnIndex && a.start === b.start && a.end === b.end;
