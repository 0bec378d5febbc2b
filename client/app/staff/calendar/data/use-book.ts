import type { Appointment, BookingInput } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { asApiError, type ApiError } from '@/services/http';
import { bookingApi } from '@/store/api/booking';
import { useTeam } from './use-team';

export type BookingRequest = Omit<BookingInput, 'salonId'>;

/** Books for a client. The same request books once, however often it is sent. */
export function useBook(onBooked: (booking: Appointment) => void) {
  const { t } = useTranslation('calendar');
  const salon = useSalon();
  const format = useFormat(salon);
  const toast = useToast();
  const keyFor = useIdempotencyKey();
  const { nameOf } = useTeam();
  const [create, { isLoading }] = bookingApi.useCreateAppointmentMutation();
  const [failure, setFailure] = useState<{
    request: BookingRequest;
    error: ApiError;
  }>();

  async function book(request: BookingRequest, clientName: string) {
    const body = { ...request, salonId: salon.id };
    const { data, error } = await create({
      body,
      idempotencyKey: keyFor(body),
    });
    if (!data) return setFailure({ request, error: asApiError(error) });
    toast({
      text: t('toasts.booked', {
        name: clientName,
        when: format.moment(data.startAt),
        barber: nameOf(data.staffId),
      }),
    });
    onBooked(data);
  }

  return { book, busy: isLoading, failure };
}
