import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { SettingsScreen } from '../account/settings-screen';
import { tab, useTabOptions } from '../navigation';
import { usePushes } from '../notifications/use-pushes';
import { withCalendarHistory } from './calendar-history';
import { CalendarScreen } from './calendar/calendar-screen';
import { LiveSalon } from './calendar/data/live-salon';
import { useWorkload } from './calendar/data/use-calendar';
import { ClientsScreen } from './clients/clients-screen';
import { useOpenCalendar, type StaffTabs as Routes } from './routes';
import { SalonScreen } from './salon/salon-screen';

const Tabs = createBottomTabNavigator<Routes>();

export function StaffTabs() {
  const { t } = useTranslation(['common', 'calendar']);
  const salon = useSalon();
  const openCalendar = useOpenCalendar();
  const requests = useWorkload()?.requests;
  usePushes(({ refId }) => openCalendar({ booking: refId }));

  const calendarTab = {
    ...tab(t('tabs.calendar'), 'calendar'),
    ...(requests
      ? {
          tabBarBadge: requests,
          tabBarAccessibilityLabel: `${t('tabs.calendar')}, ${t('calendar:queues.requests.short', { count: requests })}`,
        }
      : {}),
  };

  return (
    <>
      <LiveSalon key={salon.id} />
      <Tabs.Navigator
        backBehavior="fullHistory"
        UNSTABLE_router={withCalendarHistory}
        screenOptions={useTabOptions()}
      >
        <Tabs.Screen
          name="Calendar"
          component={CalendarScreen}
          options={calendarTab}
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
    </>
  );
}
