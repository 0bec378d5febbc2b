import {
  mainPriceMinor,
  type Extra,
  type OwnAppointment,
  type Salon,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from './use-format';

type Billed = Pick<
  OwnAppointment,
  | 'serviceId'
  | 'serviceName'
  | 'extras'
  | 'priceMinor'
  | 'toPayMinor'
  | 'membershipId'
  | 'status'
>;

interface BillLine extends Omit<Extra, 'durationMin'> {
  isPrepaid?: boolean;
}

/** The main service, then the extra ones. */
export const billLinesOf = (booking: Billed): BillLine[] => [
  {
    serviceId: booking.serviceId,
    name: booking.serviceName,
    priceMinor: mainPriceMinor(booking),
    isPrepaid: booking.membershipId !== null,
  },
  ...booking.extras,
];

/** "Haircut + Beard trim". */
export const serviceNamesOf = ({
  serviceName,
  extras,
}: Pick<Billed, 'serviceName' | 'extras'>) =>
  [serviceName, ...extras.map(({ name }) => name)].join(' + ');

/** What is prepaid and what is to pay, in the same words for staff and for the client. */
export function useBillWording(salon: Pick<Salon, 'timeZone' | 'currency'>) {
  const { t } = useTranslation('booking');
  const format = useFormat(salon);
  return {
    amount: ({ isPrepaid, priceMinor }: BillLine) =>
      isPrepaid ? t('bill.prepaid') : format.price(priceMinor),
    /** A booking that did not take place has none. */
    total({ status, toPayMinor }: Billed) {
      if (status === 'cancelled' || status === 'no_show') return undefined;
      return toPayMinor > 0
        ? t('bill.toPay', { amount: format.price(toPayMinor) })
        : t('bill.nothingToPay');
    },
  };
}
