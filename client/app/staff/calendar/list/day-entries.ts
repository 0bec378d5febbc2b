import {
  isOpen,
  subtractRanges,
  type Block,
  type CalendarAppointment,
  type Range,
} from '@barbershop/core';
import type { Column } from '../data/columns';
import { STEP_MIN } from '../grid/geometry';

export type DayEntry = Range & { column: Column } & (
    | { kind: 'booking'; record: CalendarAppointment }
    | { kind: 'block'; record: Block }
    | { kind: 'gap' }
  );

/** A barber's day in time order, with the gaps from `fromMinute` on that a booking could start in. */
export function entriesOf(column: Column, fromMinute: number): DayEntry[] {
  const held = [
    ...column.bookings.filter(({ record }) => isOpen(record)),
    ...column.blocks,
    { start: -1, end: fromMinute },
  ];
  const gaps = subtractRanges(column.working, held)
    .map(({ start, end }) => ({
      start: Math.ceil(start / STEP_MIN) * STEP_MIN,
      end,
    }))
    .filter(({ start, end }) => end - start >= STEP_MIN);
  return [
    ...[...column.cancelled, ...column.bookings].map((booking) => ({
      ...booking,
      kind: 'booking' as const,
    })),
    ...column.blocks.map((block) => ({ ...block, kind: 'block' as const })),
    ...gaps.map((gap) => ({ ...gap, kind: 'gap' as const })),
  ]
    .map((entry) => ({ ...entry, column }))
    .sort((a, b) => a.start - b.start);
}
