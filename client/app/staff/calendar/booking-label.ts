import {
  clockOfMinute,
  type CalendarAppointment,
  type Range,
} from '@barbershop/core';
import type { TFunction } from 'i18next';
import { shownName } from '@/i18n/shown-name';
import { offeredIn, type Column } from './data/columns';

export type CalendarT = TFunction<['calendar', 'common']>;

export const clocksOf = ({ start, end }: Range) =>
  `${clockOfMinute(start)}–${clockOfMinute(end)}`;

/** "Marek Wójcik" is "Marek W." where there is little room. */
export function shortName(name: string): string {
  const [first = '', ...rest] = name.split(' ');
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial}.` : first;
}

/** All that colour and icons say about a booking, for a screen reader. */
export function bookingLabel(
  t: CalendarT,
  booking: CalendarAppointment,
  times: string,
  barber: string,
): string {
  return [
    shownName(booking.clientName),
    booking.serviceName,
    t('withBarber', { when: times, barber }),
    t(`common:status.${booking.status}`),
    booking.membershipId && t('onMembership'),
    booking.needsAttention && t('needsAttention'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Why a barber cannot be booked all day, if so. The longest block gives the reason. */
export function absenceLabel(t: CalendarT, column: Column): string | undefined {
  if (offeredIn(column).length > 0) return undefined;
  if (column.working.length === 0)
    return t(column.salonIsOpen ? 'grid.dayOff' : 'grid.closed');
  const [longest] = [...column.blocks].sort(
    (a, b) => b.end - b.start - (a.end - a.start),
  );
  return longest?.record.note ?? t('block.blocked');
}
