import {
  intersectRanges,
  mergeRanges,
  totalLength,
  type AppointmentStatus,
} from '@barbershop/core';
import { offeredIn, type Column } from '../data/columns';

/** How full a barber's days are, from 0 to 100. */
export function percentFull(columns: Column[]): number {
  let [offered, booked] = [0, 0];
  for (const column of columns) {
    offered += totalLength(offeredIn(column));
    booked += totalLength(
      intersectRanges(offeredIn(column), mergeRanges(column.bookings)),
    );
  }
  return offered === 0 ? 0 : Math.round((100 * booked) / offered);
}

// Pending comes last, so that it is drawn on top.
const DRAWN: AppointmentStatus[] = [
  'no_show',
  'completed',
  'confirmed',
  'pending',
];

/** Back-to-back bookings of one status make one stretch of the load bar. */
export const stretchesOf = ({ bookings }: Column) =>
  DRAWN.flatMap((status) =>
    mergeRanges(bookings.filter(({ record }) => record.status === status)).map(
      (range) => ({ ...range, status }),
    ),
  );

/** The room that an hour's mark needs. */
const MARK_WIDTH = 16;

/** Evenly spaced hours, as many as can be read under a bar of this width. */
export function hourMarksOf(first: number, last: number, width: number) {
  const hourWidth = width / (last - first);
  const step = Math.ceil(MARK_WIDTH / hourWidth);
  const count = Math.floor((last - first - MARK_WIDTH / hourWidth) / step) + 1;
  return Array.from({ length: count }, (_, index) => first + index * step);
}
