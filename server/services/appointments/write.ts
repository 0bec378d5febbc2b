/** The one way to change appointments, so that visits, history and notices always follow. */
import { toIso, type HistoryEntry } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { appointments } from '../../models';
import { anyOf, type AppointmentRow } from '../../models/queries/appointments';
import { isClient, type Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { recordHistory } from './history';
import { moveVisits } from './move-visits';
import { announce } from './notices';

interface Author {
  by: HistoryEntry['by'];
  actorStaffId: string | null;
}

export interface Deed extends Author {
  action: HistoryEntry['action'];
  /** Tells nobody. */
  silent?: boolean;
  /** Set on a delay, and on each move that it causes. */
  delayMin?: number;
  /** The bookings that a delay has moved. */
  movedIds?: string[];
}

export interface Step {
  /** Undefined for a new booking. */
  before: AppointmentRow | undefined;
  after: AppointmentRow;
}

export type Patch = PgUpdateSetSource<typeof appointments>;

export const authorOf = (actor: Actor): Author =>
  isClient(actor)
    ? { by: 'client', actorStaffId: null }
    : { by: 'staff', actorStaffId: actor.staffId };

/** A booking has one client, so only staff need telling apart. */
export function isAuthor(actor: Actor, event: Author): boolean {
  const { by, actorStaffId } = authorOf(actor);
  return event.by === by && event.actorStaffId === actorStaffId;
}

/** After these, a booking inside the reminder window gets no reminder. */
const ANNOUNCING: readonly Deed['action'][] = ['confirm', 'reschedule', 'undo'];

export async function updateBookings(
  change: SalonChange,
  bookings: readonly AppointmentRow[],
  deed: Deed,
  patch: Patch,
): Promise<AppointmentRow[]> {
  if (bookings.length === 0) return [];
  const now = toIso(change.now);
  const before = new Map(bookings.map((booking) => [booking.id, booking]));
  const updated = await change.tx
    .update(appointments)
    .set({
      ...patch,
      version: sql`${appointments.version} + 1`,
      updatedAt: now,
      ...(!deed.silent &&
        ANNOUNCING.includes(deed.action) && { announcedAt: now }),
    })
    .where(anyOf(appointments.id, [...before.keys()]))
    .returning();
  const steps = updated.map((after) => ({
    before: before.get(after.id),
    after,
  }));
  await followUp(change, steps, deed);
  return updated;
}

/** Does everything that goes with appointments having been written. */
export async function followUp(
  change: SalonChange,
  steps: readonly Step[],
  deed: Deed,
): Promise<void> {
  await recordHistory(change, steps, deed);
  if (!deed.silent) {
    await announce(change, steps, deed);
  }
  await moveVisits(change, steps);
}
