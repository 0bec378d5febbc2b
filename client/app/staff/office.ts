/** The staff's screens that the calendar can start without. They are one download. */
import '@/i18n/office-wording';

export { SetupNavigator } from '../setup/setup-navigator';
export { ClientCardScreen } from './clients/client-card-screen';
export { ClientsScreen } from './clients/clients-screen';
export { PayoutsScreen } from './memberships/payouts-screen';
export { PlansScreen } from './memberships/plans-screen';
export { SalonScreen } from './salon/salon-screen';
export { ServicesScreen } from './salon/services/services-screen';
export { TeamScreen } from './salon/team/team-screen';
