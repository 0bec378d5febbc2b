import {
  clockAt,
  dateAt,
  daysBetween,
  formatDate,
  formatPrice,
  lastDayOf,
  type Salon,
} from '@barbershop/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/i18n';
import { useToday } from './use-now';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' } as const;

const millisecondsOf = (instant: string | number) =>
  typeof instant === 'string' ? Date.parse(instant) : instant;

/** Times on the salon's clock and prices in its currency, in the user's language. */
export function useFormat({
  timeZone,
  currency,
}: Pick<Salon, 'timeZone' | 'currency'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday(timeZone);

  return useMemo(() => {
    const dateOf = (instant: string | number) =>
      dateAt(millisecondsOf(instant), timeZone);
    const time = (instant: string | number) =>
      clockAt(millisecondsOf(instant), timeZone);
    const withYear = (date: string, pattern: string) =>
      formatDate(
        date,
        locale,
        date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} y`,
      );
    /** "Today", or "Tue 9 Feb". */
    const day = (date: string) => {
      const near =
        NEAR_DAYS[String(daysBetween(today, date)) as keyof typeof NEAR_DAYS];
      return near ? t(`days.${near}`) : withYear(date, 'EEE d MMM');
    };
    return {
      today,
      dateOf,
      time,
      day,
      date: (date: string, pattern?: string) =>
        formatDate(date, locale, pattern),
      /** "4 Mar". */
      shortDate: (instant: string | number) =>
        withYear(dateOf(instant), 'd MMM'),
      /** The last day of a membership, like `shortDate`. */
      lastDay: (expiresAt: string) =>
        withYear(lastDayOf(expiresAt, timeZone), 'd MMM'),
      /** "Today 14:00". */
      moment: (instant: string | number) =>
        `${day(dateOf(instant))} ${time(instant)}`,
      /** "14:00–14:45". */
      span: ({ startAt, endAt }: { startAt: string; endAt: string }) =>
        `${time(startAt)}–${time(endAt)}`,
      price: (minor: number) => formatPrice(minor, currency, locale),
    };
  }, [t, locale, today, timeZone, currency]);
}

export type Format = ReturnType<typeof useFormat>;
