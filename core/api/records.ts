/** The stored records, as the API answers with them. */
import { z } from 'zod';
import { LOCALES } from '../messages';
import { SERVICE_COLORS } from '../rules/service-looks';

const id = z.string();
/** ISO 8601 in UTC. */
const instant = z.string();

export const hoursRange = z.object({
  weekday: z.int(),
  open: z.string(),
  close: z.string(),
});

export const datedHours = z.object({
  id,
  salonId: id,
  /** Null for the salon's own. */
  staffId: id.nullable(),
  date: z.string(),
  /** None is a day off. */
  ranges: z.array(hoursRange.omit({ weekday: true })),
  version: z.int(),
});

export const USER_ROLES = ['owner', 'staff', 'client'] as const;

export const notificationSettings = z.object({
  bookingUpdates: z.boolean(),
  reminders: z.boolean(),
  memberships: z.boolean(),
  /** Also send whatever is switched on above by e-mail. */
  email: z.boolean(),
});

export const user = z.object({
  id,
  authSubject: z.string(),
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  role: z.enum(USER_ROLES),
  locale: z.enum(LOCALES),
  pushTokens: z.array(z.string()),
  notifications: notificationSettings,
  consentAt: instant,
  createdAt: instant,
  version: z.int(),
});

export const PAYOUT_STATUSES = ['none', 'pending', 'active'] as const;

