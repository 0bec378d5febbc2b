import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { SettingsScreen } from '../account/settings-screen';
import { ClientsScreen, SalonScreen } from '../lazy-screens';
import { tab, useTabOptions } from '../navigation';
import { usePushes } from '../notifications/use-pushes';
import { withCalendarHistory } from './calendar-history';
import { CalendarScreen } from './calendar/calendar-screen';
import { LiveSalon } from './calendar/data/live-salon';
import { useWorkload } from './calendar/data/use-calendar';
import { useOpenNotification, type StaffTabs as Routes } from './routes';

const Tabs = createBottomTabNavigator<Routes>();

export function StaffTabs() {
  const { t } = useTranslation(['common', 'calendar']);
  const salon = useSalon();
  const requests = useWorkload()?.requests;
  usePushes(useOpenNotification());

  const badge = requests
    ? {
        count: requests,
        label: t('calendar:queues.requests.short', { count: requests }),
      }
    : undefined;

  return (
    <>
      <LiveSalon key={salon.id} />
      <Tabs.Navigator
        backBehavior="fullHistory"
        UNSTABLE_router={withCalendarHistory}
        screenOptions={useTabOptions()}
      >
        <Tabs.Screen
          {...tab(
            'Calendar',
            CalendarScreen,
            'calendar',
            t('tabs.calendar'),
            badge,
          )}
        />
        <Tabs.Screen
          {...tab('Clients', ClientsScreen, 'users', t('tabs.clients'))}
        />
        <Tabs.Screen
          {...tab('Salon', SalonScreen, 'scissors', t('tabs.salon'))}
        />
        <Tabs.Screen
          {...tab('Settings', SettingsScreen, 'settings', t('tabs.settings'))}
        />
      </Tabs.Navigator>
    </>
  );
}
