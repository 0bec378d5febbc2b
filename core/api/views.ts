/** Records joined with what a screen shows beside them. */
import { z } from 'zod';
import { ACTOR_ROLES } from '../rules/permissions';
import { place } from './errors';
import {
  appointment,
  block,
  clientProfile,
  datedHours,
  membership,
  payment,
  salon,
  staffAppointment,
  staffMember,
} from './records';

/** A salon with the caller's role in it. */
export const joinedSalon = salon.extend({
  myRole: z.enum(ACTOR_ROLES),
  myStaffId: z.string().nullable(),
  myClientProfileId: z.string().nullable(),
});

/** All that someone who has not joined may see. */
export const publicSalon = salon.pick({ id: true, name: true, city: true });

export const calendarAppointment = staffAppointment.extend({
  clientName: z.string(),
  /** Whether a message would tell them of a change. */
  clientReachable: z.boolean(),
  serviceName: z.string(),
  needsAttention: z.boolean(),
});

/** What everyone in the salon may see of a member of its team. */
export const publicStaffMember = staffMember.pick({
  id: true,
  salonId: true,
  userId: true,
  role: true,
  name: true,
  serviceIds: true,
  workingHours: true,
  frontDesk: true,
  active: true,
  version: true,
});

export const calendar = z.object({
  revision: z.int(),
  /** In team order. A barber gets only their own record. */
  staff: z.array(publicStaffMember),
  /** In time order, cancelled ones included. */
  appointments: z.array(calendarAppointment),
  blocks: z.array(block),
  datedHours: z.array(datedHours),
});

/** The counts behind the calendar's bars and badges. */
export const workload = z.object({
  requests: z.int(),
  requestsByDate: z.record(z.string(), z.int()),
  stranded: z.int(),
  unsettled: z.int(),
  toCall: z.int(),
});

/** A row of the requests, stranded and close-the-day lists. */
export const listedAppointment = calendarAppointment.extend({
  staffName: z.string(),
  clientPhone: z.string().nullable(),
  clientHasAccount: z.boolean(),
  clientVisits: z.int(),
  clientNoShows: z.int(),
  membershipName: z.string().nullable(),
  membershipExpiresAt: z.string().nullable(),
});

export const strandedAppointment = listedAppointment.extend({
  proposal: place.nullable(),
});

export const APPOINTMENT_ACTIONS = [
  'create',
  'confirm',
  'reschedule',
  'cancel',
  'complete',
  'no-show',
  'edit',
  'undo',
  'return-visit',
  'delay',
  'arrive',
  'not-arrived',
] as const;

const historyEntry = z.object({
  action: z.enum(APPOINTMENT_ACTIONS),
  at: z.string(),
  by: z.enum(['client', 'staff', 'system']),
  /** The staff member's name; null for the client and the system. */
  actorName: z.string().nullable(),
  /** The appointment's version once this had happened. */
  version: z.int(),
  before: appointment
    .pick({
      startAt: true,
      staffId: true,
      serviceId: true,
      status: true,
      membershipId: true,
    })
    // Entries from before a booking had its own length lack it.
    .extend({ endAt: z.string().optional() })
    .nullable(),
  /** Set on a delay, and on each move that one caused. */
  delayMin: z.int().nullable(),
});

const attendance = z.object({
  /** Completed appointments. */
  visits: z.int(),
  noShows: z.int(),
  lastVisit: z
    .object({
      startAt: z.string(),
      serviceName: z.string(),
      staffName: z.string(),
    })
    .nullable(),
});

/** What staff get for one appointment. */
export const appointmentDetail = calendarAppointment.extend({
  staffName: z.string(),
  /** Null for a walk-in with no name. */
  client: clientProfile
    .extend({
      ...attendance.shape,
      /** Their first open booking after this one. */
      nextBooking: appointment.pick({ id: true, startAt: true }).nullable(),
    })
    .nullable(),
  membership: membership.nullable(),
  /** Oldest first. */
  history: z.array(historyEntry),
  /** Set while the latest change can be undone by the caller. */
  undoableUntil: z.string().nullable(),
});

export const namedAppointment = appointment.extend({
  serviceName: z.string(),
  staffName: z.string(),
});

/** What a client gets for one of their own appointments. */
export const ownAppointment = namedAppointment.extend({
  salon: salon.pick({
    name: true,
    timeZone: true,
    currency: true,
    cancelCutoffHours: true,
  }),
});

const membershipCorrection = z.object({
  id: z.string(),
  membershipId: z.string(),
  at: z.string(),
  actorName: z.string(),
  visitsLeftBefore: z.int(),
  visitsLeft: z.int(),
  lastDayBefore: z.string(),
  lastDay: z.string(),
  /** Null once the client has been erased. */
  reason: z.string().nullable(),
});

/** Oldest first. */
const corrections = z.array(membershipCorrection);

export const clientCard = clientProfile.extend({
  ...attendance.shape,
  /** The service booked most often of late. */
  usualServiceId: z.string().nullable(),
  memberships: z.array(membership),
  corrections,
  /** The first page, latest first. A barber gets only their own. */
  appointments: z.array(namedAppointment),
  appointmentsNext: z.string().optional(),
});

export const savedClient = clientProfile.extend({
  /** Other clients with the same phone or e-mail. */
  mayAlreadyExist: z.array(clientProfile.pick({ id: true, name: true })),
});

export const paidMembership = membership.extend({
  payment: payment.nullable(),
});

/** What staff get for one membership. */
export const membershipDetail = paidMembership.extend({ corrections });

export type MembershipCorrection = z.infer<typeof membershipCorrection>;
export type JoinedSalon = z.infer<typeof joinedSalon>;
export type PublicSalon = z.infer<typeof publicSalon>;
export type CalendarAppointment = z.infer<typeof calendarAppointment>;
export type Calendar = z.infer<typeof calendar>;
export type Workload = z.infer<typeof workload>;
export type ListedAppointment = z.infer<typeof listedAppointment>;
export type StrandedAppointment = z.infer<typeof strandedAppointment>;
export type HistoryEntry = z.infer<typeof historyEntry>;
export type Attendance = z.infer<typeof attendance>;
export type AppointmentDetail = z.infer<typeof appointmentDetail>;
export type NamedAppointment = z.infer<typeof namedAppointment>;
export type OwnAppointment = z.infer<typeof ownAppointment>;
export type ClientCard = z.infer<typeof clientCard>;
export type SavedClient = z.infer<typeof savedClient>;
export type PaidMembership = z.infer<typeof paidMembership>;
