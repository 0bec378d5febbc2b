/** What salons and other programs call their columns. */
import {
  TABLE_COLUMNS,
  type TableColumn,
  type TableKind,
} from '../api/endpoints/tables';
import { foldForSearch } from '../input/search';
import { LOCALES, type Locale } from '../messages';

/** An export writes the first of each language. Where a table has two, the earlier one counts. */
// prettier-ignore
const HEADINGS: Record<Exclude<TableColumn, 'otherPhone'>, Record<Locale, string>> = {
  name: {
    en: 'Client, Client name, Customer, Customer name, Full name, Name and surname, First and last name, Name',
    pl: 'Klient, Imię i nazwisko, Nazwisko i imię, Imię nazwisko, Nazwisko imię, Imię i nazwisko klienta, Nazwa klienta, Klientka, Nazwa',
  },
  firstName: {
    en: 'First name, Given name, Forename, Client first name, Customer first name',
    pl: 'Imię, Imię klienta',
  },
  lastName: {
    en: 'Last name, Surname, Family name, Client last name, Customer last name',
    pl: 'Nazwisko, Nazwisko klienta',
  },
  phone: {
    en: 'Mobile, Mobile number, Mobile phone, Cell phone, Cell, Phone, Phone number, Phone no, Client phone, Customer phone, Telephone, Telephone number, Tel',
    pl: 'Telefon, Telefon komórkowy, Komórka, Tel kom, Numer telefonu, Nr telefonu, Nr tel, Telefon klienta',
  },
  email: {
    en: 'E-mail, E-mail address, Client e-mail, Customer e-mail, Mail',
    pl: 'E-mail, Adres e-mail, E-mail klienta, Adres mailowy',
  },
  notes: {
    en: 'Notes, Note, Memo, Comments, Comment, Remarks',
    pl: 'Uwagi, Notatki, Notatka, Komentarz',
  },
  blocked: { en: 'Blocked', pl: 'Zablokowany, Blokada' },
  mail: { en: 'Send e-mail', pl: 'Wysyłaj e-maile' },
  date: {
    en: 'Scheduled date, Appointment date, Appt date, Start date, Date, Date and time, Date time, Booking date, Day',
    pl: 'Data wizyty, Data, Data i godzina, Termin, Dzień',
  },
  time: {
    en: 'Start time, Appt slot, Appointment time, Scheduled time, Time, Start, Hour, From',
    pl: 'Godzina, Godzina wizyty, Godzina rozpoczęcia, Godz, Początek, Od',
  },
  end: {
    en: 'End time, End, Until, To',
    pl: 'Koniec, Godzina zakończenia, Do',
  },
  duration: {
    en: 'Duration (min), Length, Minutes',
    pl: 'Czas trwania (min), Długość, Minuty',
  },
  barber: {
    en: 'Barber, Team member, Staff, Staff member, Staff name, Employee, Worker, Stylist, Provider',
    pl: 'Pracownik, Fryzjer, Specjalista',
  },
  service: {
    en: 'Service, Services, Service name, Treatment',
    pl: 'Usługa, Usługi, Nazwa usługi, Zabieg',
  },
  extras: { en: 'Extra services, Extras', pl: 'Usługi dodatkowe, Dodatki' },
  toPay: { en: 'To pay', pl: 'Do zapłaty' },
  membership: { en: 'Membership', pl: 'Karnet' },
  status: { en: 'Status, Appointment status', pl: 'Status, Status wizyty, Stan' },
  overtime: { en: 'Overtime', pl: 'Nadgodziny' },
};

const headingsOf = (column: TableColumn, locale: Locale) =>
  HEADINGS[column === 'otherPhone' ? 'phone' : column][locale].split(', ');

export const headingOf = (column: TableColumn, locale: Locale) =>
  headingsOf(column, locale)[0] ?? column;

const LONGEST_HEADING = 60;

/** Only its letters, without a remark in brackets. */
export const wordKey = (text: string) =>
  foldForSearch(text.slice(0, LONGEST_HEADING)).replace(/\(.*\)|[^a-z]/g, '');

export type Meanings = (TableColumn | null)[];

const keysByColumn = new Map(
  Object.values(TABLE_COLUMNS)
    .flat()
    .map((column) => [
      column,
      LOCALES.flatMap((locale) => headingsOf(column, locale)).map(wordKey),
    ]),
);

export function meaningsOfHeader(cells: string[], kind: TableKind): Meanings {
  const keys = cells.map(wordKey);
  const meanings: Meanings = cells.map(() => null);
  for (const column of TABLE_COLUMNS[kind]) {
    const key = keysByColumn.get(column)?.find((key) => keys.includes(key));
    if (!key) continue;
    const index = keys.indexOf(key);
    meanings[index] = column;
    keys[index] = '';
  }
  return meanings;
}
