import { LIMITS, MINUTES_PER_DAY, type Range } from '@barbershop/core';
import { HOUR_HEIGHT } from './timeline-parts';

export const GUTTER = 44;
export const STEP_MIN = LIMITS.slotStepMin;

/** Four of these fit a 360 px phone. */
const MIN_COLUMN_WIDTH = 78;
/** How much of the next column shows when there are more than fit. */
const PEEK = 0.25;
/** Room above the first hour for its label, and below the last for a toast. */
const MARGIN_HOURS = { top: 0.25, bottom: 0.75 };

export interface Point {
  x: number;
  y: number;
}

export interface Geometry {
  topHour: number;
  bottomHour: number;
  columnWidth: number;
  width: number;
  height: number;
}

export function columnWidthFor(count: number, available: number): number {
  const fitting = Math.max(1, Math.floor(available / MIN_COLUMN_WIDTH));
  return available / (count <= fitting ? count : fitting + PEEK);
}

export function geometryOf(
  hours: Range,
  columnWidth: number,
  count: number,
): Geometry {
  const topHour = hours.start - MARGIN_HOURS.top;
  const bottomHour = hours.end + MARGIN_HOURS.bottom;
  return {
    topHour,
    bottomHour,
    columnWidth,
    width: columnWidth * count,
    height: (bottomHour - topHour) * HOUR_HEIGHT,
  };
}

export const clamp = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(value, max));

export const heightOf = (minutes: number) => (minutes / 60) * HOUR_HEIGHT;

export const yOf = (minute: number, { topHour }: Geometry) =>
  heightOf(minute - topHour * 60);

export const minuteAtY = (y: number, { topHour }: Geometry) =>
  (topHour + y / HOUR_HEIGHT) * 60;

export const columnIndexAt = (x: number, { columnWidth, width }: Geometry) =>
  Math.floor(clamp(x, 0, width - 1) / columnWidth);

/** The start of the quarter hour that `minute` falls in. */
export const quarterOf = (minute: number) =>
  clamp(
    Math.floor(minute / STEP_MIN) * STEP_MIN,
    0,
    MINUTES_PER_DAY - STEP_MIN,
  );

/** The part of a column that a range of minutes covers, cut to the grid. */
export function bandOf({ start, end }: Range, geometry: Geometry) {
  const top = clamp(yOf(start, geometry), 0, geometry.height);
  return { top, height: clamp(yOf(end, geometry), 0, geometry.height) - top };
}
