import type { Notification } from '@barbershop/core';
import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export interface CalendarParams {
  /** Left out for the salon's today, so that the calendar rolls over at midnight. */
  date?: string;
  view?: string;
  /** The barber whose week is shown. */
  barber?: string;
  /** Opens this booking in the grid. */
  booking?: string;
  /** Opens a new booking for this client. */
  bookFor?: string;
}

export type StaffTabs = {
  Calendar: CalendarParams | undefined;
  Clients: undefined;
  Salon: undefined;
  Settings: undefined;
};

export type StaffRoutes = {
  Tabs: NavigatorScreenParams<StaffTabs> | undefined;
  ClientCard: { clientId: string };
  Services: undefined;
  Team: undefined;
  Plans: undefined;
  Payouts: undefined;
  Notifications: undefined;
};

export const useStaffNavigation = () =>
  useNavigation<NativeStackNavigationProp<StaffRoutes>>();

export function useOpenCalendar() {
  const navigation = useStaffNavigation();
  return (params: CalendarParams) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Calendar', params, merge: true },
      { pop: true },
    );
}

/** Staff are told only about bookings. */
export function useOpenNotification() {
  const openCalendar = useOpenCalendar();
  return ({ refId }: Notification) => openCalendar({ booking: refId });
}
