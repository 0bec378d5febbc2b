import type { AppointmentChange, CalendarAppointment } from '@barbershop/core';
import type { ReactNode } from 'react';

export type PageName =
  'reschedule' | 'cancel' | 'edit' | 'note' | 'client' | 'again' | 'late';

/** A page that asks for the details of one action on a booking. */
export interface PageProps<Change extends AppointmentChange> {
  booking: CalendarAppointment;
  /** Why the last try failed, shown above the button. */
  notices?: ReactNode;
  busy?: boolean;
  onSubmit: (change: Change) => void;
  onClose: () => void;
}

/** Saves a change after which the detail stays open. Gives the booking, unless it was refused. */
export type SaveInPlace = (
  change: AppointmentChange,
  version?: number,
) => Promise<CalendarAppointment | undefined>;
