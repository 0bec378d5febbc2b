import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSalon } from '@/hooks/use-account';
import { Navigation, stackOptions } from '../navigation';
import { StaffNotificationsScreen } from '../notifications/notifications-screen';
import { ClientCardScreen } from './clients/client-card-screen';
import { PayoutsScreen } from './memberships/payouts-screen';
import { PlansScreen } from './memberships/plans-screen';
import type { StaffRoutes } from './routes';
import { ServicesScreen } from './salon/services/services-screen';
import { TeamScreen } from './salon/team/team-screen';
import { StaffTabs } from './staff-tabs';

const Stack = createNativeStackNavigator<StaffRoutes>();

export function StaffNavigator() {
  const isOwner = useSalon().myRole === 'owner';
  return (
    <Navigation<StaffRoutes>
      paths={{
        initialRouteName: 'Tabs',
        screens: {
          Tabs: {
            screens: {
              Calendar: 'calendar',
              Clients: 'clients',
              Salon: 'salon',
              Settings: 'settings',
            },
          },
          ClientCard: 'clients/:clientId',
          Services: 'salon/services',
          Team: 'salon/team',
          Plans: 'salon/plans',
          Payouts: 'salon/payouts',
          Notifications: 'notifications',
        },
      }}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={StaffTabs} />
        <Stack.Screen name="ClientCard" component={ClientCardScreen} />
        <Stack.Screen name="Services" component={ServicesScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        {isOwner && <Stack.Screen name="Payouts" component={PayoutsScreen} />}
        <Stack.Screen
          name="Notifications"
          component={StaffNotificationsScreen}
        />
      </Stack.Navigator>
    </Navigation>
  );
}
