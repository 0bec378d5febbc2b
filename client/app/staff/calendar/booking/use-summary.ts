import type { CalendarAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { useFormat } from '@/hooks/use-format';
import { useTeam } from '../data/use-team';

/** "Haircut + Beard trim · Today 10:45 with Adam". */
export function useSummary(booking: CalendarAppointment) {
  const { t } = useTranslation('calendar');
  const when = useFormat(useSalon()).moment(booking.startAt);
  const barber = useTeam().nameOf(booking.staffId);
  return `${serviceNamesOf(booking)} · ${t('withBarber', { when, barber })}`;
}
