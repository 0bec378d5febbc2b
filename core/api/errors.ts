import { z } from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  slot_taken: 409,
  stale: 412,
  too_large: 413,
  outside_hours: 422,
  outside_window: 422,
  staff_unavailable: 422,
  service_unavailable: 422,
  invalid_transition: 422,
  membership_not_valid: 422,
  too_many_pending: 422,
  needs_attention: 422,
  overdue: 422,
  key_reused: 422,
  already_done: 422,
  terms_changed: 422,
  payouts_inactive: 422,
  card_payments_off: 422,
  payment_cancelled: 422,
  plan_unavailable: 422,
  plan_has_sales: 422,
  currency_locked: 422,
  salon_closed: 422,
  salon_still_open: 422,
  memberships_running: 422,
  owner_stays_active: 422,
  invitation_needed: 422,
  email_taken: 422,
  cannot_join_team: 422,
  owner_not_listed: 422,
  client_blocked: 422,
  both_have_accounts: 422,
  limit_reached: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorCode = z.enum(
  Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]],
);

export const place = z.object({ startAt: z.string(), staffId: z.string() });

export const errorBody = z.object({
  error: z.object({
    code: errorCode,
    /** In the language of the request's `Accept-Language`. */
    message: z.string(),
    /** By path, such as `newClient.phone`. */
    fields: z.record(z.string(), z.string()).optional(),
    /** With `slot_taken`: the nearest free times. */
    alternatives: z.array(place).optional(),
    /** For staff, when `overtime: true` would get past the refusal. */
    overtime: z
      .object({
        outsideMin: z.int(),
        blockedMin: z.int(),
        blockIds: z.array(z.string()),
      })
      .optional(),
    /** The booking that stopped a request about several. */
    appointmentId: z.string().optional(),
    /** With `terms_changed`: the present terms. With `stale`: the version, and the fields that were sent. */
    current: z.record(z.string(), z.unknown()).optional(),
  }),
});

export type ErrorBody = z.infer<typeof errorBody>;
export type PlaceRecord = z.infer<typeof place>;
