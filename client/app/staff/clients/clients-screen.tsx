import { Screen } from '@/components/screen';

export function ClientsScreen() {
  return <Screen title="ClientsScreen">{null}</Screen>;
}
