import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { SettingsScreen } from '../account/settings-screen';
import { tab, useTabOptions } from '../navigation';
import { CalendarScreen } from './calendar/calendar-screen';
import { ClientsScreen } from './clients/clients-screen';
import type { StaffTabs as Routes } from './routes';
import { SalonScreen } from './salon/salon-screen';

const Tabs = createBottomTabNavigator<Routes>();

export function StaffTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={useTabOptions()}>
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={tab(t('tabs.calendar'), 'calendar')}
      />
      <Tabs.Screen
        name="Clients"
        component={ClientsScreen}
        options={tab(t('tabs.clients'), 'users')}
      />
      <Tabs.Screen
        name="Salon"
        component={SalonScreen}
        options={tab(t('tabs.salon'), 'scissors')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
