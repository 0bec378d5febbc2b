import type { Block, CalendarAppointment } from '@barbershop/core';
import type { Column } from './data/columns';

/** A request to bring a booking or a barber into view, or the present when it names neither. */
export interface Spotlight {
  count: number;
  bookingId?: string;
  /** Marks the booking in the grid, as after a search. */
  outlined?: boolean;
  staffId?: string;
  /** The day on which the barber was asked for. */
  date?: string;
}

/** What a tap in a column opens. Each keeps its identity, so that a column need not be drawn again. */
export interface Openers {
  onOpenBooking: (booking: CalendarAppointment) => void;
  onOpenBlock: (block: Block) => void;
  onCreateAt: (column: Column, minute: number) => void;
}
