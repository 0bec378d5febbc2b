import type { ListedClient } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { shownPhone } from '@/i18n/shown-phone';
import { useSalon } from './use-account';
import { useFormat } from './use-format';

/** Gives the line under a client's name, which tells two of one name apart. */
export function useClientHint() {
  const { t } = useTranslation();
  const format = useFormat(useSalon());
  return ({
    phone,
    email,
    latestBookingAt,
    createdAt,
  }: Pick<ListedClient, 'phone' | 'email' | 'latestBookingAt' | 'createdAt'>) =>
    shownPhone(phone) ??
    email ??
    (latestBookingAt
      ? t('clientHint.booked', { when: format.moment(latestBookingAt) })
      : t('clientHint.added', { when: format.moment(createdAt) }));
}
