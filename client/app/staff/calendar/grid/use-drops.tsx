import {
  MINUTE,
  instantAt,
  rangeOf,
  toIso,
  type AppointmentChange,
  type CalendarAppointment,
} from '@barbershop/core';
import { useState } from 'react';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useCalendarT } from '../booking-label';
import { useBookingAction } from '../data/use-booking-action';
import { useOvertimeQuestion } from '../overtime/overtime-sheet';
import type { Drop } from './drag-layer';

export interface DropHandlers {
  onOpenBooking: (booking: CalendarAppointment) => void;
  onRunningLate: (booking: CalendarAppointment, minutes: number) => void;
}

/** Saves what was dropped. It shows in its new place at once, and goes back if it is refused. */
export function useDrops({ onOpenBooking, onRunningLate }: DropHandlers) {
  const t = useCalendarT();
  const { timeZone } = useSalon();
  const toast = useToast();
  const action = useBookingAction();
  const [saving, setSaving] = useState<CalendarAppointment[]>([]);
  const [overtimeQuestion, askOvertime] = useOvertimeQuestion();

  function asDropped({ booking, by, column, minutes }: Drop) {
    const isResized = by === 'edge';
    const start = isResized
      ? Date.parse(booking.startAt)
      : instantAt(column.date, minutes.start, timeZone);
    const durationMin = isResized
      ? minutes.end - minutes.start
      : booking.durationMin;
    return {
      ...booking,
      durationMin,
      staffId: column.barber.id,
      startAt: toIso(start),
      endAt: toIso(start + durationMin * MINUTE),
    };
  }

  const notSaved = ({ by }: Drop, reason = '') =>
    t(by === 'edge' ? 'glance:drag.notChanged' : 'toasts.notMoved', { reason });

  async function save(drop: Drop, overtime?: true) {
    const dropped = asDropped(drop);
    const { startAt, staffId, durationMin } = dropped;
    const change: AppointmentChange =
      drop.by === 'edge'
        ? { action: 'edit', durationMin, overtime }
        : { action: 'reschedule', startAt, staffId, overtime };
    setSaving((others) => [...others, dropped]);
    await action.act(drop.booking, change, {
      failed: ({ message }) => notSaved(drop, message),
      onRefused: ({ code }) => code === 'stale' && onOpenBooking(drop.booking),
    });
    setSaving((all) => all.filter((other) => other !== dropped));
  }

  function onDrop(drop: Drop) {
    const { booking, verdict } = drop;
    switch (verdict.kind) {
      case 'fits':
        return void save(drop);
      case 'overtime':
        return askOvertime({
          staffId: drop.column.barber.id,
          range: rangeOf(asDropped(drop)),
          onAccept: () => void save(drop, true),
        });
      case 'late':
        return onRunningLate(
          booking,
          asDropped(drop).durationMin - booking.durationMin,
        );
      case 'refused':
        return toast({ text: notSaved(drop, verdict.reason), isError: true });
    }
  }

  return { saving, onDrop, overtimeQuestion };
}
