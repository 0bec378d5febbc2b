import {
  STATUS_AFTER,
  visitStateAfter,
  type StatusAction,
} from '@barbershop/core';
import { sql } from 'drizzle-orm';
import { appointments } from '../../models';
import type { AppointmentRow } from '../../models/queries/appointments';
import type { SalonChange } from '../salon-change';
import { updateBookings, type Deed } from './write';

interface StatusChange extends Deed {
  action: StatusAction;
  reason?: string;
  isLateClientCancel?: boolean;
}

/** Confirms, cancels or settles bookings that have been found fit for it. */
export function changeStatus(
  change: SalonChange,
  bookings: readonly AppointmentRow[],
  { reason, isLateClientCancel = false, ...deed }: StatusChange,
) {
  const { action, by } = deed;
  const visitState = visitStateAfter(action, { isLateClientCancel });
  return updateBookings(change, bookings, deed, {
    status: STATUS_AFTER[action],
    visitState: sql`case when ${appointments.membershipId} is not null then ${visitState} end`,
    ...(action !== 'confirm' && { stranded: false }),
    ...(action === 'cancel' && {
      cancelledBy: by === 'client' ? 'client' : 'salon',
      cancelReason: reason ?? null,
    }),
  });
}
