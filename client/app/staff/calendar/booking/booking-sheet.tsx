import type { AppointmentDetail, CalendarAppointment } from '@barbershop/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { asApiError } from '@/services/http';
import { calendarApi } from '@/store/api/calendar';
import { BookingPages } from './booking-pages';

interface Props {
  id: string;
  /** The booking as it was tapped. Without it, `onLocated` tells where it is once loaded. */
  seen: CalendarAppointment | undefined;
  /** Opens on Running late by these minutes. */
  lateBy?: number;
  onLocated: (detail: AppointmentDetail) => void;
  /** Back to the list that it was opened from. */
  onBack: (() => void) | undefined;
  onClose: () => void;
}

/** Shows the calendar's copy of a booking at once, and the rest when it has loaded. */
export function BookingSheet({ id, seen, onLocated, ...props }: Props) {
  const { t } = useTranslation('booking');
  const query = calendarApi.useGetBookingQuery({ appointmentId: id });
  const detail = query.currentData;
  const booking =
    detail && detail.version >= (seen?.version ?? 0) ? detail : seen;
  const hasLeftColumn =
    query.error && asApiError(query.error).code === 'forbidden';

  const loaded = detail !== undefined;
  const locate = useEffectEvent(() => detail && !seen && onLocated(detail));
  useEffect(() => void locate(), [loaded]);

  if (booking && !hasLeftColumn)
    return <BookingPages {...props} booking={booking} query={query} />;
  return (
    <Sheet docks title={t('detail.title')} onClose={props.onClose}>
      {hasLeftColumn ? (
        <EmptyState icon="users" title={t('detail.withColleague')} />
      ) : (
        <NoData query={query} />
      )}
    </Sheet>
  );
}
