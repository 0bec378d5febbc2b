import { mondayOf, weekOf, type Calendar } from '@barbershop/core';
import { useMemo } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useAppSelector } from '@/store';
import { barbersIn, columnsOn, hoursShown } from './data/columns';
import type { CalendarRoute } from './use-calendar-route';

/** The days and barbers that the route and the filter ask for, cut into columns. */
export function useShownColumns(
  { date, view, barberId }: CalendarRoute,
  calendar: Calendar | undefined,
) {
  const salon = useSalon();
  const hiddenIds = useAppSelector((state) => state.preferences.hiddenStaffIds);
  const monday = mondayOf(date);
  const week = useMemo(() => weekOf(monday), [monday]);
  const day = useMemo(() => [date], [date]);
  const dates = view === 'week' ? week : day;

  const team = useMemo(() => (calendar ? barbersIn(calendar) : []), [calendar]);
  const chosen =
    view === 'day' ? undefined : team.find(({ id }) => id === barberId);
  const barbers = useMemo(() => {
    const shown = chosen
      ? [chosen]
      : team.filter(({ id }) => view === 'list' || !hiddenIds.includes(id));
    return shown.length > 0 ? shown : team;
  }, [team, chosen, view, hiddenIds]);

  const columns = useMemo(
    () =>
      calendar
        ? dates.flatMap((each) => columnsOn(each, barbers, calendar, salon))
        : [],
    [dates, barbers, calendar, salon],
  );
  const hours = useMemo(() => hoursShown(salon, columns), [salon, columns]);
  return { week, dates, team, chosen, barbers, columns, hours };
}
