import {
  toIso,
  walkInWindow,
  type Appointment,
  type Place,
  type Service,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { useBookedTwice } from '../choices/booked-twice';
import { listTermsOf, needOfServices } from '../choices/booking-terms';
import {
  NOBODY_YET,
  clientFieldsOf,
  isTyped,
  type ClientChoice,
} from '../choices/client-picker';
import { servicesWithIds } from '../choices/service-chips';
import { useClientCard } from '../choices/use-client-card';
import { usePayment } from '../choices/use-payment';
import { useBook } from '../data/use-book';
import { useFit } from '../find-time/use-fit';
import type { Draft } from '../panels';
import { useServiceChoice } from './use-service-choice';

/** A booking being entered: the choices so far, what follows from them, and whether it can be booked. */
export function useBookingDraft(
  { place: pressed, clientId }: Draft,
  onBooked: (booking: Appointment) => void,
) {
  const { t } = useTranslation('booking');
  const { timeZone, currency } = useSalon();
  const now = useNow();
  const window = walkInWindow(now, timeZone);
  const write = useBook(onBooked);
  const [place, setPlace] = useState(pressed);
  const [shortenedMin, shorten] = useState<number>();
  const [client, setClient] = useState<ClientChoice>(
    clientId ? { kind: 'known', id: clientId } : NOBODY_YET,
  );
  const [lacksClient, setLacksClient] = useState(false);

  const knownId = client.kind === 'known' ? client.id : undefined;
  const cardQuery = useClientCard(knownId);
  const card = cardQuery.currentData;
  const twice = useBookedTwice(knownId, place?.start);
  const fit = useFit(place);

  /** Why this service alone would not do at the place. */
  function hintOf(service: Service) {
    const { id: serviceId, durationMin } = service;
    const refusal = fit.refusalOf({ serviceId, durationMin, window });
    if (refusal === 'staff_unavailable') return t('services.notOffered');
    return refusal === 'slot_taken' && !write.busy
      ? t('services.noRoom')
      : undefined;
  }

  const start = place?.start ?? now;
  const services = useServiceChoice(
    card,
    start,
    (service) => pressed !== undefined && !hintOf(service),
  );
  const payment = usePayment({
    memberships: card?.memberships,
    serviceIds: services.chosenIds,
    start,
  });
  const chosen = servicesWithIds(services.offered, payment.serviceIds);
  const whole = needOfServices(chosen, window);
  const need = whole && {
    ...whole,
    durationMin: shortenedMin ?? whole.durationMin,
  };
  // Its own booking can arrive before the answer does, and would look like a clash.
  const problem = need && !write.busy ? fit.problemOf(need) : undefined;

  function submit() {
    if (!place || !need) return;
    if (client.kind === 'searching') return setLacksClient(true);
    const name = client.kind === 'new' ? client.name : card?.name;
    fit.proceed(need, (overtime) =>
      write.book(
        {
          ...(clientFieldsOf(client) ?? { noName: true }),
          serviceId: need.serviceId,
          extraServiceIds: payment.serviceIds.slice(1),
          staffId: place.staffId,
          startAt: toIso(place.start),
          membershipId: payment.membershipId,
          durationMin: shortenedMin,
          overtime,
          terms: { ...listTermsOf(chosen), currency },
        },
        name ?? t('client.noName'),
      ),
    );
  }

  /** Another place or service leaves the last refusal, and a shortening, behind. */
  const anew =
    <Value>(set: (value: Value) => void) =>
    (value: Value) => {
      write.reset();
      shorten(undefined);
      set(value);
    };

  return {
    write,
    place,
    setPlace: anew<Place | undefined>(setPlace),
    services: {
      ...services,
      toggle: anew(services.toggle),
      pick: anew(services.pick),
    },
    hintOf,
    need,
    shorten,
    fit,
    problem,
    client,
    setClient(next: ClientChoice) {
      setClient(next);
      setLacksClient(false);
      payment.choose(undefined);
    },
    lacksClient,
    cardQuery,
    twice,
    payment,
    isTyped: isTyped(client),
    canSubmit:
      Boolean(place && need && (card || !knownId)) &&
      !problem &&
      !payment.needsChoice &&
      !twice.isChecking,
    submit,
  };
}

export type BookingDraft = ReturnType<typeof useBookingDraft>;
