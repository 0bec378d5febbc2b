/** The bodies of the requests that make and change bookings. */
import { z } from 'zod';
import { problem, type FieldProblem } from '../../messages';
import { LIMITS } from '../../rules/limits';
import * as field from '../fields';
import { bookingTerms, cancelTerms } from '../terms';
import { clientInput } from './clients';

const minutes = (min: number, max: number, name: FieldProblem) =>
  field
    .wholeNumber(min, max, name)
    .multipleOf(LIMITS.lengthStepMin, problem(name));

export const bookingLength = minutes(
  LIMITS.shortestBookingMin,
  LIMITS.longestBookingMin,
  'length_range',
);

const extraServiceIds = z
  .array(field.id)
  .max(LIMITS.extraServices, problem('extras_limit'))
  .refine(
    (ids) => new Set(ids).size === ids.length,
    problem('service_repeated'),
  );

/** What only staff can set on a booking. */
export const staffBookingFields = z
  .object({
    extraServiceIds,
    durationMin: bookingLength,
    toPayMinor: field.wholeNumber(0, LIMITS.priceMinor, 'amount_range'),
    note: field.shortNote,
    /** Says yes to time outside the hours or over a block. */
    overtime: z.boolean(),
    newClient: clientInput.pick({ name: true, phone: true }),
  })
  .partial();

const { overtime } = staffBookingFields.shape;

export const bookingInput = staffBookingFields.extend({
  salonId: field.id,
  serviceId: field.id,
  staffId: z.union([field.id, z.literal('any')]),
  startAt: field.instant,
  membershipId: field.id.nullish(),
  clientProfileId: field.id.optional(),
  /** In place of a client. */
  noName: z.boolean().optional(),
  terms: bookingTerms,
});

const version = z.int32().min(0);
const versioned = z.object({ version: version.optional() });

const reschedule = versioned.extend({
  action: z.literal('reschedule'),
  startAt: field.instant,
  staffId: field.id.optional(),
  payInSalon: z.boolean().optional(),
  overtime,
});

/** The salon must give a reason; a client may. */
const cancel = versioned.extend({
  action: z.literal('cancel'),
  reason: field.reason.optional(),
  /** Staff record it as the client's, who phoned. */
  byClient: z.boolean().optional(),
  terms: cancelTerms,
});

export const appointmentChange = z.discriminatedUnion('action', [
  versioned.extend({
    action: z.enum([
      'confirm',
      'complete',
      'no-show',
      'undo',
      'return-visit',
      'arrive',
      'not-arrived',
      'called',
    ]),
  }),
  reschedule,
  cancel,
  versioned.extend({
    action: z.literal('edit'),
    ...staffBookingFields.shape,
    serviceId: field.id.optional(),
    /** Null switches to paying in the salon. */
    membershipId: field.id.nullish(),
    /** For a booking with no name. */
    clientProfileId: field.id.optional(),
    terms: bookingTerms,
  }),
]);

const move = z.object({ id: field.id, startAt: field.instant });

export const delayInput = versioned.extend({
  minutes: minutes(LIMITS.lengthStepMin, LIMITS.longestDelayMin, 'delay_range'),
  overtime,
  /** The whole new list, when an added service is what takes the minutes. */
  extraServiceIds: extraServiceIds.optional(),
  /** A booking that goes to a colleague in place of being pushed. */
  handOver: move.extend({ staffId: field.id }).optional(),
  /** The new starts that were shown. If they would be others, nothing is changed. */
  moves: z.array(move).max(LIMITS.batch).optional(),
  terms: bookingTerms,
});

export const strandedChange = z.discriminatedUnion('action', [
  reschedule.extend({ id: field.id }),
  cancel.extend({ id: field.id, reason: field.reason }),
]);

export const batch = z.object({
  ids: field.ids(LIMITS.batch),
  /** By id. A booking that has changed since is skipped as `stale`. */
  versions: z.record(field.id, version).optional(),
});

export type BookingInput = z.output<typeof bookingInput>;
export type AppointmentChange = z.output<typeof appointmentChange>;
export type ChangeOf<Action> = Extract<AppointmentChange, { action: Action }>;
export type DelayInput = z.output<typeof delayInput>;
export type Batch = z.output<typeof batch>;
export type StrandedChange = z.output<typeof strandedChange>;
