import { accountRoutes } from './accounts';
import { appointmentRoutes } from './appointments';
import { calendarRoutes } from './calendar';
import { clientRoutes } from './clients';
import { membershipRoutes } from './memberships';
import { mentionRoutes } from './mentions';
import { notificationRoutes } from './notifications';
import { planningRoutes } from './planning';
import { salonRoutes } from './salons';
import { tableRoutes } from './tables';

/** Express tries them in this order, so the busiest come first. */
export const routes = [
  ...calendarRoutes,
  ...appointmentRoutes,
  ...planningRoutes,
  ...clientRoutes,
  ...tableRoutes,
  ...accountRoutes,
  ...salonRoutes,
  ...membershipRoutes,
  ...notificationRoutes,
  ...mentionRoutes,
];
