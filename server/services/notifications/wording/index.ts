import {
  formatMoment,
  formatPrice,
  type Locale,
  type Notification,
} from '@barbershop/core';
import type {
  BookingFacts,
  MembershipFacts,
  NotificationRow,
} from '../../../models';
import { isForStaff } from '../topics';
import { en } from './en';
import { pl } from './pl';

export const WORDS = { en, pl };

const momentOf = ({ startAt, facts }: NotificationRow, locale: Locale) =>
  startAt ? formatMoment(Date.parse(startAt), facts.timeZone, locale) : '';

/** "Cut + Beard trim with Adam". */
export function describeBooking(facts: BookingFacts, locale: Locale) {
  const services = facts.services.join(' + ');
  if (!facts.barber) return services;
  return WORDS[locale].withBarber(services, facts.barber);
}

function aboutBooking(
  row: NotificationRow,
  facts: BookingFacts,
  locale: Locale,
) {
  const words = WORDS[locale];
  const booking = describeBooking(facts, locale);
  const what = isForStaff(row.topic)
    ? `${facts.client ?? words.deletedClient}: ${booking}`
    : words.atSalon(booking, facts.salon);
  return [
    `${what}, ${momentOf(row, locale)}.`,
    facts.toPayMinor !== undefined &&
      words.payInSalon(formatPrice(facts.toPayMinor, facts.currency, locale)),
    facts.isRefunded && words.visitRefunded,
    facts.hasSalonClosed && words.salonClosed,
    facts.reason && words.reason(facts.reason),
  ];
}

function aboutMembership(
  row: NotificationRow,
  { plan, salon, currency, visitsLeft, refundedMinor }: MembershipFacts,
  locale: Locale,
) {
  const words = WORDS[locale];
  if (row.topic === 'membership_exhausted')
    return [words.exhausted(plan, salon)];
  if (row.topic === 'membership_refunded') {
    const amount = formatPrice(refundedMinor, currency, locale);
    return [words.refunded(plan, salon, amount)];
  }
  return [
    words.expiring(plan, salon, momentOf(row, locale)),
    visitsLeft > 0 && words.visitsLeft(visitsLeft),
  ];
}

/** In the reader's language and on the salon's clock. */
export function toNotification(
  row: NotificationRow,
  locale: Locale,
): Omit<Notification, 'userId'> {
  const { id, salonId, kind, refId, sendAt, sentAt, topic, facts } = row;
  const sentences =
    'plan' in facts
      ? aboutMembership(row, facts, locale)
      : aboutBooking(row, facts, locale);
  const title = WORDS[locale].titles[topic];
  const body = sentences.filter(Boolean).join(' ');
  return { id, salonId, kind, refId, title, body, sendAt, sentAt };
}
