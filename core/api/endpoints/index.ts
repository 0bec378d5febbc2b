import { accountEndpoints } from './accounts';
import { appointmentEndpoints } from './appointments';
import { calendarEndpoints } from './calendar';
import { clientEndpoints } from './clients';
import { membershipEndpoints } from './memberships';
import { mergingEndpoints } from './merging';
import { mentionEndpoints } from './mentions';
import { notificationEndpoints } from './notifications';
import { planningEndpoints } from './planning';
import { salonEndpoints } from './salons';
import { tableEndpoints } from './tables';
import { searchEndpoints } from './search';

export * from './accounts';
export * from './appointments';
export * from './booking-inputs';
export * from './calendar';
export * from './clients';
export * from './memberships';
export * from './mentions';
export * from './merging';
export * from './planning';
export * from './salons';
export * from './tables';

export const endpoints = {
  ...accountEndpoints,
  ...salonEndpoints,
  ...clientEndpoints,
  ...mergingEndpoints,
  ...tableEndpoints,
  ...calendarEndpoints,
  ...searchEndpoints,
  ...appointmentEndpoints,
  ...planningEndpoints,
  ...membershipEndpoints,
  ...mentionEndpoints,
  ...notificationEndpoints,
};

export type Api = typeof endpoints;
