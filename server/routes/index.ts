import { accountRoutes } from './accounts';
import { appointmentRoutes } from './appointments';
import { calendarRoutes } from './calendar';
import { clientRoutes } from './clients';
import { membershipRoutes } from './memberships';
import { notificationRoutes } from './notifications';
import { planningRoutes } from './planning';
import { salonRoutes } from './salons';

/** Express tries them in this order, so the busiest come first. */
export const routes = [
  ...calendarRoutes,
  ...appointmentRoutes,
  ...planningRoutes,
  ...clientRoutes,
  ...accountRoutes,
  ...salonRoutes,
  ...membershipRoutes,
  ...notificationRoutes,
];
