import { z } from 'zod';
import { problem, type FieldProblem } from '../../messages';
import { LIMITS } from '../../rules/limits';
import { DAY, daysBetween } from '../../time/dates';
import { rangeOf } from '../../time/ranges';
import { changesQuery, salonChanges } from '../changes';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';
import { block } from '../records';
import { calendar, listedAppointment, workload } from '../views';

const calendarQuery = z
  .object({ from: field.date, to: field.date })
  .refine(
    ({ from, to }) => from <= to && daysBetween(from, to) < LIMITS.calendarDays,
    { ...problem('calendar_range'), path: ['to'] },
  );

const slotQuery = z.object({
  serviceId: field.id,
  staffId: z.union([field.id, z.literal('any')]).optional(),
  /** Asks where this booking can move. */
  appointmentId: field.id.optional(),
});

const blockFields = z.object({
  staffId: field.id.nullable(),
  startAt: field.instant,
  endAt: field.instant,
  note: field.shortNote.optional(),
});

export type SlotQuery = z.output<typeof slotQuery>;
export type BlockInput = z.output<typeof blockFields>;

/** Apart from the schema, since a change may send one end and keep the other. */
export function checkBlockLength(times: {
  startAt: string;
  endAt: string;
}): FieldProblem | null {
  const { start, end } = rangeOf(times);
  if (end <= start) return 'end_before_start';
  return end - start > LIMITS.blockDays * DAY ? 'block_length' : null;
}

export const calendarEndpoints = {
  getCalendar: {
    method: 'GET',
    path: '/salons/:salonId/calendar',
    summary: 'Reads the calendar between two dates',
    access: 'workCalendar',
    query: calendarQuery,
    response: calendar,
  },
  getWorkload: {
    method: 'GET',
    path: '/salons/:salonId/workload',
    summary: 'Counts the bookings that wait for staff',
    access: 'workCalendar',
    response: workload,
  },
  listFlagged: {
    method: 'GET',
    path: '/salons/:salonId/flagged',
    summary: 'Lists all the bookings that need attention, soonest first',
    access: 'workCalendar',
    query: field.paging,
    response: listOf(listedAppointment),
  },
  waitForChanges: {
    method: 'GET',
    path: '/salons/:salonId/changes',
    summary:
      'Waits for what changes after `since`; without it, gives the revision at once',
    access: 'workCalendar',
    query: changesQuery,
    response: z.union([salonChanges, z.strictObject({ revision: z.int() })]),
    longPoll: true,
  },
  listSlots: {
    method: 'GET',
    path: '/salons/:salonId/slots',
    summary: "Lists a day's free slots for the caller's role",
    access: 'seeSalon',
    query: slotQuery.extend({ date: field.date }),
    response: listOf(
      z.object({ startAt: z.string(), staffIds: z.array(z.string()) }),
    ),
  },
  listOpenDays: {
    method: 'GET',
    path: '/salons/:salonId/open-days',
    summary: 'Lists the dates in the booking window that have a free slot',
    access: 'seeSalon',
    query: slotQuery,
    response: listOf(z.string()),
  },
  listBlocks: {
    method: 'GET',
    path: '/salons/:salonId/blocks',
    summary: 'Lists blocks, latest first',
    access: 'workCalendar',
    query: field.paging,
    response: listOf(block),
  },
  createBlock: {
    method: 'POST',
    path: '/salons/:salonId/blocks',
    summary: 'Blocks time for a barber or the whole salon',
    access: 'workCalendar',
    body: blockFields,
    response: block,
    creates: true,
  },
  updateBlock: {
    method: 'PATCH',
    path: '/salons/:salonId/blocks/:itemId',
    summary: 'Changes a block',
    access: 'workCalendar',
    body: blockFields.partial(),
    response: block,
    edits: 'block',
  },
  deleteBlock: {
    method: 'DELETE',
    path: '/salons/:salonId/blocks/:itemId',
    summary: 'Removes a block',
    access: 'workCalendar',
    edits: 'block',
  },
} as const satisfies Endpoints;
