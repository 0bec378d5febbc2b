import { clockOfMinute, type StaffMember } from '@barbershop/core';
import { useMemo } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { absenceLabel, useCalendarT } from '../booking-label';
import { columnsOn, requestsIn, type Column } from '../data/columns';
import { freeTimeIn, useMinutesPassed } from '../data/gaps';
import { useServices } from '../data/use-team';
import { formsOfName, formsOfNote } from '../text-fit';
import type { Head } from './grid-heads';
import { TimeGrid, type TimeGridProps } from './time-grid';
import { useDrops, type DropHandlers } from './use-drops';

interface Props extends Omit<TimeGridProps, 'heads' | 'onDrop' | 'isWeek'> {
  /** One date with many barbers, or many dates with one. */
  dates: string[];
  barbers: StaffMember[];
  onRunningLate: DropHandlers['onRunningLate'];
  /** Left out for those who may not change hours. */
  onOpenHours?: (day: { staffId: string; date: string }) => void;
}

/** The day's grid and one barber's week. */
export function GridView({
  dates,
  barbers,
  onRunningLate,
  onOpenHours,
  ...props
}: Props) {
  const { calendar, columns: stored, today, spotlight } = props;
  const t = useCalendarT();
  const salon = useSalon();
  const format = useFormat(salon);
  const services = useServices();
  const passedOn = useMinutesPassed();
  const { saving, onDrop, overtimeQuestion } = useDrops({
    onOpenBooking: props.openers.onOpenBooking,
    onRunningLate,
  });
  const isWeek = dates.length > 1;

  const shown = useMemo(() => {
    if (saving.length === 0) return { calendar, columns: stored };
    const appointments = calendar.appointments.map(
      (booking) => saving.find(({ id }) => id === booking.id) ?? booking,
    );
    const changed = { ...calendar, appointments };
    return {
      calendar: changed,
      columns: dates.flatMap((date) =>
        columnsOn(date, barbers, changed, salon),
      ),
    };
  }, [calendar, stored, saving, dates, barbers, salon]);

  function stateOf(column: Column): Pick<Head, 'subtitles' | 'isFreeNow'> {
    const absence = absenceLabel(t, column);
    if (absence) return { subtitles: formsOfNote(absence) };
    const passed = passedOn(column.date);
    if (
      column.date !== today ||
      column.working.every(({ end }) => end <= passed)
    )
      return {
        subtitles: [t('grid.booked', { count: column.bookings.length })],
      };
    const [next] = freeTimeIn(column, passed, services);
    if (!next) return { subtitles: [t('glance:head.full')] };
    if (next.start <= passed)
      return { subtitles: [t('glance:head.freeNow')], isFreeNow: true };
    const time = clockOfMinute(next.start);
    return { subtitles: [t('glance:head.freeAt', { time })] };
  }

  const dayNames = new Map(dates.map((date) => [date, format.date(date)]));

  function headOf(column: Column): Head {
    const { date, barber } = column;
    const state = stateOf(column);
    const button = onOpenHours && {
      label: t('glance:head.hours', {
        barber: barber.name,
        state: state.subtitles[0] ?? '',
        date: dayNames.get(date) ?? date,
      }),
      onPress: () => onOpenHours({ staffId: barber.id, date }),
    };
    const words = isWeek
      ? {
          titles: [format.date(date, 'd')],
          subtitles: [format.date(date, 'EEE')],
          highlighted: date === today,
        }
      : {
          ...state,
          titles: formsOfName(barber.name),
          highlighted:
            barber.id === spotlight.staffId && date === spotlight.date,
        };
    return { ...words, button, requests: requestsIn(column).length };
  }

  return (
    <>
      <TimeGrid
        {...props}
        {...shown}
        {...{ isWeek, onDrop }}
        heads={shown.columns.map(headOf)}
      />
      {overtimeQuestion}
    </>
  );
}
