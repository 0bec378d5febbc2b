import {
  LIMITS,
  composeBooking,
  type BookingInput,
  type Contents,
} from '@barbershop/core';
import { Refusal, invalidField } from '../../errors';
import type { SalonChange } from '../salon-change';
import { requireTerms } from '../writes/terms';
import { findService, type ServiceRow } from './look-ups';

/** The services that a request names. A retired extra may stay where it is `booked`. */
export async function findServices(
  change: SalonChange,
  request: Pick<BookingInput, 'serviceId' | 'extraServiceIds' | 'terms'>,
  booked: readonly string[] = [],
) {
  const { serviceId, extraServiceIds = [] } = request;
  if (extraServiceIds.includes(serviceId))
    throw invalidField('extraServiceIds', 'service_repeated');
  const main = await findService(change, serviceId);
  const extras: ServiceRow[] = [];
  for (const id of extraServiceIds) extras.push(await findService(change, id));
  if (extras.some(({ id, active }) => !active && !booked.includes(id)))
    throw new Refusal('service_unavailable');

  const { priceMinor, durationMin } = composeBooking(main, extras, false);
  const { currency } = change.salon;
  requireTerms(request.terms, { priceMinor, durationMin, currency });
  return { main, extras };
}

/** The length and the amount that staff set take the place of the sums. */
export function withOwnValues(
  contents: Contents,
  own: Pick<BookingInput, 'durationMin' | 'toPayMinor'>,
): Contents {
  const {
    durationMin = contents.durationMin,
    toPayMinor = contents.toPayMinor,
  } = own;
  if (durationMin > LIMITS.longestBookingMin)
    throw invalidField('durationMin', 'booking_too_long');
  return { ...contents, durationMin, toPayMinor };
}
