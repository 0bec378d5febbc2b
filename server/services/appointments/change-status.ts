import {
  STATUS_AFTER,
  visitStateAfter,
  type StatusAction,
} from '@barbershop/core';
import { sql } from 'drizzle-orm';
import { appointments } from '../../models';
import type { AppointmentRow } from '../../models/queries/appointments';
import type { SalonChange } from '../salon-change';
import { startToCallAbout } from './to-call';
import { updateBookings, type Deed } from './write';

interface StatusChange extends Deed {
  action: StatusAction;
  cancelledBy?: 'client' | 'salon';
  reason?: string;
  isLateClientCancel?: boolean;
}

/** Confirms, cancels or settles bookings that have been found fit for it. */
export function changeStatus(
  change: SalonChange,
  bookings: readonly AppointmentRow[],
  request: StatusChange,
) {
  const {
    cancelledBy = 'salon',
    reason = null,
    isLateClientCancel = false,
    ...deed
  } = request;
  const { action } = deed;
  const visitState = visitStateAfter(action, { isLateClientCancel });
  const isNewsToClient = action === 'cancel' && cancelledBy === 'salon';
  return updateBookings(change, bookings, deed, {
    status: STATUS_AFTER[action],
    visitState: sql`case when ${appointments.membershipId} is not null then ${visitState} end`,
    ...(action !== 'confirm' && {
      stranded: false,
      previousStartAt: isNewsToClient ? startToCallAbout(change.now) : null,
    }),
    ...(action === 'cancel' && { cancelledBy, cancelReason: reason }),
  });
}
