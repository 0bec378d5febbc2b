import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { pl } from 'date-fns/locale/pl';
import type { Locale } from '../messages';
import { clockAt, dateAt } from './zone';

const DATE_LOCALES = { en: enUS, pl };

/**
 * Formats a `YYYY-MM-DD` date with a date-fns pattern. Noon on the device
 * stands in for the day, so the device's zone cannot shift it.
 */
export const formatDate = (
  date: string,
  locale: Locale,
  pattern = 'EEE d MMM',
) =>
  format(new Date(`${date}T12:00:00`), pattern, {
    locale: DATE_LOCALES[locale],
  });

/** "Tue 9 Feb, 10:00" on the salon's clock. */
export function formatMoment(instant: number, zone: string, locale: Locale) {
  return `${formatDate(dateAt(instant, zone), locale)}, ${clockAt(instant, zone)}`;
}
