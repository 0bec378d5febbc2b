import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { CustomerTabs } from './routes';

export type ListScreenProps = BottomTabScreenProps<
  CustomerTabs,
  'Appointments' | 'Memberships'
>;

/** The record whose sheet is open on a list. It is in the address, so that a notification can open it. */
export function useOpenRecord({ route, navigation }: ListScreenProps) {
  // A sheet would cover the other tabs too.
  const openId = useIsFocused() ? route.params?.open : undefined;
  const setOpenId = (open?: string) => navigation.setParams({ open });
  return [openId, setOpenId] as const;
}
