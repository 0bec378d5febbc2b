import '@/i18n/customer-wording';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { SalonContext } from '@/hooks/use-account';
import { JoinFromLink } from '../invite/join-from-link';
import { Navigation, stackOptions, type Paths } from '../navigation';
import { NotificationsScreen } from '../notifications/notifications-screen';
import { BookScreen } from './book/book-screen';
import { BuyScreen } from './buy/buy-screen';
import { CustomerTabs } from './customer-tabs';
import { FindSalonScreen } from './find-salon/find-salon-screen';
import { useOpenNotification, type CustomerRoutes } from './routes';

const Stack = createNativeStackNavigator<CustomerRoutes>();

const PATHS: Paths<CustomerRoutes> = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Appointments: 'appointments',
        Memberships: 'memberships',
        Settings: 'settings',
      },
    },
    FindSalon: 'salons',
    Book: 'book',
    Buy: 'buy',
    Notifications: 'notifications',
  },
};

const JoinAnotherScreen = () => <FindSalonScreen pushed />;

const Notifications = () => (
  <NotificationsScreen onOpen={useOpenNotification()} />
);

export function CustomerNavigator() {
  const hasSalon = use(SalonContext) !== null;
  return (
    <Navigation<CustomerRoutes> paths={PATHS}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={CustomerTabs} />
        <Stack.Screen name="Notifications" component={Notifications} />
        {hasSalon && (
          <>
            <Stack.Screen name="FindSalon" component={JoinAnotherScreen} />
            <Stack.Screen name="Book" component={BookScreen} />
            <Stack.Screen name="Buy" component={BuyScreen} />
          </>
        )}
      </Stack.Navigator>
      <JoinFromLink />
    </Navigation>
  );
}
