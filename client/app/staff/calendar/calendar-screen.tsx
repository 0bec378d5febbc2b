import { Screen } from '@/components/screen';

export function CalendarScreen() {
  return <Screen title="CalendarScreen">{null}</Screen>;
}
