import {
  datesBetween,
  floorToStep,
  freeStarts,
  instantAt,
  staffWindow,
  sundayOf,
  type Place,
  type Schedule,
  type Service,
} from '@barbershop/core';

const NOON = 12 * 60;

/**
 * Where the + button starts: the first time from `date` on, in its week, at
 * which one of the barbers can do some service. `staffIds` is in order of preference.
 */
export function firstPlace(
  schedule: Schedule,
  date: string,
  staffIds: [string, ...string[]],
  services: Service[],
  now: number,
): Place {
  const window = staffWindow(now);
  for (const day of datesBetween(date, sundayOf(date))) {
    const places = staffIds.flatMap((staffId) => {
      const barberDay = schedule
        .on(day)
        .find(({ barber }) => barber.id === staffId);
      return services.flatMap(({ id, durationMin }) => {
        const [start] = barberDay
          ? freeStarts(barberDay, { serviceId: id, durationMin, window })
          : [];
        return start === undefined ? [] : [{ start, staffId }];
      });
    });
    const [first] = places.sort((a, b) => a.start - b.start);
    if (first) return first;
  }
  return {
    start: Math.max(floorToStep(now), instantAt(date, NOON, schedule.timeZone)),
    staffId: staffIds[0],
  };
}
