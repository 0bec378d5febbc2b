import type { CalendarAppointment } from '@barbershop/core';
import { StatusTag, Tag } from '@/components/tag';
import { hasArrived, useCalendarT } from './booking-label';

/** Where a booking stands, in words. An arrival says more than "Confirmed". */
export function BookingTags({ booking }: { booking: CalendarAppointment }) {
  const t = useCalendarT();
  const arrived = hasArrived(booking);
  return (
    <>
      {!(arrived && booking.status === 'confirmed') && (
        <StatusTag status={booking.status} />
      )}
      {arrived && <Tag icon="user-check" label={t('glance:arrived')} />}
      {booking.needsAttention && (
        <Tag tone="danger" icon="alert-triangle" label={t('needsAttention')} />
      )}
    </>
  );
}
