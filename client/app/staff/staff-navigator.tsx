import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Navigation, stackOptions } from '../navigation';
import type { StaffRoutes } from './routes';
import { StaffTabs } from './staff-tabs';

const Stack = createNativeStackNavigator<StaffRoutes>();

export function StaffNavigator() {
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
      </Stack.Navigator>
    </Navigation>
  );
}
