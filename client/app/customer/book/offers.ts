import {
  coveringMemberships,
  type Membership,
  type Salon,
  type Service,
  type StaffMember,
} from '@barbershop/core';

/** A service that this client can book. */
export interface Offer {
  service: Service;
  barbers: StaffMember[];
  /** Those that would cover it now. Some may end before the chosen time. */
  memberships: Membership[];
  /** False for a retired service or a closed salon, which honour only memberships. */
  canPayInSalon: boolean;
}

interface Catalogue {
  salon: Salon;
  services: Service[];
  staff: StaffMember[];
  memberships: Membership[];
}

export function offersOf(
  { salon, services, staff, memberships }: Catalogue,
  now: number,
): Offer[] {
  return services
    .map((service) => ({
      service,
      barbers: staff.filter(({ serviceIds }) =>
        serviceIds.includes(service.id),
      ),
      memberships: coveringMemberships(
        memberships,
        { serviceId: service.id, start: now },
        now,
      ),
      canPayInSalon: service.active && !salon.closedAt,
    }))
    .filter(
      (offer) =>
        offer.barbers.length > 0 &&
        (offer.canPayInSalon || offer.memberships.length > 0),
    );
}

/** The ways to pay for a visit at `startAt`, the default first. Null is paying in the salon. */
export function paymentOptions(offer: Offer, startAt: string, now: number) {
  const covering = coveringMemberships(
    offer.memberships,
    { serviceId: offer.service.id, start: Date.parse(startAt) },
    now,
  );
  return offer.canPayInSalon ? [...covering, null] : covering;
}
