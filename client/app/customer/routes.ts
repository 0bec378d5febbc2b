import type { Notification } from '@barbershop/core';
import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** `open` is the id of the record whose sheet is showing. */
type ListParams = { open?: string } | undefined;

export type CustomerTabs = {
  Home: undefined;
  Appointments: ListParams;
  Memberships: ListParams;
  Settings: undefined;
};

export type CustomerRoutes = {
  Tabs: NavigatorScreenParams<CustomerTabs> | undefined;
  FindSalon: undefined;
  Book: undefined;
  Buy: undefined;
  Notifications: undefined;
};

export const useCustomerNavigation = () =>
  useNavigation<NativeStackNavigationProp<CustomerRoutes>>();

/** Goes to a tab, and closes whatever was pushed over the tabs. */
export function useOpenTab() {
  const navigation = useCustomerNavigation();
  return (tab: NavigatorScreenParams<CustomerTabs>) =>
    navigation.navigate('Tabs', tab, { pop: true });
}

export function useOpenNotification() {
  const openTab = useOpenTab();
  return ({ kind, refId }: Notification) => {
    const isBooking = kind === 'booking_update' || kind === 'reminder';
    openTab({
      screen: isBooking ? 'Appointments' : 'Memberships',
      params: { open: refId },
    });
  };
}
