import { isOpen } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useSalon } from '@/hooks/use-account';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { useFormat } from '@/hooks/use-format';
import { itemsOf } from '@/store/api/base';
import { useMyAppointments } from '../use-my-records';

/** Names the bookings that the client already has that day. A parent may still book for a child. */
export function SameDayNotice({ startAt }: { startAt: string }) {
  const { t } = useTranslation(['booking', 'calendar']);
  const salon = useSalon();
  const format = useFormat(salon);
  const lines = itemsOf(useMyAppointments('upcoming').currentData)
    .filter(
      (other) =>
        isOpen(other) &&
        other.salonId === salon.id &&
        format.dateOf(other.startAt) === format.dateOf(startAt),
    )
    .map((other) =>
      t('calendar:withBarber', {
        when: `${serviceNamesOf(other)}, ${format.span(other)}`,
        barber: other.staffName,
      }),
    );
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="copy"
      message={t('new.twice')}
      detail={lines.join('\n')}
    />
  );
}
