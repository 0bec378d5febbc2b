import type { Attendance } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { Text } from './text';

export function LastAttended({
  booking,
}: {
  booking: Attendance['lastVisit'];
}) {
  const { t } = useTranslation();
  const format = useFormat(useSalon());
  if (!booking) return null;
  return (
    <Text variant="caption">
      {t('lastVisit', {
        date: format.shortDate(booking.startAt),
        service: booking.serviceName,
        barber: booking.staffName,
      })}
    </Text>
  );
}
