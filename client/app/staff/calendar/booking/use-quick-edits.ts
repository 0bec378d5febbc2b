import {
  LIMITS,
  type CalendarAppointment,
  type ChangeOf,
  type Service,
} from '@barbershop/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { listTermsOf } from '../choices/booking-terms';
import { servicesWithIds } from '../choices/service-chips';
import { useServices, useTeam } from '../data/use-team';
import type { Delay } from './use-delay';
import { useRoom } from './use-room';

/** The services that a booking has, and the others that its barber can add. */
export function useServicesFor({
  staffId,
  serviceId,
  extraServiceIds,
}: CalendarAppointment) {
  const barber = useTeam().barbers.find(({ id }) => id === staffId);
  const ownIds = [serviceId, ...extraServiceIds];
  const services = useServices().filter(
    ({ id, active }) =>
      ownIds.includes(id) || (active && barber?.serviceIds.includes(id)),
  );
  return { ownIds, services };
}

interface Outlets {
  busy: boolean;
  save: (change: ChangeOf<'edit'>) => void;
  onNoRoom: (delay: Delay) => void;
}

/** The edits that one tap saves: a step of length, one more service, and overtime. */
export function useQuickEdits(
  booking: CalendarAppointment,
  { busy, save, onNoRoom }: Outlets,
) {
  const { currency } = useSalon();
  const room = useRoom(booking);
  const { ownIds, services } = useServicesFor(booking);
  // Steps that are tapped while one is being saved follow it as one change.
  const [length, setLength] = useState<{ wanted: number; sent?: number }>();
  const durationMin = length?.wanted ?? booking.durationMin;

  function grow(
    toMin: number,
    change: Omit<ChangeOf<'edit'>, 'action'>,
    added?: Service,
  ) {
    const minutes = room.delayFor(toMin);
    const { extraServiceIds, terms } = change;
    if (minutes)
      return onNoRoom({
        minutes,
        extras: { extraServiceIds, terms },
        addedName: added?.name,
      });
    room.proceed(toMin, (overtime) =>
      save({ action: 'edit', ...change, overtime }),
    );
  }

  function setDuration(wanted: number) {
    setLength({ wanted, sent: busy ? length?.sent : wanted });
    if (!busy) grow(wanted, { durationMin: wanted });
  }

  const catchUp = useEffectEvent(() => {
    if (!length) return;
    const wasSaved =
      (length.sent ?? booking.durationMin) === booking.durationMin;
    if (wasSaved && length.wanted !== booking.durationMin)
      setDuration(length.wanted);
    else setLength(undefined);
  });
  useEffect(() => {
    if (!busy) catchUp();
  }, [busy, length]);

  return {
    question: room.question,
    keepAsOvertime: room.canStay
      ? () => room.askToStay(() => save({ action: 'edit', overtime: true }))
      : undefined,
    durationMin,
    lengthen: (minutes: number) => setDuration(durationMin + minutes),
    addable:
      ownIds.length > LIMITS.extraServices
        ? []
        : services.filter(({ id }) => !ownIds.includes(id)),
    add: (service: Service) =>
      grow(
        booking.durationMin + service.durationMin,
        {
          extraServiceIds: [...booking.extraServiceIds, service.id],
          terms: {
            ...listTermsOf(servicesWithIds(services, [...ownIds, service.id])),
            currency,
          },
        },
        service,
      ),
  };
}

export type QuickEdits = ReturnType<typeof useQuickEdits>;
