import type { Appointment, BookingInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { bookingApi } from '@/store/api/booking';
import { useTeam } from './use-team';

export type BookingRequest = Omit<BookingInput, 'salonId'>;

/** Books for a client. The same request books once, however often it is sent. */
export function useBook(onBooked: (booking: Appointment) => void) {
  const { t } = useTranslation('calendar');
  const salon = useSalon();
  const format = useFormat(salon);
  const { nameOf } = useTeam();
  const write = useWrite({ inline: true });

  const book = (request: BookingRequest, clientName: string) =>
    write.send(
      bookingApi.endpoints.createAppointment,
      { body: { ...request, salonId: salon.id } },
      {
        done: ({ startAt, staffId }) =>
          t('toasts.booked', {
            name: clientName,
            when: format.moment(startAt),
            barber: nameOf(staffId),
          }),
        onDone: onBooked,
      },
    );

  return { ...write, book };
}