export const salon = z.object({
  id,
  name: z.string(),
  city: z.string(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  country: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  inviteCode: z.string(),
  openingHours: z.array(hoursRange),
  cancelCutoffHours: z.int(),
  reminderHoursBefore: z.int(),
  /** Null for everyone but the owner. */
  payoutAccountId: z.string().nullable(),
  payoutStatus: z.enum(PAYOUT_STATUSES),
  closedAt: instant.nullable(),
  createdAt: instant,
  version: z.int(),
});

export const STAFF_ROLES = ['owner', 'barber'] as const;

/** What the mail server has done with a barber's latest invitation. */
export const INVITATION_STATES = ['queued', 'sent', 'refused'] as const;

export const staffMember = z.object({
  id,
  salonId: id,
  userId: id.nullable(),
  role: z.enum(STAFF_ROLES),
  name: z.string(),
  /** The invited address. Only the owner gets these two. */
  email: z.string().nullable().optional(),
  invitation: z.enum(INVITATION_STATES).nullable().optional(),
  serviceIds: z.array(id),
  workingHours: z.array(hoursRange),
  /** Works every column, and sells at the desk. */
  frontDesk: z.boolean(),
  active: z.boolean(),
  version: z.int(),
});

export const service = z.object({
  id,
  salonId: id,
  name: z.string(),
  durationMin: z.int(),
  priceMinor: z.int(),
  active: z.boolean(),
  /** Null, like `shortLabel`, until the owner chooses one. `withLooks` gives the defaults. */
  color: z.enum(SERVICE_COLORS).nullable(),
  shortLabel: z.string().nullable(),
  version: z.int(),
});

export const plan = z.object({
  id,
  salonId: id,
  name: z.string(),
  serviceIds: z.array(id),
  visits: z.int(),
  validityDays: z.int(),
  priceMinor: z.int(),
  active: z.boolean(),
  soldCount: z.int(),
  version: z.int(),
});

export const clientProfile = z.object({
  id,
  salonId: id,
  userId: id.nullable(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  notes: z.string(),
  /** Whether a client with no account gets mail. */
  mail: z.boolean(),
  blocked: z.boolean(),
  erasedAt: instant.nullable(),
  createdAt: instant,
  version: z.int(),
});

export const MEMBERSHIP_STATUSES = [
  'pending_payment',
  'active',
  'exhausted',
  'expired',
  'refunded',
] as const;

export const membership = z.object({
  id,
  salonId: id,
  clientProfileId: id,
  planId: id,
  planSnapshot: plan.pick({
    name: true,
    serviceIds: true,
    visits: true,
    validityDays: true,
    priceMinor: true,
  }),
  visitsTotal: z.int(),
  visitsUsed: z.int(),
  visitsReserved: z.int(),
  visitsLeft: z.int(),
  /** Null, like `expiresAt`, until it is paid for. */
  startsAt: instant.nullable(),
  expiresAt: instant.nullable(),
  status: z.enum(MEMBERSHIP_STATUSES),
  paymentId: id.nullable(),
  createdAt: instant,
  version: z.int(),
});

export const PAYMENT_STATUSES = [
  'requires_payment',
  'succeeded',
  'failed',
  'refunded',
] as const;
export const PAYMENT_METHODS = ['card', 'desk'] as const;

export const payment = z.object({
  id,
  salonId: id,
  clientProfileId: id,
  membershipId: id.nullable(),
  method: z.enum(PAYMENT_METHODS),
  processorIntentId: z.string().nullable(),
  /** The staff member who took a payment at the desk. */
  recordedBy: id.nullable(),
  amountMinor: z.int(),
  refundedMinor: z.int(),
  currency: z.string(),
  status: z.enum(PAYMENT_STATUSES),
  createdAt: instant,
});

export const APPOINTMENT_STATUSES = [
  'pending',
  'confirmed',
  'completed',
  'cancelled',
  'no_show',
] as const;

/** `returned` is a used visit that the owner gave back. */
export const VISIT_STATES = [
  'reserved',
  'used',
  'released',
  'returned',
] as const;

/** An added service, as it was when it was booked. */
const extra = service
  .pick({ name: true, durationMin: true, priceMinor: true })
  .extend({ serviceId: id });

/** What the client who booked may see. */
export const appointment = z.object({
  id,
  salonId: id,
  /** Null for a walk-in with no name. */
  clientProfileId: id.nullable(),
  staffId: id,
  serviceId: id,
  startAt: instant,
  endAt: instant,
  durationMin: z.int(),
  extras: z.array(extra),
  extraServiceIds: z.array(id),
  /** Of all its services. */
  priceMinor: z.int(),
  /** What no membership covers, or the amount that staff set. */
  toPayMinor: z.int(),
  /** The salon moved it to inside the cutoff, so cancelling costs no visit. */
  freeCancellation: z.boolean(),
  status: z.enum(APPOINTMENT_STATUSES),
  membershipId: id.nullable(),
  /** Null when the client pays in the salon. */
  visitState: z.enum(VISIT_STATES).nullable(),
  cancelledBy: z.enum(['client', 'salon']).nullable(),
  cancelReason: z.string().nullable(),
  source: z.enum(['client', 'staff']),
  version: z.int(),
  createdAt: instant,
  updatedAt: instant,
});

/** With the fields that only staff see. */
export const staffAppointment = appointment.extend({
  note: z.string().nullable(),
  arrivedAt: instant.nullable(),
  /** Staff have accepted it outside the hours or over a block. */
  overtime: z.boolean(),
  /** Set while the client is to be called: the start that they still expect. */
  previousStartAt: instant.nullable(),
});

export const block = z.object({
  id,
  salonId: id,
  /** Null for the whole salon. */
  staffId: id.nullable(),
  startAt: instant,
  endAt: instant,
  note: z.string().nullable(),
  version: z.int(),
});

export const NOTIFICATION_KINDS = [
  'booking_update',
  'reminder',
  'membership_expiring',
  'membership_exhausted',
  'membership_refunded',
] as const;

export const notification = z.object({
  id,
  userId: id,
  salonId: id,
  kind: z.enum(NOTIFICATION_KINDS),
  /** An appointment or a membership, by `kind`. */
  refId: id,
  title: z.string(),
  body: z.string(),
  sendAt: instant,
  sentAt: instant.nullable(),
});

export type HoursRange = z.infer<typeof hoursRange>;
export type NotificationSettings = z.infer<typeof notificationSettings>;
export type User = z.infer<typeof user>;
export type Salon = z.infer<typeof salon>;
export type StaffMember = z.infer<typeof staffMember>;
export type Service = z.infer<typeof service>;
export type Plan = z.infer<typeof plan>;
export type ClientProfile = z.infer<typeof clientProfile>;
export type Membership = z.infer<typeof membership>;
export type MembershipStatus = Membership['status'];
export type Payment = z.infer<typeof payment>;
export type Appointment = z.infer<typeof appointment>;
export type StaffAppointment = z.infer<typeof staffAppointment>;
export type AppointmentStatus = Appointment['status'];
export type VisitState = (typeof VISIT_STATES)[number];
export type Extra = z.infer<typeof extra>;
export type DatedHours = z.infer<typeof datedHours>;
export type Block = z.infer<typeof block>;
export type Notification = z.infer<typeof notification>;
