import {
  coveringMemberships,
  type ClientCard,
  type Service,
} from '@barbershop/core';
import { useState } from 'react';
import { useNow } from '@/hooks/use-now';
import { servicesWithIds, toggled } from '../choices/service-chips';
import { useServices } from '../data/use-team';

/** The services of a new booking: a suggestion, until the user picks their own. */
export function useServiceChoice(
  card: ClientCard | undefined,
  start: number,
  suits: (service: Service) => boolean,
) {
  const now = useNow();
  const coverOf = ({ id }: Service) =>
    coveringMemberships(
      card?.memberships ?? [],
      { serviceId: id, start },
      now,
    )[0];
  const offered = useServices().filter(
    (service) => service.active || coverOf(service),
  );
  const usual = offered.find(({ id }) => id === card?.usualServiceId);
  const covered = usual && coverOf(usual) ? usual : offered.find(coverOf);

  // Settled once, so that someone else's booking never swaps the service unasked.
  const [fallbackId] = useState(() => offered.find(suits)?.id);
  const suggestedId = (covered ?? usual)?.id ?? fallbackId;
  const [pickedIds, pick] = useState<string[]>();
  const chosen = servicesWithIds(
    offered,
    pickedIds ?? (suggestedId ? [suggestedId] : []),
  );
  const membership = covered && !chosen.some(coverOf) && coverOf(covered);

  return {
    offered,
    chosenIds: chosen.map(({ id }) => id),
    /** The first tap replaces the suggestion, and later ones add and remove. */
    toggle: (id: string) => pick(pickedIds ? toggled(pickedIds, id) : [id]),
    pick,
    /** What the client has prepaid, when it is none of the chosen services. */
    prepaid: membership ? { service: covered, membership } : undefined,
  };
}
