/** What a booking holds: its services, its length and what there is to pay. */
import type { Appointment, Extra, Service } from '../api/records';
import { LIMITS } from './limits';

type Offer = Pick<Service, 'id' | 'name' | 'durationMin' | 'priceMinor'>;

export type Contents = Pick<
  Appointment,
  'extras' | 'durationMin' | 'priceMinor' | 'toPayMinor'
>;

const sumOf = (extras: readonly Extra[], key: 'durationMin' | 'priceMinor') =>
  extras.reduce((sum, extra) => sum + extra[key], 0);

export const extraOf = (service: Offer): Extra => ({
  serviceId: service.id,
  name: service.name,
  durationMin: service.durationMin,
  priceMinor: service.priceMinor,
});

/** The main service's price, as it was booked. */
export const mainPriceMinor = (
  booking: Pick<Contents, 'extras' | 'priceMinor'>,
) => booking.priceMinor - sumOf(booking.extras, 'priceMinor');

/** A membership pays for the main service only. */
export function composeBooking(
  main: Offer,
  extras: readonly Offer[],
  isPrepaid: boolean,
): Contents {
  return totalsOf(main, extras.map(extraOf), isPrepaid);
}

function totalsOf(main: Offer, extras: Extra[], isPrepaid: boolean): Contents {
  const extrasMinor = sumOf(extras, 'priceMinor');
  return {
    extras,
    durationMin: main.durationMin + sumOf(extras, 'durationMin'),
    priceMinor: main.priceMinor + extrasMinor,
    toPayMinor: (isPrepaid ? 0 : main.priceMinor) + extrasMinor,
  };
}

interface Revision {
  main?: Offer;
  /** The whole new list. */
  extras?: readonly Offer[];
  isPrepaid?: boolean;
}

/**
 * Another main service starts again from the sums. Any other change shifts the
 * length and the amount by its own, so that what staff set by hand is kept. An
 * extra that stays keeps the length and price that it was booked at.
 */
export function reviseBooking(
  booking: Contents & Pick<Appointment, 'serviceId' | 'membershipId'>,
  revision: Revision,
): Contents {
  const wasPrepaid = booking.membershipId !== null;
  const { main, isPrepaid = wasPrepaid } = revision;
  const extras =
    revision.extras?.map(
      (service) =>
        booking.extras.find(({ serviceId }) => serviceId === service.id) ??
        extraOf(service),
    ) ?? booking.extras;
  if (main && main.id !== booking.serviceId)
    return totalsOf(main, extras, isPrepaid);

  const shift = (key: 'durationMin' | 'priceMinor') =>
    sumOf(extras, key) - sumOf(booking.extras, key);
  const uncovered =
    (Number(wasPrepaid) - Number(isPrepaid)) * mainPriceMinor(booking);
  return {
    extras,
    durationMin: Math.max(
      booking.durationMin + shift('durationMin'),
      LIMITS.shortestBookingMin,
    ),
    priceMinor: booking.priceMinor + shift('priceMinor'),
    toPayMinor: Math.max(
      booking.toPayMinor + shift('priceMinor') + uncovered,
      0,
    ),
  };
}
