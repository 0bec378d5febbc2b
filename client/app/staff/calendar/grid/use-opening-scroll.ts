import { useEffectEvent, useLayoutEffect, useState } from 'react';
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

interface Opening {
  page: string;
  /** Of the last spotlight that was shown. */
  metCount?: number;
  top?: number;
  index?: number;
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

/**
 * Today opens at now, and another day at its start, unless the user has
 * scrolled to compare days. Gives the top of the view for a day that is opening.
 */
export function useOpeningScroll(settings: Settings): number {
  const { columns, page, spotlight, minuteNow, geometry, downwards } = settings;
  const target = spotlightIn(columns, spotlight);
  const [opening, setOpening] = useState<Opening>();
  // A booking that is not in the grid yet is shown when it arrives.
  const asked = spotlight.count === opening?.metCount ? undefined : target;

  function topOfView() {
    const minute = asked?.minute ?? minuteNow;
    if (minute !== undefined) return yOf(minute, geometry) - INSET;
    if (!asked && downwards.isMovedByUser()) return undefined;
    return yOf(firstMinuteOf(columns), geometry) - LABEL_ROOM;
  }

  if (asked || page !== opening?.page) {
    const metCount = asked ? spotlight.count : opening?.metCount;
    setOpening({ page, metCount, top: topOfView(), index: asked?.index });
  }

  const scroll = useEffectEvent(({ top, index }: Opening) => {
    if (index !== undefined) settings.sideways.reveal(index);
    if (top !== undefined) downwards.openAt(top);
  });
  useLayoutEffect(() => opening && scroll(opening), [opening]);

  return downwards.within(opening?.top ?? downwards.offset());
}
