import type {
  AppointmentChange,
  ChangeOf,
} from '../api/endpoints/booking-inputs';
import type {
  Appointment,
  AppointmentStatus,
  StaffAppointment,
  VisitState,
} from '../api/records';
import { HOUR } from '../time/dates';
import { can, type ActorRole } from './permissions';

/** Only pending and confirmed appointments hold time, and a reserved visit. */
export const isOpen = ({ status }: { status: AppointmentStatus }) =>
  status === 'pending' || status === 'confirmed';

export const isOverdue = (
  appointment: Pick<Appointment, 'status' | 'startAt'>,
  now: number,
) => appointment.status === 'pending' && Date.parse(appointment.startAt) < now;

/** Exactly at the cutoff is still in time. */
export const isPastCutoff = (
  startAt: string,
  cutoffHours: number,
  now: number,
) => now > Date.parse(startAt) - cutoffHours * HOUR;

/** Whether the client, by cancelling now, would lose a prepaid visit. */
export const cancellationUsesVisit = (
  appointment: Pick<Appointment, 'status' | 'startAt' | 'freeCancellation'>,
  cutoffHours: number,
  now: number,
) =>
  !appointment.freeCancellation &&
  !isOverdue(appointment, now) &&
  isPastCutoff(appointment.startAt, cutoffHours, now);

export const STATUS_AFTER = {
  confirm: 'confirmed',
  cancel: 'cancelled',
  complete: 'completed',
  'no-show': 'no_show',
} as const satisfies Record<string, AppointmentStatus>;

export type StatusAction = keyof typeof STATUS_AFTER;

/** Undo is left out: it depends on the history, which only the server has. */
export type GuardedAction =
  Exclude<AppointmentChange['action'], 'undo'> | 'annotate' | 'delay';

/** An edit of only the note or the client, which a settled booking takes too. */
export function isAnnotation(request: AppointmentChange): boolean {
  if (request.action !== 'edit') return false;
  const { action, version, terms, ...fields } = request;
  const { note, clientProfileId, newClient, ...contents } = fields;
  const isGiven = (value: unknown) => value !== undefined;
  return (
    [note, clientProfileId, newClient].some(isGiven) &&
    !Object.values(contents).some(isGiven)
  );
}

type Subject = Pick<Appointment, 'status' | 'startAt' | 'visitState'>;

/** Why `role` cannot take `action` now, or null when they can. */
export function checkAction(
  appointment: Subject,
  action: GuardedAction,
  role: ActorRole,
  now: number,
): 'forbidden' | 'invalid_transition' | null {
  if (!mayTake(action, role)) return 'forbidden';
  return isPossible(appointment, action, role, now)
    ? null
    : 'invalid_transition';
}

export function mayTake(action: GuardedAction | 'undo', role: ActorRole) {
  if (action === 'return-visit') return can(role, 'manageMemberships');
  return action === 'cancel' || can(role, 'workCalendar');
}

function isPossible(
  appointment: Subject,
  action: GuardedAction,
  role: ActorRole,
  now: number,
) {
  const hasStarted = now >= Date.parse(appointment.startAt);
  switch (action) {
    case 'confirm':
      return appointment.status === 'pending';
    case 'cancel':
      // A request that was never answered can be withdrawn at any time.
      if (appointment.status === 'pending') return true;
      return isOpen(appointment) && (!hasStarted || can(role, 'workCalendar'));
    case 'complete':
    case 'no-show':
      return appointment.status === 'confirmed' && hasStarted;
    case 'reschedule':
    case 'edit':
    case 'arrive':
    case 'not-arrived':
      return isOpen(appointment);
    case 'delay':
      return appointment.status === 'confirmed';
    case 'annotate':
    case 'called':
      return true;
    case 'return-visit':
      return (
        appointment.visitState === 'used' && appointment.status !== 'completed'
      );
  }
}

/** Why a booking is left out when many are confirmed or settled at once, or null. */
export function checkBulkAction(
  appointment: Pick<Appointment, 'status' | 'startAt'> & {
    needsAttention: boolean;
  },
  action: StatusAction,
  now: number,
): 'needs_attention' | 'overdue' | null {
  if (action === 'cancel') return null;
  if (appointment.needsAttention) return 'needs_attention';
  return isOverdue(appointment, now) ? 'overdue' : null;
}

const keeps = <Value>(asked: Value | undefined, current: Value) =>
  asked === undefined || asked === current;

type Stored = StaffAppointment & { stranded: boolean };

function changesNothing(appointment: Stored, edit: ChangeOf<'edit'>) {
  const { action, version, terms, ...fields } = edit;
  const { extraServiceIds, newClient, overtime, ...plain } = fields;
  return (
    (isOpen(appointment) || isAnnotation(edit)) &&
    !newClient &&
    !(overtime && appointment.stranded) &&
    keeps(extraServiceIds?.join(), appointment.extraServiceIds.join()) &&
    (Object.keys(plain) as (keyof typeof plain)[]).every((name) =>
      keeps(plain[name], appointment[name]),
    )
  );
}

/** True when what `request` asks for is already so. Undo needs the history. */
export function isAlreadyDone(
  appointment: Stored,
  request: AppointmentChange,
): boolean {
  switch (request.action) {
    case 'reschedule':
      return (
        isOpen(appointment) &&
        request.startAt === appointment.startAt &&
        keeps(request.staffId, appointment.staffId)
      );
    case 'edit':
      return changesNothing(appointment, request);
    case 'arrive':
      return appointment.arrivedAt !== null;
    case 'not-arrived':
      return appointment.arrivedAt === null;
    case 'called':
      return appointment.previousStartAt === null;
    case 'return-visit':
      return appointment.visitState === 'returned';
    case 'undo':
      return false;
    default:
      return appointment.status === STATUS_AFTER[request.action];
  }
}

/** Where a membership visit stands once `action` has been taken. */
export function visitStateAfter(
  action: StatusAction,
  { isLateClientCancel }: { isLateClientCancel: boolean },
): VisitState {
  if (action === 'confirm') return 'reserved';
  return action === 'cancel' && !isLateClientCancel ? 'released' : 'used';
}
