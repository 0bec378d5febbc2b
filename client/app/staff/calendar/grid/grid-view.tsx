import {
  instantAt,
  minuteAt,
  rangeOf,
  toIso,
  type Block,
  type Calendar,
  type CalendarAppointment,
  type StaffMember,
  scheduleOf,
} from '@barbershop/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { serverClock } from '@/services/server-clock';
import { absenceLabel } from '../booking-label';
import { columnsOn, hoursShown, type Column } from '../data/columns';
import { useBookingAction } from '../data/use-booking-action';
import type { Draft } from '../panels';
import { TimeGrid, type GridFocus } from './time-grid';

/** A request to bring a booking into view, or the present when there is none. */
export interface Spotlight {
  count: number;
  bookingId?: string;
}

interface Props {
  calendar: Calendar;
  /** One date with many barbers, or many dates with one. */
  dates: string[];
  barbers: StaffMember[];
  spotlight: Spotlight;
  selectedId: string | undefined;
  corner: ReactNode;
  onOpenBooking: (booking: CalendarAppointment) => void;
  onOpenBlock: (block: Block) => void;
  onCreate: (draft: Draft) => void;
}

function focusOf(
  columns: Column[],
  { count, bookingId }: Spotlight,
  today: string,
  zone: string,
): GridFocus {
  for (const [columnIndex, { bookings }] of columns.entries()) {
    const booking = bookings.find(({ record }) => record.id === bookingId);
    if (booking) return { key: count, minute: booking.start, columnIndex };
  }
  const minute = columns.some(({ date }) => date === today)
    ? minuteAt(serverClock.now(), zone)
    : 0;
  return { key: bookingId ? null : count, minute, columnIndex: 0 };
}

/** The day's grid and one barber's week. A move shows at once, and goes back if it is refused. */
export function GridView({
  calendar: stored,
  dates,
  barbers,
  spotlight,
  onCreate,
  ...props
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const salon = useSalon();
  const format = useFormat(salon);
  const { act } = useBookingAction();
  const [moving, setMoving] = useState<CalendarAppointment[]>([]);

  const calendar = useMemo(
    () => ({
      ...stored,
      appointments: stored.appointments.map(
        (booking) => moving.find(({ id }) => id === booking.id) ?? booking,
      ),
    }),
    [stored, moving],
  );
  const schedule = useMemo(
    () => scheduleOf(salon, calendar),
    [salon, calendar],
  );
  const columns = useMemo(
    () => dates.flatMap((date) => columnsOn(date, barbers, calendar, salon)),
    [dates, barbers, calendar, salon],
  );
  const hours = useMemo(() => hoursShown(salon, columns), [salon, columns]);
  const isWeek = dates.length > 1;

  const heads = columns.map((column) =>
    isWeek
      ? {
          title: format.date(column.date, 'd'),
          subtitle: format.date(column.date, 'EEE'),
          highlighted: column.date === format.today,
        }
      : {
          title: column.barber.name,
          subtitle:
            absenceLabel(t, column) ??
            t('grid.booked', { count: column.bookings.length }),
        },
  );

  const startOf = ({ date }: Column, minute: number) =>
    instantAt(date, minute, salon.timeZone);

  async function move(
    booking: CalendarAppointment,
    column: Column,
    minute: number,
  ) {
    const { start, end } = rangeOf(booking);
    const place = {
      startAt: toIso(startOf(column, minute)),
      staffId: column.barber.id,
    };
    const moved = {
      ...booking,
      ...place,
      endAt: toIso(startOf(column, minute) + end - start),
    };
    setMoving((others) => [...others, moved]);
    await act(
      booking,
      { action: 'reschedule', ...place },
      {
        failed: ({ message }) => t('toasts.notMoved', { reason: message }),
        onRefused: ({ code }) =>
          code === 'stale' && props.onOpenBooking(booking),
      },
    );
    setMoving((all) => all.filter((other) => other !== moved));
  }

  return (
    <TimeGrid
      {...props}
      {...{ columns, heads, hours, schedule }}
      fitsAll={isWeek}
      focus={focusOf(columns, spotlight, format.today, salon.timeZone)}
      onCreate={(column, minute) =>
        onCreate({
          date: column.date,
          place: { start: startOf(column, minute), staffId: column.barber.id },
        })
      }
      onMove={move}
    />
  );
}
