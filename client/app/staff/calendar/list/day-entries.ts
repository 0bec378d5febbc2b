import {
  isOpen,
  type Block,
  type CalendarAppointment,
  type Service,
} from '@barbershop/core';
import type { Column, Timed } from '../data/columns';
import { freeTimeIn, type Gap } from '../data/gaps';

interface InColumn {
  key: string;
  column: Column;
}

export type BookingEntry = InColumn &
  Timed<CalendarAppointment> & { kind: 'booking' };

export type DayEntry =
  | BookingEntry
  | (InColumn & Timed<Block> & { kind: 'block' })
  | (InColumn & Gap & { kind: 'gap' })
  | (InColumn & { kind: 'barber'; isEmpty: boolean });

const inTimeOrder = <Entry extends { start: number }>(entries: Entry[]) =>
  entries.sort((a, b) => a.start - b.start);

const bookingEntries = (column: Column, bookings = column.bookings) =>
  bookings.map((booking): BookingEntry => {
    return { ...booking, column, kind: 'booking', key: booking.record.id };
  });

/** A barber's name, then their day with its cancelled bookings, blocks and gaps. */
export function entriesOfBarber(
  column: Column,
  passed: number,
  services: Service[],
): DayEntry[] {
  const { key } = column;
  const entries = inTimeOrder([
    ...bookingEntries(column, [...column.cancelled, ...column.bookings]),
    ...column.blocks.map((block) => ({
      ...block,
      column,
      kind: 'block' as const,
      key: `${key}/${block.record.id}`,
    })),
    ...freeTimeIn(column, passed, services).map((gap) => ({
      ...gap,
      column,
      kind: 'gap' as const,
      key: `${key}/${gap.end}`,
    })),
  ]);
  const isEmpty = entries.length === 0;
  return [{ kind: 'barber', key, column, isEmpty }, ...entries];
}

/** The team's bookings, in the order in which the clients come. */
export const entriesByTime = (columns: Column[]) =>
  inTimeOrder(columns.flatMap((column) => bookingEntries(column)));

export const isStillToCome = ({ end, record }: BookingEntry, minute: number) =>
  end > minute && isOpen(record);
