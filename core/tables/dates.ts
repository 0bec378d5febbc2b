/** Dates as people and spreadsheets write them. */
import type { ImportInput } from '../api/endpoints/tables';
import { foldForSearch } from '../input/search';
import { daysBetween, shiftDate, toIso } from '../time/dates';

export type DateOrder = NonNullable<ImportInput['dateOrder']>;

/** How the English and Polish names start. */
const MONTHS =
  'jan sty,feb lut,mar,apr kwi,may maj,jun cze,jul lip,aug sie,sep wrz,oct paz,nov lis,dec gru'
    .split(',')
    .map((names) => names.split(' '));

const SPREADSHEET_DAY_ZERO = '1899-12-30';

const MONTH_NAME = `(?<name>${MONTHS.flat().join('|')})[a-z]*\\.?`;
const DAY_OF_MONTH = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';
/** After a name, two digits that go on like a time are no year. */
const YEAR = '(?:[ /-]+(?<year>\\d{4}|\\d\\d(?![\\d:.]| ?[ap]m)))?';

const FORMS = [
  '(?<year>\\d{4})[./-](?<month>\\d\\d?)[./-](?<day>\\d\\d?)',
  '(?<year>20\\d\\d)(?<month>\\d\\d)(?<day>\\d\\d)',
  '(?<serial>\\d{5})',
  '(?<day>\\d\\d?)\\. ?(?<month>\\d\\d?)(?:\\.(?<year> ?\\d{4}|\\d\\d)|\\.)?',
  '(?<first>\\d\\d?)[/-](?<second>\\d\\d?)(?:[/-](?<year>\\d{4}|\\d\\d))?',
  `${DAY_OF_MONTH}[ ./-]*(?:of )?${MONTH_NAME}${YEAR}`,
  `${MONTH_NAME}[ -]*${DAY_OF_MONTH}${YEAR}`,
].map(
  // A weekday may come first, and the time last.
  (form) =>
    new RegExp(
      `^(?:[a-z]+\\.? )??${form}(?!\\d)(?: ?r\\b\\.?)?(?: (?:at|o|-) |t)?(?<rest>.*)$`,
    ),
);

const LONGEST_DATE = 60;

function partsOf(cell: string) {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = foldForSearch(cell.replace(/^(\d{5}),/, '$1.'));
  return FORMS.find((form) => form.test(text))?.exec(text)?.groups;
}

/** The order that this date proves, as `25/03/2027` does. */
export function orderShownBy(cell: string): DateOrder | undefined {
  const { first, second } = partsOf(cell) ?? {};
  if (Number(first) > 12 === Number(second) > 12) return undefined;
  return Number(first) > 12 ? 'day-first' : 'month-first';
}

function realDate(year: number, month: number, day: number) {
  const instant = new Date(Date.UTC(year, month - 1, day));
  const isReal =
    instant.getUTCMonth() === month - 1 && instant.getUTCDate() === day;
  return isReal ? [toIso(instant.getTime()).slice(0, 10)] : [];
}

/**
 * The date, and what follows it in the cell, which may be its time. A date
 * without a year is the one nearest to `today`.
 */
export function readDate(
  cell: string,
  order: DateOrder | undefined,
  today: string,
): { date: string; rest: string } | 'date_unclear' | 'date_unread' {
  const parts = partsOf(cell);
  if (!parts) return 'date_unread';
  const { serial, first, second, name, year } = parts;
  const rest = parts.rest?.trim() ?? '';
  if (serial)
    return { date: shiftDate(SPREADSHEET_DAY_ZERO, Number(serial)), rest };

  let { day, month } = parts;
  if (first) {
    const known = orderShownBy(cell) ?? order;
    const isEither = Number(first) <= 12 && Number(first) !== Number(second);
    if (!known && isEither) return 'date_unclear';
    [day, month] = known === 'month-first' ? [second, first] : [first, second];
  }
  const monthNumber = name
    ? MONTHS.findIndex((names) => names.includes(name)) + 1
    : Number(month);
  const thisYear = Number(today.slice(0, 4));
  const years = year
    ? [Number(year.trim().padStart(4, '20'))]
    : [thisYear - 1, thisYear, thisYear + 1];
  const distance = (date: string) => Math.abs(daysBetween(today, date));
  const [date] = years
    .flatMap((each) => realDate(each, monthNumber, Number(day)))
    .sort((a, b) => distance(a) - distance(b));
  return date ? { date, rest } : 'date_unread';
}
