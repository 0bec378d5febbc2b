import * as field from '../api/fields';
import { nameKey } from '../input/name-key';
import { toE164 } from '../input/phone';
import { LIMITS } from '../rules/limits';
import type { Row } from './csv';
import type { LineProblem } from './line-problems';
import type { Table } from './table';
import { isNothing, yesOrNo } from './words';

export interface Person {
  name: string;
  nameKey: string;
  phone: string | null;
  email: string | null;
}

/** A row that can be added. Its `losses` are the cells that are left out of it. */
export interface Line {
  row: Row;
  losses: LineProblem[];
}

export interface ClientLine extends Person, Line {
  notes: string;
  blocked: boolean;
  mail: boolean;
}

const ROUNDED = /^\d([.,]\d+)?e\+?\d+$/i;
/** Shorter ones are more likely a national number with a slip in it. */
const WITH_COUNTRY_CODE = /^[1-9](\D*\d){10,}$/;
const LONGEST_PHONE = 40;
/** A total or a ruled line under a list. */
const NO_CLIENT =
  /^(((grand |sub)?total|sum|suma|razem|łącznie)[\s:\d]*|[-–—_=*`~. ]+)$/i;

function phoneIn(cell: string, country: string) {
  if (cell.length > LONGEST_PHONE || ROUNDED.test(cell)) return null;
  const typed = cell
    .replace(/^(['’]|tel[.: ]+)/i, '')
    // A spreadsheet that takes it for a number adds decimals or commas.
    .replace(/^(\d{7,})[.,]0+$/, '$1')
    .replace(/^\d{1,3}(,\d{3})+$/, (digits) => digits.replaceAll(',', ''));
  const phone = toE164(typed, country);
  return phone || !WITH_COUNTRY_CODE.test(typed)
    ? phone
    : toE164(`+${typed}`, country);
}

function readPhone(cell: string, country: string, { losses }: Line) {
  if (isNothing(cell)) return null;
  const phone = phoneIn(cell, country);
  const code = ROUNDED.test(cell) ? 'phone_rounded' : 'phone_unread';
  if (!phone) losses.push({ code, value: cell });
  return phone;
}

function readEmail(cell: string, { losses }: Line) {
  if (isNothing(cell)) return null;
  const { data } = field.email.safeParse(
    cell.replace(/^mailto:|^[^<]*<|>$/gi, ''),
  );
  if (!data) losses.push({ code: 'email_unread', value: cell });
  return data ?? null;
}

export function nameIn(table: Table, row: Row): string {
  const whole = table.cell(row, 'name');
  const first = table.cell(row, 'firstName');
  const last = table.cell(row, 'lastName');
  if (isNothing(last)) return whole || first;
  // Beside "Surname", a column called "Name" holds the first name or all of it.
  const isWhole =
    !first && whole !== last && ` ${whole} `.includes(` ${last} `);
  return isWhole ? whole : `${first || whole} ${last}`;
}

export function readPerson(
  table: Table,
  line: Line,
  country: string,
): Person | LineProblem {
  const { row } = line;
  const typed = nameIn(table, row);
  const { data: name } = field.name.safeParse(typed);
  if (!name) return { code: typed ? 'name_unread' : 'name_missing' };
  return {
    name,
    nameKey: nameKey(name),
    phone:
      readPhone(table.cell(row, 'phone'), country, line) ??
      readPhone(table.cell(row, 'otherPhone'), country, line),
    email: readEmail(table.cell(row, 'email'), line),
  };
}

export function readNotes(cell: string, most: number, { losses }: Line) {
  const notes = cell.normalize('NFC');
  if (notes.length > most)
    losses.push({ code: 'notes_cut', value: String(most) });
  return notes
    .slice(0, most)
    .replace(/(?![\t\n])[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
}

export function readSwitch(cell: string, { losses }: Line) {
  if (isNothing(cell)) return undefined;
  const word = yesOrNo.read(cell);
  if (!word) losses.push({ code: 'switch_unread', value: cell });
  return word && word === 'yes';
}

export function readClientLine(
  table: Table,
  row: Row,
  country: string,
): ClientLine | LineProblem {
  const line: Line = { row, losses: [] };
  const person = table.damageOf(row) ?? readPerson(table, line, country);
  if ('code' in person) return person;
  if (NO_CLIENT.test(person.name))
    return { code: 'no_client', value: person.name };
  return {
    ...line,
    ...person,
    notes: readNotes(table.cell(row, 'notes'), LIMITS.notesLength, line),
    blocked: readSwitch(table.cell(row, 'blocked'), line) ?? false,
    mail: readSwitch(table.cell(row, 'mail'), line) ?? true,
  };
}
