import {
  composeBooking,
  type BookingWindow,
  type Service,
  type SlotNeed,
} from '@barbershop/core';

/** The sums of the price list, which the server checks against its own. */
export function listTermsOf([main, ...extras]: Service[]) {
  if (!main) return undefined;
  const { priceMinor, durationMin } = composeBooking(main, extras, false);
  return { priceMinor, durationMin };
}

/** What these services need from a slot. The main one comes first. */
export function needOfServices(
  [main, ...extras]: Service[],
  window: BookingWindow,
): SlotNeed | undefined {
  return (
    main && {
      serviceId: main.id,
      extraServiceIds: extras.map(({ id }) => id),
      durationMin: composeBooking(main, extras, false).durationMin,
      window,
    }
  );
}
