import { formatMoment, visitsLeft, type Notification } from '@barbershop/core';
import type { Mail } from '../../../adapters/mail';
import { isForStaff, type Subject } from '../subjects';
import { en } from './en';
import { pl } from './pl';

const wordsFor = ({ recipient }: Subject) => ({ en, pl })[recipient.locale];

const moment = ({ salon, recipient }: Subject, instant: string | null) =>
  instant &&
  formatMoment(Date.parse(instant), salon.timeZone, recipient.locale);

function whyCancelled(subject: Subject) {
  const { booking, membership } = subject;
  const words = wordsFor(subject);
  if (booking?.cancelReason) return words.reason(booking.cancelReason);
  return membership?.status === 'refunded' ? words.refunded : null;
}

function aboutBooking(subject: Subject) {
  const { topic, startAt } = subject.notification;
  const words = wordsFor(subject);
  const describe = isForStaff(topic) ? words.forStaff : words.forClient;
  const isCancellation = topic === 'cancelled' || topic === 'client_cancelled';
  return [
    describe({
      salon: subject.salon.name,
      service: subject.serviceName ?? '',
      barber: subject.barberName ?? '',
      client: subject.clientName ?? '',
      when: moment(subject, startAt) ?? '',
    }),
    isCancellation ? whyCancelled(subject) : null,
  ];
}

function aboutMembership(subject: Subject) {
  const { membership, salon, notification } = subject;
  if (!membership) return [];
  const words = wordsFor(subject);
  const plan = membership.planSnapshot.name;
  if (notification.topic === 'membership_exhausted')
    return [words.exhausted(plan, salon.name)];
  const left = visitsLeft(membership);
  return [
    words.expiring(
      plan,
      salon.name,
      moment(subject, membership.expiresAt) ?? '',
    ),
    left > 0 ? words.visitsLeft(left) : null,
  ];
}

/** In the recipient's language and on the salon's clock. */
export function toNotification(subject: Subject): Notification {
  const { topic, startAt, position, pushPosition, ...record } =
    subject.notification;
  const sentences = subject.booking
    ? aboutBooking(subject)
    : aboutMembership(subject);
  return {
    ...record,
    title: wordsFor(subject).titles[topic],
    body: sentences.filter(Boolean).join(' '),
  };
}

export function toMail(subject: Subject): Mail {
  const { title, body } = toNotification(subject);
  return {
    to: subject.recipient.email,
    subject: `${subject.salon.name}: ${title}`,
    text: `${title}\n\n${body}\n\n${wordsFor(subject).mailFooter}\n`,
  };
}
