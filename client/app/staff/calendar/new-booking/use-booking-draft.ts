import {
  MINUTE,
  coveringMemberships,
  toIso,
  type Appointment,
  type Place,
  type Service,
} from '@barbershop/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { clientsApi } from '@/store/api/clients';
import { useBook, type BookingRequest } from '../data/use-book';
import { useServices } from '../data/use-team';
import { useMembershipChoice } from '../membership-choice';
import type { ClientChoice } from './client-picker';
import { useFit } from './use-fit';

/** A walk-in being entered: the choices so far, what follows from them, and whether it can be booked. */
export function useBookingDraft(
  initial: Place,
  clientId: string | undefined,
  onBooked: (booking: Appointment) => void,
) {
  const salon = useSalon();
  const now = useNow();
  const allServices = useServices();
  const { book, busy, unknown, error, reset } = useBook(onBooked);
  const [place, setPlace] = useState(initial);
  const [client, setClient] = useState<ClientChoice>(
    clientId
      ? { kind: 'known', id: clientId }
      : { kind: 'searching', text: '' },
  );
  const fit = useFit(place);
  const cardQuery = clientsApi.useGetClientQuery(
    client.kind === 'known'
      ? { salonId: salon.id, itemId: client.id }
      : skipToken,
  );
  const card = client.kind === 'known' ? cardQuery.currentData : undefined;

  const coveringFor = (serviceId: string) =>
    coveringMemberships(
      card?.memberships ?? [],
      { serviceId, start: place.start },
      now,
    );
  const services = allServices.filter(
    ({ id, active }) => active || coveringFor(id).length > 0,
  );
  // Settled once, so that someone else's booking never swaps the service unasked.
  const [fallbackId] = useState(
    () => services.find((option) => !fit.refusalOf(option))?.id,
  );
  const [pickedId, pickService] = useState<string>();
  const service: Service | undefined =
    [pickedId, card?.usualServiceId, fallbackId]
      .map((id) => services.find((option) => option.id === id))
      .find(Boolean) ?? services[0];
  const payment = useMembershipChoice(service ? coveringFor(service.id) : []);

  const startAt = toIso(place.start);

  function requestOf(): BookingRequest | undefined {
    if (!service) return undefined;
    const visit = { serviceId: service.id, staffId: place.staffId, startAt };
    if (client.kind === 'new')
      return {
        ...visit,
        newClient: { name: client.name, phone: client.phone },
      };
    if (!card) return undefined;
    return {
      ...visit,
      clientProfileId: card.id,
      membershipId: payment.chosenId,
    };
  }
  const request = requestOf();

  return {
    place,
    setPlace(next: typeof place) {
      reset();
      setPlace(next);
    },
    client,
    setClient,
    card,
    cardQuery,
    services,
    service,
    pickService,
    payment,
    fit,
    busy,
    isUnanswered: unknown,
    error,
    refusal: service && !busy ? fit.refusalOf(service) : null,
    times: service && {
      startAt,
      endAt: toIso(place.start + service.durationMin * MINUTE),
    },
    isTyped:
      client.kind === 'new' ||
      (client.kind === 'searching' && client.text.trim() !== ''),
    submit:
      request &&
      (() => book(request, card?.name ?? request.newClient?.name ?? '')),
  };
}

export type BookingDraft = ReturnType<typeof useBookingDraft>;
