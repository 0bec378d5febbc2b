import type { AppointmentStatus, Locale } from '@barbershop/core';
import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
import type { Mail } from '../../../adapters/mail';
import type { NotificationRow } from '../../../models';
import { isForStaff } from '../topics';
import { WORDS, describeBooking } from '.';

const EVENT_STATUSES: Partial<Record<AppointmentStatus, ICalEventStatus>> = {
  pending: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
};

interface Invitation {
  from: string;
  to: string;
  locale: Locale;
  location: string;
  description: string;
}

/** A booking keeps its UID and its version rises, so a calendar holds one event for it. */
export function calendarEvent(
  { refId, topic, startAt, sendAt, facts }: NotificationRow,
  { from, to, locale, location, description }: Invitation,
): Mail['calendar'] {
  if ('plan' in facts || isForStaff(topic) || !startAt) return undefined;
  const status = EVENT_STATUSES[facts.status];
  if (!status) return undefined;
  // Calendars update and remove only events that have an organiser and an attendee.
  const { CANCEL, REQUEST } = ICalCalendarMethod;
  const method = facts.status === 'cancelled' ? CANCEL : REQUEST;
  const calendar = ical({ method, prodId: '//Barbershop//Appointments//EN' });
  calendar.createEvent({
    id: refId,
    sequence: facts.version,
    stamp: new Date(sendAt),
    start: new Date(startAt),
    end: new Date(facts.endAt),
    status,
    summary: WORDS[locale].atSalon(describeBooking(facts, locale), facts.salon),
    location,
    description,
    organizer: { name: facts.salon, email: from },
    attendees: [
      { email: to, rsvp: false, status: ICalAttendeeStatus.ACCEPTED },
    ],
  });
  return { method, content: calendar.toString() };
}
