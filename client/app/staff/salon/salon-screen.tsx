import { Screen } from '@/components/screen';

export function SalonScreen() {
  return <Screen title="SalonScreen">{null}</Screen>;
}
