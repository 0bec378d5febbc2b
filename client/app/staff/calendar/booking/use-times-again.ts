import {
  datesBetween,
  daysBetween,
  nearestPlaces,
  shiftDate,
  shiftWallDays,
  type CalendarAppointment,
  type SlotNeed,
} from '@barbershop/core';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { calendarApi } from '@/store/api/calendar';
import { useSchedule } from '../data/use-calendar';

const DAYS_SEARCHED = 3;
const TIMES_OFFERED = 4;

/** A booking's own time some weeks on, and its barber's free starts that are nearest to that. */
export function useTimesAgain(
  { startAt, staffId }: CalendarAppointment,
  need: SlotNeed | undefined,
  weeks: number,
) {
  const salon = useSalon();
  const format = useFormat(salon);
  // From an old booking, the weeks count from the latest date with its weekday.
  const weeksAgo = Math.max(
    0,
    Math.floor(daysBetween(format.dateOf(startAt), format.today) / 7),
  );
  const wanted = shiftWallDays(
    Date.parse(startAt),
    7 * (weeksAgo + weeks),
    salon.timeZone,
  );
  const from = shiftDate(format.dateOf(wanted), -DAYS_SEARCHED);
  const to = shiftDate(format.dateOf(wanted), DAYS_SEARCHED);
  const query = calendarApi.useGetCalendarQuery({
    salonId: salon.id,
    query: { from, to },
  });
  const schedule = useSchedule(query.currentData);
  const free =
    schedule &&
    need &&
    nearestPlaces(schedule, need, { start: wanted }, datesBetween(from, to))
      .filter((place) => place.staffId === staffId)
      .map((place) => place.start)
      .slice(0, TIMES_OFFERED);
  return { wanted, free, query };
}
