import {
  LIMITS,
  type CalendarAppointment,
  type ChangeOf,
  type Service,
} from '@barbershop/core';
import { useRef, useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { listTermsOf } from '../choices/booking-terms';
import { servicesWithIds } from '../choices/service-chips';
import { useServices, useTeam } from '../data/use-team';
import type { SaveInPlace } from './page-props';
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
  save: SaveInPlace;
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
  // In a ref as well as in state, so that a save under way sees later taps.
  const wanted = useRef(0);
  const [steppedMin, setSteppedMin] = useState<number>();
  const durationMin = steppedMin ?? booking.durationMin;

  function grow(
    from: CalendarAppointment,
    toMin: number,
    change: Omit<ChangeOf<'edit'>, 'action'>,
    addedName?: string,
  ) {
    const minutes = room.delayFor(toMin, from.durationMin);
    const { extraServiceIds, terms } = change;
    if (minutes)
      return void onNoRoom({
        minutes,
        extras: { extraServiceIds, terms },
        addedName,
      });
    return room.proceed(toMin, (overtime) =>
      save({ action: 'edit', ...change, overtime }, from.version),
    );
  }

  /** Steps that are tapped while one is being saved follow it as one change. */
  async function lengthen(minutes: number) {
    wanted.current = durationMin + minutes;
    setSteppedMin(wanted.current);
    if (steppedMin !== undefined) return;
    let saved: CalendarAppointment | undefined = booking;
    while (saved && saved.durationMin !== wanted.current)
      saved = await grow(saved, wanted.current, {
        durationMin: wanted.current,
      });
    setSteppedMin(undefined);
  }

  return {
    question: room.question,
    keepAsOvertime: room.canStay
      ? () => room.askToStay(() => save({ action: 'edit', overtime: true }))
      : undefined,
    durationMin,
    canStep: !busy || steppedMin !== undefined,
    lengthen,
    addable:
      ownIds.length > LIMITS.extraServices
        ? []
        : services.filter(({ id }) => !ownIds.includes(id)),
    add: (service: Service) =>
      grow(
        booking,
        booking.durationMin + service.durationMin,
        {
          extraServiceIds: [...booking.extraServiceIds, service.id],
          terms: {
            ...listTermsOf(servicesWithIds(services, [...ownIds, service.id])),
            currency,
          },
        },
        service.name,
      ),
  };
}

export type QuickEdits = ReturnType<typeof useQuickEdits>;
