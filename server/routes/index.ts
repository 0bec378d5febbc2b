import { accountRoutes } from './accounts';
import { appointmentRoutes } from './appointments';
import { calendarRoutes } from './calendar';
import { clientRoutes } from './clients';
import { membershipRoutes } from './memberships';
import { notificationRoutes } from './notifications';
import { salonRoutes } from './salons';

export const routes = [
  ...accountRoutes,
  ...salonRoutes,
  ...clientRoutes,
  ...calendarRoutes,
  ...appointmentRoutes,
  ...membershipRoutes,
  ...notificationRoutes,
];
