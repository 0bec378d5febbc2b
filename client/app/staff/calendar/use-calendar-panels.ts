import { dateAt, type Block, type CalendarAppointment } from '@barbershop/core';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useAppDispatch, useAppSelector } from '@/store';
import { preferencesChanged } from '@/store/preferences';
import type { Spotlight } from './grid/grid-view';
import type { Draft, Panel } from './panels';
import type { CalendarRoute } from './use-calendar-route';

/** Which panel is open, and what the grid has been asked to scroll to. */
export function useCalendarPanels(route: CalendarRoute) {
  const dispatch = useAppDispatch();
  const { timeZone } = useSalon();
  const hiddenIds = useAppSelector((state) => state.preferences.hiddenStaffIds);
  const [panel, setPanel] = useState<Panel | null>(null);
  const [spotlight, setSpotlight] = useState<Spotlight>({ count: 0 });
  const shine = (bookingId?: string) =>
    setSpotlight(({ count }) => ({ count: count + 1, bookingId }));

  // Other screens ask through the route. A request is taken out of it, so that it is met once.
  const { bookingId, bookFor } = route;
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

  return {
    panel,
    setPanel,
    spotlight,
    onOpenBooking: useCallback(
      (seen: CalendarAppointment) =>
        setPanel({ kind: 'booking', id: seen.id, seen }),
      [],
    ),
    onOpenBlock: useCallback(
      (block: Block) => setPanel({ kind: 'block', block }),
      [],
    ),
    onCreate: (draft: Draft) => setPanel({ kind: 'new', draft }),

    showToday() {
      route.go({ date: route.today });
      shine();
    },

    showBooking({
      id,
      startAt,
      staffId,
    }: Pick<CalendarAppointment, 'id' | 'startAt' | 'staffId'>) {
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
        route.barberId === staffId ||
        (route.view === 'list' && !route.barberId);
      route.go(viewHoldsIt ? { date } : { date, view: 'day' });
      shine(id);
    },
  };
}
