import type { BookingTopic } from '../../models';
import {
  queueBookingNotices,
  type BookingNews,
} from '../notifications/booking-notices';
import type { SalonChange } from '../salon-change';
import type { Deed, Step } from './write';

const CLIENT_TOPICS: Partial<Record<Deed['action'], BookingTopic>> = {
  create: 'booked',
  confirm: 'confirmed',
  reschedule: 'moved',
  cancel: 'cancelled',
  complete: 'completed',
  'no-show': 'no_show',
  edit: 'edited',
  undo: 'restored',
  'return-visit': 'visit_returned',
};

function newsOf({ before, after }: Step, deed: Deed): BookingNews[] {
  const { id } = after;
  if (deed.by !== 'client') {
    const topic = CLIENT_TOPICS[deed.action];
    const hasLeftMembership = !!before?.membershipId && !after.membershipId;
    const previousStartAt = before?.startAt;
    return topic ? [{ id, topic, previousStartAt, hasLeftMembership }] : [];
  }
  if (!before) return [{ id, topic: 'requested' }];
  const news: BookingNews[] = [{ id, topic: 'client_cancelled' }];
  // Until the salon has touched a request, no mail has put it in their calendar.
  const wasMailed = before.source === 'staff' || before.version > 1;
  return wasMailed ? [...news, { id, topic: 'withdrawn' }] : news;
}

/** Tells the other side: staff of what a client did, and a client of the rest. */
export const announce = (
  { tx, now }: SalonChange,
  steps: readonly Step[],
  deed: Deed,
) =>
  queueBookingNotices(
    tx,
    steps.flatMap((step) => newsOf(step, deed)),
    now,
  );
