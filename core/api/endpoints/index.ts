import { accountEndpoints } from './accounts';
import { appointmentEndpoints } from './appointments';
import { calendarEndpoints } from './calendar';
import { clientEndpoints } from './clients';
import { membershipEndpoints } from './memberships';
import { notificationEndpoints } from './notifications';
import { planningEndpoints } from './planning';
import { salonEndpoints } from './salons';
import { searchEndpoints } from './search';

export * from './accounts';
export * from './appointments';
export * from './booking-inputs';
export * from './calendar';
export * from './clients';
export * from './memberships';
export * from './planning';
export * from './salons';

export const endpoints = {
  ...accountEndpoints,
  ...salonEndpoints,
  ...clientEndpoints,
  ...calendarEndpoints,
  ...searchEndpoints,
  ...appointmentEndpoints,
  ...planningEndpoints,
  ...membershipEndpoints,
  ...notificationEndpoints,
};

export type Api = typeof endpoints;
