/** What staff use to fit bookings into a day. */
import { z } from 'zod';
import { problem } from '../../messages';
import { LIMITS } from '../../rules/limits';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';
import { datedHours } from '../records';
import { listedAppointment } from '../views';
import { bookingLength, delayInput } from './booking-inputs';

const findTimeQuery = z.object({
  /** With commas between them, the main service first. */
  serviceIds: z
    .string()
    .transform((list) => list.split(','))
    .pipe(
      z.array(field.id).max(LIMITS.extraServices + 1, problem('extras_limit')),
    ),
  from: field.date.optional(),
  staffId: z.union([field.id, z.literal('any')]).optional(),
  durationMin: z.coerce.number<number>().pipe(bookingLength).optional(),
  /** Asks where this booking can move. */
  appointmentId: field.id.optional(),
});

const foundTimes = z.object({
  /** The first date with room, or null when the booking window has none. */
  date: z.string().nullable(),
  items: z.array(
    z.object({
      staffId: z.string(),
      startAt: z.string(),
      freeUntil: z.string(),
      /** Every start in this gap. */
      starts: z.array(z.string()),
    }),
  ),
});

export const datedHoursInput = z.object({
  /** Null for the salon's own. */
  staffId: field.id.nullable(),
  date: field.date,
  /** None is a day off, and null restores the weekday's. */
  ranges: field.dayHours.nullable(),
  /** Widens the salon's hours on that date to hold a barber's. */
  openSalon: z.boolean().optional(),
  /** 0 for a date that had its weekday's hours. */
  version: z.int().min(0).optional(),
});

/** Only the times are given of a booking in a column that the caller cannot see. */
const sameDayBooking = z.object({
  id: z.string().nullable(),
  startAt: z.string(),
  endAt: z.string(),
  staffName: z.string().nullable(),
  serviceName: z.string().nullable(),
});

export type FindTimeQuery = z.output<typeof findTimeQuery>;
export type FoundTimes = z.infer<typeof foundTimes>;
export type DatedHoursInput = z.output<typeof datedHoursInput>;
export type SameDayBooking = z.infer<typeof sameDayBooking>;

export const planningEndpoints = {
  findTime: {
    method: 'GET',
    path: '/salons/:salonId/find-time',
    summary:
      'Lists the gaps that hold some services, on the first day with any',
    access: 'workCalendar',
    query: findTimeQuery,
    response: foundTimes,
  },
  listSameDay: {
    method: 'GET',
    path: '/salons/:salonId/clients/:itemId/same-day',
    summary: "Lists a client's open bookings on one date",
    access: 'workCalendar',
    query: z.object({ date: field.date }),
    response: listOf(sameDayBooking),
  },
  delayAppointment: {
    method: 'POST',
    path: '/appointments/:appointmentId/delay',
    summary: 'Makes a booking longer, and pushes back those that it reaches',
    access: 'user',
    body: delayInput,
    response: listOf(listedAppointment),
  },
  listToCall: {
    method: 'GET',
    path: '/salons/:salonId/to-call',
    summary: 'Lists changed bookings whose clients no message can reach',
    access: 'workCalendar',
    query: field.paging,
    response: listOf(listedAppointment),
  },
  listDatedHours: {
    method: 'GET',
    path: '/salons/:salonId/dated-hours',
    summary: 'Lists the hours for single dates, from today on',
    access: 'workCalendar',
    response: listOf(datedHours),
  },
  setDatedHours: {
    method: 'POST',
    path: '/salons/:salonId/dated-hours',
    summary: "Sets a barber's or the salon's hours for one date",
    access: 'manageSalon',
    body: datedHoursInput,
    response: datedHours
      .omit({ id: true })
      .extend({ ranges: datedHours.shape.ranges.nullable() }),
  },
} as const satisfies Endpoints;
