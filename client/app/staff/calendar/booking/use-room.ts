import {
  LIMITS,
  MINUTE,
  checkSlot,
  needInPlace,
  overtimeNeeded,
  overtimeOf,
  rangeOf,
  type CalendarAppointment,
} from '@barbershop/core';
import { placeOf, useBarberDay } from '../data/use-barber-day';
import { useOvertimeQuestion } from '../overtime/overtime-sheet';

/** Whether a booking can grow where it is. */
export function useRoom(booking: CalendarAppointment) {
  const { day } = useBarberDay(placeOf(booking));
  const [question, ask] = useOvertimeQuestion();
  const { start, end } = rangeOf(booking);
  // Staff have said yes to this stretch already, and are not asked for each further step.
  const endsInOvertime =
    booking.overtime &&
    !booking.needsAttention &&
    day &&
    overtimeOf(day, { start: end - MINUTE, end });

  return {
    question,

    /** Whether a yes to overtime is all that a flagged booking lacks. */
    canStay:
      overtimeNeeded(
        day,
        { ...needInPlace(booking, booking.durationMin), keptUntil: start },
        start,
      ) !== null,
    askToStay: (onAccept: () => void) =>
      ask({ staffId: booking.staffId, range: { start, end }, onAccept }),

    /** The minutes of running late that this length takes, if it runs into the next booking. */
    delayFor(durationMin: number, fromMin = booking.durationMin) {
      const need = { ...needInPlace(booking, durationMin), overtime: true };
      return checkSlot(day, need, start) === 'slot_taken'
        ? Math.min(durationMin - fromMin, LIMITS.longestDelayMin)
        : undefined;
    },

    /** Calls `send` at once or, where this length takes overtime, after a yes. */
    proceed<Sent>(durationMin: number, send: (overtime?: true) => Sent) {
      if (!overtimeNeeded(day, needInPlace(booking, durationMin), start))
        return send();
      if (endsInOvertime) return send(true);
      const range = { start, end: start + durationMin * MINUTE };
      ask({ staffId: booking.staffId, range, onAccept: () => send(true) });
    },
  };
}
