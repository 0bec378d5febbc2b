import { field } from '@barbershop/core';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';
import type { CalendarParams, StaffTabs } from '../routes';

export const VIEWS = ['day', 'week', 'list'] as const;
export type CalendarView = (typeof VIEWS)[number];

/** The day and view live in the route, so that a reload and the Back button keep them. */
export function useCalendarRoute() {
  const navigation = useNavigation<NavigationProp<StaffTabs, 'Calendar'>>();
  const params = useRoute<RouteProp<StaffTabs, 'Calendar'>>().params ?? {};
  const today = useToday(useSalon().timeZone);
  return {
    today,
    date: field.date.safeParse(params.date).data ?? today,
    view: VIEWS.find((view) => view === params.view) ?? 'day',
    barberId: params.barber,
    bookingId: params.booking,
    bookFor: params.bookFor,
    go: useCallback(
      (change: CalendarParams) => {
        navigation.setParams(
          change.date === today ? { ...change, date: undefined } : change,
        );
      },
      [navigation, today],
    ),
  };
}

export type CalendarRoute = ReturnType<typeof useCalendarRoute>;
