import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useCan } from '@/hooks/use-can';
import {
  ClientCardScreen,
  PayoutsScreen,
  PlansScreen,
  ServicesScreen,
  TeamScreen,
} from '../lazy-screens';
import { Navigation, stackOptions, type Paths } from '../navigation';
import { NotificationsScreen } from '../notifications/notifications-screen';
import { useOpenNotification, type StaffRoutes } from './routes';
import { StaffTabs } from './staff-tabs';

const Stack = createNativeStackNavigator<StaffRoutes>();

const PATHS: Paths<StaffRoutes> = {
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
};

const Notifications = () => (
  <NotificationsScreen onOpen={useOpenNotification()} />
);

export function StaffNavigator() {
  const hasPayouts = useCan('manageSalon');
  return (
    <GestureHandlerRootView>
      <Navigation<StaffRoutes> paths={PATHS}>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen name="Tabs" component={StaffTabs} />
          <Stack.Screen name="ClientCard" component={ClientCardScreen} />
          <Stack.Screen name="Services" component={ServicesScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          {hasPayouts && (
            <Stack.Screen name="Payouts" component={PayoutsScreen} />
          )}
          <Stack.Screen name="Notifications" component={Notifications} />
        </Stack.Navigator>
      </Navigation>
    </GestureHandlerRootView>
  );
}
