import type { TableColumn } from '../api/endpoints/tables';
import type { Salon } from '../api/records';
import { parsePrice } from '../input/money';
import { LIMITS } from '../rules/limits';
import { MINUTES_PER_DAY } from '../time/dates';
import { clockAt, dateAt, instantAt, minuteAt } from '../time/zone';
import {
  nameIn,
  readNotes,
  readPerson,
  readSwitch,
  type Line,
  type Person,
} from './client-line';
import type { Row } from './csv';
import { readDate, type DateOrder } from './dates';
import type { LineProblem } from './line-problems';
import type { Table } from './table';
import { readLength, readTime } from './times';
import { isNothing, isWalkIn, statusWords, yesOrNo } from './words';

export interface BookingLine extends Line {
  /** Null for a walk-in with no name. */
  client: Person | null;
  barber: string;
  service: string;
  extras: string;
  date: string;
  start: number;
  durationMin: number | undefined;
  toPayMinor: number | undefined;
  note: string;
  pending: boolean;
  overtime: boolean;
  /** Undefined where the table has no such column. */
  prepaid: boolean | undefined;
}

export interface Reading {
  salon: Pick<Salon, 'country' | 'currency' | 'timeZone'>;
  today: string;
  dateOrder: DateOrder | undefined;
}

const WITH_OFFSET =
  /^\d{4}-\d\d-\d\d(T[\d:.]+(Z|[+-]\d\d:?\d\d)| [\d:.]+ ?(Z|UTC|\+\d\d:?\d\d))$/;

/** One column, such as "Start", may hold both the date and the time. */
export const dateIn = (table: Table, row: Row) =>
  table.cell(row, table.has('date') ? 'date' : 'time');

function readMoment(cell: string, { salon, today, dateOrder }: Reading) {
  const instant = WITH_OFFSET.test(cell) ? Date.parse(cell) : NaN;
  if (Number.isNaN(instant)) return readDate(cell, dateOrder, today);
  return {
    date: dateAt(instant, salon.timeZone),
    rest: clockAt(instant, salon.timeZone),
  };
}

/** A spreadsheet may put a date before a time. */
function timeIn(cell: string, reading: Reading) {
  const time = readTime(cell);
  if (time) return time;
  const moment = readMoment(cell, { ...reading, dateOrder: 'day-first' });
  return typeof moment === 'string' ? undefined : readTime(moment.rest);
}

function readStart(
  table: Table,
  row: Row,
  reading: Reading,
): Pick<BookingLine, 'start' | 'durationMin'> | LineProblem {
  const dateCell = dateIn(table, row);
  if (!dateCell) return { code: 'date_missing' };
  const moment = readMoment(dateCell, reading);
  if (typeof moment === 'string') return { code: moment, value: dateCell };

  const timeCell = table.cell(row, 'time') || moment.rest;
  if (!timeCell) return { code: 'time_missing' };
  const { timeZone } = reading.salon;
  const time = timeIn(timeCell, reading);
  const start = instantAt(moment.date, time?.start ?? 0, timeZone);
  // They also differ for a time that a clock change skips.
  if (minuteAt(start, timeZone) !== time?.start)
    return { code: 'time_unread', value: timeCell };

  const lengthCell = table.cell(row, 'duration');
  if (!isNothing(lengthCell))
    return withLength(start, readLength(lengthCell), lengthCell);
  const endCell = table.cell(row, 'end');
  const hasEnd = !isNothing(endCell);
  const end = hasEnd ? timeIn(endCell, reading)?.start : time.end;
  if (end !== undefined) {
    const shown = hasEnd ? `${timeCell}–${endCell}` : timeCell;
    return withLength(start, (end || MINUTES_PER_DAY) - time.start, shown);
  }
  return hasEnd
    ? { code: 'time_unread', value: endCell }
    : { start, durationMin: undefined };
}

const withLength = (start: number, minutes = 0, value: string) =>
  minutes % LIMITS.lengthStepMin === 0 &&
  minutes >= LIMITS.shortestBookingMin &&
  minutes <= LIMITS.longestBookingMin
    ? { start, durationMin: minutes }
    : ({ code: 'length_unread', value } as const);

const LONGEST_AMOUNT = 30;

/** With or without its currency. Null when it is no amount. */
function readAmount(cell: string, currency: string) {
  if (isNothing(cell)) return undefined;
  if (cell.length > LONGEST_AMOUNT) return null;
  const price = parsePrice(
    cell.replace(/^[\p{L}\p{Sc}]+|[\p{L}\p{Sc}]+\.?$/gu, ''),
    currency,
  );
  return 'minor' in price && price.minor <= LIMITS.priceMinor
    ? price.minor
    : null;
}

/** `over` is a booking that the table calls cancelled, completed or missed. */
export function readBookingLine(
  table: Table,
  row: Row,
  reading: Reading,
): BookingLine | LineProblem | 'over' {
  const cell = (column: TableColumn) => table.cell(row, column);
  const damage = table.damageOf(row);
  if (damage) return damage;
  const status = isNothing(cell('status'))
    ? 'confirmed'
    : statusWords.read(cell('status'));
  if (!status) return { code: 'status_unread', value: cell('status') };
  if (status !== 'pending' && status !== 'confirmed') return 'over';

  const time = readStart(table, row, reading);
  if ('code' in time) return time;
  const line: Line = { row, losses: [] };
  const { country, currency, timeZone } = reading.salon;
  const client = isWalkIn(nameIn(table, row))
    ? null
    : readPerson(table, line, country);
  if (client && 'code' in client) return client;
  const toPayMinor = readAmount(cell('toPay'), currency);
  if (toPayMinor === null)
    return { code: 'amount_unread', value: cell('toPay') };

  const membership = cell('membership');
  return {
    ...line,
    ...time,
    date: dateAt(time.start, timeZone),
    client,
    barber: cell('barber'),
    service: cell('service'),
    extras: isNothing(cell('extras')) ? '' : cell('extras'),
    toPayMinor,
    note: readNotes(cell('notes'), LIMITS.shortNoteLength, line),
    pending: status === 'pending',
    overtime: readSwitch(cell('overtime'), line) ?? false,
    prepaid: table.has('membership')
      ? !isNothing(membership) && yesOrNo.read(membership) !== 'no'
      : undefined,
  };
}
