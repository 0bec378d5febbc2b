import { field } from '@barbershop/core';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';
import type { CalendarParams, StaffTabs } from '../routes';
import { afterPaint } from './after-paint';

export const VIEWS = ['day', 'week', 'list'] as const;
export type CalendarView = (typeof VIEWS)[number];

/** The day and view live in the route, so that a reload and the Back button keep them. */
export function useCalendarRoute() {
  const navigation = useNavigation<NavigationProp<StaffTabs, 'Calendar'>>();
  const route = useRoute<RouteProp<StaffTabs, 'Calendar'>>();
  // A new route redraws every navigator, which can wait until the day is on the screen.
  const [ahead, setAhead] = useState<CalendarParams>();
  useEffect(() => {
    if (!ahead) return;
    return afterPaint(() => {
      navigation.setParams(ahead);
      setAhead((latest) => (latest === ahead ? undefined : latest));
    });
  }, [ahead, navigation]);
  const params = { ...route.params, ...ahead };
  const today = useToday(useSalon().timeZone);
  return {
    today,
    date: field.date.safeParse(params.date).data ?? today,
    view: VIEWS.find((view) => view === params.view) ?? 'day',
    barberId: params.barber,
    bookingId: params.booking,
    bookFor: params.bookFor,
    go: useCallback(
      (change: CalendarParams) =>
        setAhead((earlier) => ({
          ...earlier,
          ...change,
          ...(change.date === today && { date: undefined }),
        })),
      [today],
    ),
  };
}

export type CalendarRoute = ReturnType<typeof useCalendarRoute>;
