import { coveringMemberships, type Membership } from '@barbershop/core';
import { useState } from 'react';
import { useNow } from '@/hooks/use-now';

interface Subject {
  memberships: Membership[] | undefined;
  serviceIds: string[];
  start: number;
  /** What the user expects to pay with: null is the salon. Left out, it is what expires first. */
  expectedId?: string | null;
  /** The membership whose visit this booking has already reserved. */
  membershipId?: string | null;
}

/** How a booking is paid for, and so which of its services is the main one. */
export function usePayment({
  memberships = [],
  serviceIds,
  expectedId,
  ...booking
}: Subject) {
  const now = useNow();
  const [pickedId, choose] = useState<string | null>();
  const wantedId = pickedId === undefined ? expectedId : pickedId;
  const coveringFor = (serviceId: string) =>
    coveringMemberships(memberships, { ...booking, serviceId }, now);
  const covering = [...new Set(serviceIds.flatMap(coveringFor))];
  const chosen =
    wantedId === null
      ? undefined
      : (covering.find(({ id }) => id === wantedId) ?? covering[0]);

  const [lastShownId, setLastShownId] = useState(expectedId);
  if (chosen && chosen.id !== lastShownId) setLastShownId(chosen.id);

  const serviceIn = (membership: Membership | undefined) =>
    serviceIds.find((id) => membership?.planSnapshot.serviceIds.includes(id));
  const isUncovered = serviceIds.length > 0 && covering.length === 0;
  const lost = memberships.find(({ id }) => isUncovered && id === lastShownId);
  const mainId = serviceIn(chosen);

  return {
    covering,
    membershipId: chosen?.id ?? null,
    /** The main one first. */
    serviceIds: mainId ? [...new Set([mainId, ...serviceIds])] : serviceIds,
    choose,
    isCovered: (id: string) => coveringFor(id).length > 0,
    /** A membership that the user would expect to pay, but that cannot. */
    unusable:
      lost ??
      memberships.find(
        (own) => isUncovered && own.status === 'active' && serviceIn(own),
      ),
    /** Whether it is only the choice of services that the unusable one does not cover. */
    isOtherService: lost !== undefined && !serviceIn(lost),
    /** A prepaid visit never turns into one to pay for until the user has said so. */
    needsChoice: wantedId !== null && serviceIn(lost) !== undefined,
  };
}

export type Payment = ReturnType<typeof usePayment>;
