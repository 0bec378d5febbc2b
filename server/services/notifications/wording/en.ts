import type { NotificationTopic } from '../../../models';

interface Booking {
  salon: string;
  service: string;
  barber: string;
  client: string;
  when: string;
}

export const en = {
  titles: {
    booked: 'Appointment booked',
    confirmed: 'Appointment confirmed',
    moved: 'Appointment moved',
    cancelled: 'Appointment cancelled',
    completed: 'Thank you for your visit',
    no_show: 'Missed appointment',
    edited: 'Appointment updated',
    restored: 'The last change to your appointment was undone',
    visit_returned: 'A visit is back on your membership',
    reminder: 'Appointment reminder',
    membership_expiring: 'Your membership ends soon',
    membership_exhausted: 'Your membership is used up',
    requested: 'New booking request',
    client_cancelled: 'A client cancelled',
  } satisfies Record<NotificationTopic, string>,
  forClient: ({ service, barber, salon, when }: Booking) =>
    `${service} with ${barber} at ${salon}, ${when}.`,
  forStaff: ({ client, service, barber, when }: Booking) =>
    `${client}: ${service} with ${barber}, ${when}.`,
  reason: (reason: string) => `Reason: ${reason}`,
  refunded: 'The membership for this visit was refunded.',
  expiring: (plan: string, salon: string, when: string) =>
    `${plan} at ${salon} ends on ${when}.`,
  visitsLeft: (count: number) =>
    `You have ${count} ${count === 1 ? 'visit' : 'visits'} left.`,
  exhausted: (plan: string, salon: string) =>
    `You have used the last visit of ${plan} at ${salon}.`,
  mailFooter: 'You can turn these e-mails off in the app, under Settings.',
};
