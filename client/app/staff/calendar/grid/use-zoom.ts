import type { Range } from '@barbershop/core';
import { useWide } from '@/hooks/use-wide';
import { useAppDispatch, useAppSelector } from '@/store';
import { preferencesChanged } from '@/store/preferences';
import { useTextScale } from '../text-fit';
import { wholeDayHourHeight } from './geometry';

/** An hour's height at each press of the zoom buttons. */
const STOPS = [60, 80, 110, 150, 200];
const TALLEST = 200;
/** A phone shows seven hours, and a desk screen a usual working day. */
const USUAL = { phone: 80, wide: 48 };
/** Stands for the whole day, however long the day and however high the screen. */
const WHOLE_DAY = 0;

/** The height of an hour in the grid. The device remembers it. */
export function useZoom(hours: Range, viewportHeight: number) {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.preferences.hourHeight);
  const usual = USUAL[useWide() ? 'wide' : 'phone'] * useTextScale();
  const lowest = Math.max(1, wholeDayHourHeight(hours, viewportHeight));
  const hourHeight = Math.max(lowest, chosen ?? usual);
  const zoomTo = (height = WHOLE_DAY) =>
    void dispatch(
      preferencesChanged({ hourHeight: height > lowest ? height : WHOLE_DAY }),
    );
  const higher = STOPS.find((stop) => stop > hourHeight * 1.1);
  const lower = STOPS.filter((stop) => stop < hourHeight * 0.9).at(-1);
  return {
    hourHeight,
    lowest,
    highest: Math.max(lowest, TALLEST),
    zoomTo,
    /** Each is left out at its end of the scale. */
    zoomIn: higher === undefined ? undefined : () => zoomTo(higher),
    zoomOut: hourHeight > lowest ? () => zoomTo(lower) : undefined,
  };
}

export type Zoom = ReturnType<typeof useZoom>;
