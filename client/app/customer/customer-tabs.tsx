import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SalonContext } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api/base';
import { SettingsScreen } from '../account/settings-screen';
import { tab, useTabOptions } from '../navigation';
import { usePushes } from '../notifications/use-pushes';
import { AppointmentsScreen } from './appointments/appointments-screen';
import { FindSalonScreen } from './find-salon/find-salon-screen';
import { HomeScreen } from './home/home-screen';
import { MembershipsScreen } from './memberships/memberships-screen';
import { useOpenNotification, type CustomerTabs as Routes } from './routes';
import { useOfflineCopies } from './use-my-records';

const Tabs = createBottomTabNavigator<Routes>();

/** These labels are longer than the staff's. */
const RAIL_WIDTH = 116;

const SHOWN_ON = {
  Home: ['Salon', 'Bookings', 'Memberships'],
  Appointments: ['Bookings', 'Memberships'],
  Memberships: ['Salon', 'Memberships'],
  Settings: [],
} as const;

/** Not every change comes with a push, so a tab reloads whenever it is shown again. */
function useRefreshOnReturn() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const hasStarted = useRef(false);
  return ({ route }: { route: { name: keyof Routes } }) => ({
    focus: () => {
      if (hasStarted.current && online)
        dispatch(api.util.invalidateTags([...SHOWN_ON[route.name]]));
      hasStarted.current = true;
    },
  });
}

function FirstTab() {
  return use(SalonContext) ? <HomeScreen /> : <FindSalonScreen />;
}

export function CustomerTabs() {
  const { t } = useTranslation(['customer', 'memberships', 'common']);
  usePushes(useOpenNotification());
  useOfflineCopies();
  return (
    <Tabs.Navigator
      screenOptions={useTabOptions(RAIL_WIDTH)}
      screenListeners={useRefreshOnReturn()}
    >
      <Tabs.Screen {...tab('Home', FirstTab, 'home', t('tabs.home'))} />
      <Tabs.Screen
        {...tab(
          'Appointments',
          AppointmentsScreen,
          'calendar',
          t('tabs.appointments'),
        )}
      />
      <Tabs.Screen
        {...tab(
          'Memberships',
          MembershipsScreen,
          'award',
          t('memberships:title'),
        )}
      />
      <Tabs.Screen
        {...tab(
          'Settings',
          SettingsScreen,
          'settings',
          t('common:tabs.settings'),
        )}
      />
    </Tabs.Navigator>
  );
}
