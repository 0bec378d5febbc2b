import { isOpen, records } from '@barbershop/core';
import { isEqual } from 'es-toolkit/predicate';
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
  undo: 'restored',
  'return-visit': 'visit_returned',
};

const SEEN_BY_CLIENT = records.appointment
  .omit({ version: true, updatedAt: true })
  .keyof().options;

/** A booking that has just been given its client is new to them. */
function topicOfEdit({ before, after }: Step): BookingTopic | undefined {
  if (!isOpen(after)) return undefined;
  if (!before?.clientProfileId) return 'booked';
  const looksTheSame = SEEN_BY_CLIENT.every((name) =>
    isEqual(before[name], after[name]),
  );
  return looksTheSame ? undefined : 'edited';
}

function newsOf(step: Step, deed: Deed): BookingNews[] {
  const { before, after } = step;
  const { id } = after;
  if (deed.by !== 'client') {
    const topic =
      deed.action === 'edit' ? topicOfEdit(step) : CLIENT_TOPICS[deed.action];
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
