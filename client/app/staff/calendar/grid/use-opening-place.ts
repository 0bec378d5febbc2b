import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { Column } from '../data/columns';
import type { Spotlight } from '../view-props';
import { yOf, type Geometry } from './geometry';
import type { Sideways } from './use-column-scroll';
import type { Downwards } from './use-time-scroll';

interface Settings {
  columns: Column[];
  page: string;
  spotlight: Spotlight;
  /** Set when one of the columns is today's. */
  minuteNow: number | undefined;
  geometry: Geometry;
  sideways: Sideways;
  downwards: Downwards;
}

/** How far below the top a time lands, which leaves the booking before it in view. */
const INSET = 90;
const LABEL_ROOM = 10;

function spotlightIn(columns: Column[], { bookingId, staffId }: Spotlight) {
  if (!bookingId && !staffId) return {};
  for (const [index, { barber, bookings }] of columns.entries()) {
    const booking = bookings.find(({ record }) => record.id === bookingId);
    if (booking || barber.id === staffId)
      return { index, minute: booking?.start };
  }
  return undefined;
}

const firstMinuteOf = (columns: Column[]) =>
  columns
    .flatMap(({ working, bookings }) => [working[0], bookings[0]])
    .flatMap((range) => (range ? [range.start] : []))
    .sort((a, b) => a - b)[0] ?? 0;

/** Today opens at now, and another day at its start, unless the user has scrolled to compare days. */
export function useOpeningPlace(settings: Settings) {
  const { columns, page, spotlight, minuteNow, geometry, downwards } = settings;
  const target = spotlightIn(columns, spotlight);
  // A booking that is not in the grid yet is shown when it arrives.
  const request = target && spotlight.count;
  const met = useRef<{ page?: string; request?: number }>({});

  const place = useEffectEvent(() => {
    const asked = request === met.current.request ? undefined : target;
    const isNewPage = page !== met.current.page;
    met.current = { page, request: request ?? met.current.request };
    if (!asked && !isNewPage) return;

    if (asked?.index !== undefined) settings.sideways.reveal(asked.index);
    const minute = asked?.minute ?? minuteNow;
    if (minute !== undefined) downwards.place(yOf(minute, geometry) - INSET);
    else if (asked || !downwards.isMovedByUser())
      downwards.place(yOf(firstMinuteOf(columns), geometry) - LABEL_ROOM);
  });
  useLayoutEffect(() => place(), [page, request]);
}
