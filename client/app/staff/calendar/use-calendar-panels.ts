import {
  dateAt,
  instantAt,
  type CalendarAppointment,
  type Queue,
} from '@barbershop/core';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { useSalon } from '@/hooks/use-account';
import { useAppDispatch, useAppSelector } from '@/store';
import { preferencesChanged } from '@/store/preferences';
import type { Panel } from './panels';
import type { CalendarRoute } from './use-calendar-route';
import type { Openers, Spotlight } from './view-props';

/** Which panel is open, and what the grid has been asked to scroll to. */
export function useCalendarPanels(route: CalendarRoute) {
  const dispatch = useAppDispatch();
  const { timeZone } = useSalon();
  const hiddenIds = useAppSelector((state) => state.preferences.hiddenStaffIds);
  const [panel, setPanel] = useState<Panel | null>(null);
  const [spotlight, setSpotlight] = useState<Spotlight>({ count: 0 });
  const shine = useCallback(
    (on?: Omit<Spotlight, 'count'>) =>
      setSpotlight(({ count }) => ({ ...on, count: count + 1 })),
    [],
  );

  // Other screens ask through the route. A request is taken out of it, so that it is met once.
  const { bookingId, bookFor, go } = route;
  const request = bookingId ?? bookFor;
  const [met, setMet] = useState<string>();
  if (request !== met) {
    setMet(request);
    if (bookingId) setPanel({ kind: 'booking', id: bookingId });
    else if (bookFor)
      setPanel({ kind: 'new', draft: { date: route.date, clientId: bookFor } });
  }
  const clearRequest = useEffectEvent(() =>
    route.go({ booking: undefined, bookFor: undefined }),
  );
  useEffect(() => {
    if (request) clearRequest();
  }, [request]);

  const openers = useMemo<Openers>(
    () => ({
      onOpenBooking: (seen) => setPanel({ kind: 'booking', id: seen.id, seen }),
      onOpenBlock: (block) => setPanel({ kind: 'block', block }),
      onCreateAt({ date, barber }, minute) {
        const start = instantAt(date, minute, timeZone);
        const place = { start, staffId: barber.id };
        setPanel({ kind: 'new', draft: { date, place } });
      },
    }),
    [timeZone],
  );
  const foundId = spotlight.outlined ? spotlight.bookingId : undefined;

  return {
    panel,
    setPanel,
    spotlight,
    openers,
    open: useCallback(
      (kind: Queue | 'month' | 'search') => setPanel({ kind }),
      [],
    ),
    selectedId: panel?.kind === 'booking' ? panel.id : foundId,
    onRunningLate: (seen: CalendarAppointment, lateBy: number) =>
      setPanel({ kind: 'booking', id: seen.id, seen, lateBy }),

    showDay: useCallback(
      (date: string, staffId?: string) => {
        go({ date, view: 'day' });
        shine({ date, staffId });
      },
      [go, shine],
    ),

    showToday() {
      route.go({ date: route.today });
      shine();
    },

    showBooking(
      {
        id,
        startAt,
        staffId,
      }: Pick<CalendarAppointment, 'id' | 'startAt' | 'staffId'>,
      outlined = false,
    ) {
      if (hiddenIds.includes(staffId)) {
        dispatch(
          preferencesChanged({
            hiddenStaffIds: hiddenIds.filter((hidden) => hidden !== staffId),
          }),
        );
      }
      const date = dateAt(Date.parse(startAt), timeZone);
      const viewHoldsIt =
        route.view === 'day' ||
        (route.view === 'week'
          ? route.barberId === staffId
          : !outlined && (route.barberId ?? staffId) === staffId);
      route.go(viewHoldsIt ? { date } : { date, view: 'day' });
      shine({ bookingId: id, outlined });
    },
  };
}
