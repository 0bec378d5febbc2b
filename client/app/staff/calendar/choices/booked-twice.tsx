import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { staffBookingApi } from '@/store/api/staff-booking';

/** Names the bookings that a client already has on the day of `start`. */
export function useBookedTwice(
  clientId: string | null | undefined,
  start: number | undefined,
) {
  const { t } = useTranslation(['booking', 'calendar']);
  const salon = useSalon();
  const format = useFormat(salon);
  const { currentData, isFetching } = staffBookingApi.useListSameDayQuery(
    clientId && start
      ? {
          salonId: salon.id,
          itemId: clientId,
          query: { date: format.dateOf(start) },
        }
      : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const lines = (currentData?.items ?? []).map((other) => {
    const when = t('calendar:withBarber', {
      when: format.span(other),
      barber: other.staffName ?? t('new.colleague'),
    });
    return [other.serviceName, when].filter(Boolean).join(', ');
  });
  return {
    isChecking: isFetching && !currentData,
    notice: lines.length > 0 && (
      <Notice
        tone="warning"
        icon="copy"
        message={t('new.twice')}
        detail={lines.join('\n')}
      />
    ),
  };
}
