import type { Membership, VisitState } from '../api/records';
import type { HistoryEntry } from '../api/views';
import { MINUTE } from '../time/dates';
import { overlaps } from '../time/ranges';
import { LIMITS } from './limits';
import { visitsLeft } from './membership';
import type { BusyTime } from './schedule';

const UNDOABLE: readonly HistoryEntry['action'][] = [
  'reschedule',
  'cancel',
  'complete',
  'no-show',
  'delay',
];

/** The last moment at which a booking's latest change can be undone, or null. */
export function undoDeadline(
  latest: Pick<HistoryEntry, 'action' | 'by' | 'at' | 'delayMin'>,
  now: number,
): number | null {
  if (latest.by !== 'staff' || !UNDOABLE.includes(latest.action)) return null;
  // A pushed booking goes back only with the one that ran late.
  if (latest.action === 'reschedule' && latest.delayMin) return null;
  const deadline = Date.parse(latest.at) + LIMITS.undoMinutes * MINUTE;
  return now <= deadline ? deadline : null;
}

/**
 * True when the place that an undo goes back to has been taken meanwhile. A
 * block from before the undone change does not count: the booking sat under it.
 */
export function isPlaceLost(
  busyTimes: readonly BusyTime[],
  place: BusyTime,
  undoneRevision: number,
): boolean {
  return busyTimes.some(
    (busy) =>
      busy.id !== place.id &&
      (busy.staffId === null || busy.staffId === place.staffId) &&
      overlaps(busy, place) &&
      (busy.revision ?? Infinity) > undoneRevision,
  );
}

/** Whether an undo can reserve a visit again. Expiry is no bar: it was booked in time. */
export function canReserveAgain(
  membership: Pick<
    Membership,
    'status' | 'visitsTotal' | 'visitsUsed' | 'visitsReserved'
  >,
  visitState: VisitState | null,
): boolean {
  if (visitState === 'reserved' || visitState === 'used') return true;
  return membership.status !== 'refunded' && visitsLeft(membership) >= 1;
}
