import { z } from 'zod';
import { LIMITS } from '../../rules/limits';
import { listOf, type Endpoints } from '../endpoint';
import { errorCode } from '../errors';
import * as field from '../fields';
import { appointment, staffAppointment } from '../records';
import {
  appointmentDetail,
  listedAppointment,
  ownAppointment,
  strandedAppointment,
} from '../views';
import {
  appointmentChange,
  batch,
  bookingInput,
  strandedChange,
} from './booking-inputs';

const skipped = z.array(z.object({ id: z.string(), code: errorCode }));

export type Skipped = z.infer<typeof skipped>;

/** Staff get the detail, and a client gets their own view. */
const appointmentForCaller = z.union([appointmentDetail, ownAppointment]);

export const appointmentEndpoints = {
  createAppointment: {
    method: 'POST',
    path: '/appointments',
    summary: 'Books: pending for a client, confirmed for staff',
    access: 'user',
    body: bookingInput,
    response: z.union([staffAppointment, appointment]),
    clientResponse: appointment,
    creates: true,
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/:appointmentId',
    summary: 'Reads an appointment',
    access: 'user',
    response: appointmentForCaller,
    clientResponse: ownAppointment,
  },
  changeAppointment: {
    method: 'PATCH',
    path: '/appointments/:appointmentId',
    summary: 'Takes an action on an appointment',
    access: 'user',
    body: appointmentChange,
    response: appointmentForCaller,
    clientResponse: ownAppointment,
  },
  listMyAppointments: {
    method: 'GET',
    path: '/me/appointments',
    summary:
      "Lists a client's appointments: upcoming ones soonest first, others latest first",
    access: 'user',
    query: field.paging.extend({
      when: z.enum(['upcoming', 'past']).optional(),
      salonId: field.id.optional(),
    }),
    response: listOf(ownAppointment),
  },
  listRequests: {
    method: 'GET',
    path: '/salons/:salonId/requests',
    summary: 'Lists pending appointments, soonest first',
    access: 'workCalendar',
    query: field.paging,
    response: listOf(listedAppointment),
  },
  confirmRequests: {
    method: 'POST',
    path: '/salons/:salonId/requests/confirm',
    summary: 'Confirms several requests, and says which it skipped',
    access: 'workCalendar',
    body: batch,
    response: z.object({ confirmed: z.array(z.string()), skipped }),
  },
  listUnsettled: {
    method: 'GET',
    path: '/salons/:salonId/unsettled',
    summary: 'Lists confirmed appointments that have ended, oldest first',
    access: 'workCalendar',
    query: field.paging,
    response: listOf(listedAppointment),
  },
  settleAppointments: {
    method: 'POST',
    path: '/salons/:salonId/unsettled/settle',
    summary: 'Marks several appointments completed or no-show',
    access: 'workCalendar',
    body: batch.extend({ action: z.enum(['complete', 'no-show']) }),
    response: z.object({ settled: z.array(z.string()), skipped }),
  },
  listStranded: {
    method: 'GET',
    path: '/salons/:salonId/stranded',
    summary:
      'Lists the soonest bookings that need attention, each with a proposed place',
    access: 'workCalendar',
    response: listOf(strandedAppointment),
  },
  resolveStranded: {
    method: 'POST',
    path: '/salons/:salonId/stranded/resolve',
    summary: 'Moves or cancels several bookings: all of them, or none',
    access: 'workCalendar',
    body: z.object({
      changes: z.array(strandedChange).min(1).max(LIMITS.batch),
    }),
    response: listOf(listedAppointment),
  },
  cancelAppointments: {
    method: 'POST',
    path: '/salons/:salonId/stranded/cancel',
    summary:
      'Cancels several bookings with one reason, and says which it skipped',
    access: 'workCalendar',
    body: batch.extend({ reason: field.reason }),
    response: z.object({ cancelled: z.array(z.string()), skipped }),
  },
} as const satisfies Endpoints;
