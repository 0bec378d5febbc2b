import type { AppointmentChange } from '../api/endpoints/appointments';
import type {
  Appointment,
  AppointmentStatus,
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

export const STATUS_AFTER = {
  confirm: 'confirmed',
  cancel: 'cancelled',
  complete: 'completed',
  'no-show': 'no_show',
} as const satisfies Record<string, AppointmentStatus>;

export type StatusAction = keyof typeof STATUS_AFTER;

/** Undo is left out: it depends on the history, which only the server has. */
export type GuardedAction =
  StatusAction | 'reschedule' | 'edit' | 'return-visit';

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
      return isOpen(appointment) && (!hasStarted || can(role, 'workCalendar'));
    case 'complete':
    case 'no-show':
      return appointment.status === 'confirmed' && hasStarted;
    case 'reschedule':
    case 'edit':
      return isOpen(appointment);
    case 'return-visit':
      return (
        appointment.visitState === 'used' && appointment.status !== 'completed'
      );
  }
}

/** True when what `request` asks for is already so. Undo needs the history. */
export function isAlreadyDone(
  appointment: Appointment,
  request: AppointmentChange,
): boolean {
  const keeps = <Value>(asked: Value | undefined, current: Value) =>
    asked === undefined || asked === current;
  switch (request.action) {
    case 'reschedule':
      return (
        isOpen(appointment) &&
        request.startAt === appointment.startAt &&
        keeps(request.staffId, appointment.staffId)
      );
    case 'edit':
      return (
        isOpen(appointment) &&
        keeps(request.serviceId, appointment.serviceId) &&
        keeps(request.membershipId, appointment.membershipId)
      );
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
