import { LIMITS, MINUTES_PER_DAY, type Range } from '@barbershop/core';

export const GUTTER = 44;
export const STEP_MIN = LIMITS.slotStepMin;

/** How much of the next column shows when there are more than fit. */
export const PEEK = 22;
/** Room above the first hour and below the last, for their labels. */
const MARGIN = 10;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Geometry extends Size {
  topHour: number;
  bottomHour: number;
  hourHeight: number;
  columnWidth: number;
}

export function columnLayout(count: number, room: number, narrowest: number) {
  if (count * narrowest <= room)
    return { fitting: count, columnWidth: room / count };
  const fitting = Math.max(1, Math.floor((room - PEEK) / narrowest));
  return { fitting, columnWidth: (room - PEEK) / fitting };
}

/** The hour's height at which all of `hours` are on one screen. */
export const wholeDayHourHeight = (hours: Range, viewportHeight: number) =>
  (viewportHeight - 2 * MARGIN) / (hours.end - hours.start);

export function geometryOf(
  hours: Range,
  hourHeight: number,
  columnWidth: number,
  count: number,
): Geometry {
  return {
    topHour: hours.start - MARGIN / hourHeight,
    bottomHour: hours.end + MARGIN / hourHeight,
    hourHeight,
    columnWidth,
    width: columnWidth * count,
    height: Math.round((hours.end - hours.start) * hourHeight + 2 * MARGIN),
  };
}

export const clamp = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(value, max));

export const yOf = (minute: number, { topHour, hourHeight }: Geometry) =>
  (minute / 60 - topHour) * hourHeight;

export const minuteAtY = (y: number, { topHour, hourHeight }: Geometry) =>
  (topHour + y / hourHeight) * 60;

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
