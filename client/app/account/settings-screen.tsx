import { Screen } from '@/components/screen';

export function SettingsScreen() {
  return <Screen title="SettingsScreen">{null}</Screen>;
}
