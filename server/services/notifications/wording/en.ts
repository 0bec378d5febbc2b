import { DELETED_CLIENT } from '@barbershop/core';
import type { NotificationTopic } from '../../../models';

export const en = {
  titles: {
    booked: 'Appointment booked',
    confirmed: 'Appointment confirmed',
    moved: 'Appointment moved',
    cancelled: 'Appointment cancelled',
    withdrawn: 'You cancelled your appointment',
    completed: 'Thank you for your visit',
    no_show: 'Missed appointment',
    edited: 'Appointment updated',
    restored: 'The last change to your appointment was undone',
    visit_returned: 'A visit is back on your membership',
    reminder: 'Appointment reminder',
    membership_expiring: 'Your membership ends soon',
    membership_exhausted: 'Your membership is used up',
    membership_refunded: 'Your membership was refunded',
    requested: 'New booking request',
    client_cancelled: 'A client cancelled',
  } satisfies Record<NotificationTopic, string>,
  withBarber: (services: string, barber: string) =>
    `${services} with ${barber}`,
  atSalon: (what: string, salon: string) => `${what} at ${salon}`,
  deletedClient: DELETED_CLIENT,
  reason: (reason: string) => `Reason: ${reason}`,
  visitRefunded: 'The membership for this visit was refunded.',
  salonClosed: 'The salon has closed.',
  payInSalon: (amount: string) =>
    `This visit is no longer on your membership: you pay in the salon (${amount}).`,
  expiring: (plan: string, salon: string, when: string) =>
    `${plan} at ${salon} ends on ${when}.`,
  visitsLeft: (count: number) =>
    `You have ${count} ${count === 1 ? 'visit' : 'visits'} left.`,
  exhausted: (plan: string, salon: string) =>
    `You have used the last visit of ${plan} at ${salon}.`,
  refunded: (plan: string, salon: string, amount: string) =>
    `${plan} at ${salon} has ended, with a refund of ${amount}.`,
  digest: (count: number) => `${count} booking updates`,
  phone: 'Phone',
  openApp: 'Open the app',
  getApp: 'Book and see your visits in the app',
  stopInApp: 'You can turn these e-mails off in the app, under Settings.',
  stopByLink: 'To stop these e-mails',
  stopByAsking: 'To stop these e-mails, tell the salon.',
};
