import {
  MINUTE,
  dateAt,
  isStranded,
  obstaclesOf,
  toIso,
  type BarberDay,
  type Obstacle,
  type SlotNeed,
} from '@barbershop/core';
import { found } from '../../errors';
import { loadSchedule } from '../../models/queries/load-schedule';
import type { SalonChange } from '../salon-change';

export async function loadBarberDay(
  { tx, salon }: SalonChange,
  staffId: string,
  instant: number,
): Promise<BarberDay> {
  const date = dateAt(instant, salon.timeZone);
  const scope = { from: date, to: date, staffId };
  return found((await loadSchedule(tx, salon, scope)).on(date));
}

/**
 * The columns that say where a booking is. A yes to overtime accepts all that is
 * in its way now; without one, only what was `accepted` before stays so.
 */
export function placedOn(
  day: BarberDay,
  need: SlotNeed,
  start: number,
  accepted: Obstacle[] = [],
) {
  const { serviceId, extraServiceIds = [], durationMin, overtime } = need;
  const time = { start, end: start + durationMin * MINUTE };
  const length = time.end - start;
  const acceptedOvertime = overtime
    ? obstaclesOf(day, time)
    : accepted
        .filter((obstacle) => obstacle.start < length)
        .map((obstacle) => ({
          ...obstacle,
          end: Math.min(obstacle.end, length),
        }));
  const booking = { ...time, serviceId, extraServiceIds, acceptedOvertime };
  return {
    staffId: day.barber.id,
    startAt: toIso(time.start),
    endAt: toIso(time.end),
    acceptedOvertime,
    stranded: isStranded(day, booking),
  };
}
