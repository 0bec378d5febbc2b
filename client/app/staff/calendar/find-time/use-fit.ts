import {
  MINUTE,
  checkSlot,
  distinctTimes,
  errorMessage,
  fieldMessage,
  freeRanges,
  nearestPlaces,
  overtimeNeeded,
  staffWindow,
  weekOf,
  type Place,
  type SlotNeed,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/use-now';
import { useLocale } from '@/i18n';
import { useBarberDay } from '../data/use-barber-day';
import { useOvertimeQuestion } from '../overtime/overtime-sheet';

const ALTERNATIVES = 3;

/** How a booking fits at a place, by the same check that the server makes. */
export function useFit(place: Place | undefined) {
  const { t } = useTranslation('booking');
  const locale = useLocale();
  const now = useNow();
  const { date, schedule, day } = useBarberDay(place);
  const [question, ask] = useOvertimeQuestion();

  /** Why not even a yes to overtime would do. */
  const refusalOf = (need: SlotNeed) =>
    place && schedule
      ? checkSlot(day, { ...need, overtime: true }, place.start)
      : null;

  /** Undefined when the start itself is not free. */
  function freeMinutes(movedId?: string) {
    if (!place || !day) return undefined;
    const gap = freeRanges(day, movedId).find(
      ({ start, end }) => start <= place.start && place.start < end,
    );
    return gap && (gap.end - place.start) / MINUTE;
  }

  return {
    refusalOf,
    freeMinutes,
    /** The open overtime question, if any. */
    question,

    problemOf(need: SlotNeed) {
      const refusal = refusalOf(need);
      const count = freeMinutes(need.appointmentId);
      if (refusal === 'slot_taken' && count)
        return t('new.onlyFree', { count });
      if (refusal === 'outside_window') return t('new.outsideWindow');
      if (refusal === 'off_step') return fieldMessage('quarter_hour', locale);
      return refusal ? errorMessage(refusal, locale) : undefined;
    },

    /** Calls `send` at once or, where the need takes overtime, after a yes. */
    proceed(need: SlotNeed, send: (overtime?: true) => void) {
      if (!place || !overtimeNeeded(day, need, place.start)) return send();
      const { staffId, start } = place;
      const range = { start, end: start + need.durationMin * MINUTE };
      ask({ staffId, range, onAccept: () => send(true) });
    },

    /** The nearest free times, each with the best barber for it. */
    alternativesFor(need: SlotNeed): Place[] {
      if (!place || !schedule) return [];
      const ahead = { ...need, window: staffWindow(now) };
      const places = nearestPlaces(schedule, ahead, place, weekOf(date));
      return distinctTimes(places).slice(0, ALTERNATIVES);
    },
  };
}
