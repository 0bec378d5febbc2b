/** Why a line was not taken, or not all of it. Kept apart from the wording that the app loads. */
import type { Locale } from '../messages';
import { LIMITS } from '../rules/limits';

const en = {
  row_long: 'This line is too long to be read',
  row_wide:
    '“{value}” has no column. A cell may hold the separator: put it in quotes',
  no_client: '“{value}” does not look like a client',
  name_missing: 'The name is missing',
  name_unread: `A name has at most ${LIMITS.nameLength} characters and no control characters`,
  phone_unread: '“{value}” is not a phone number, so it is left out',
  phone_rounded:
    'The spreadsheet turned the phone into “{value}”, so it is left out. Format that column as text',
  email_unread: '“{value}” is not an e-mail address, so it is left out',
  notes_cut: 'The note is too long: only its first {value} characters are kept',
  switch_unread: '“{value}” is neither yes nor no, so it is left out',
  client_differs:
    'This client is there already, and their record stays without “{value}”',
  switch_differs:
    'This client is there already, so “{value}” stays as it is. Change it on their card',
  client_unclear: 'Several clients are called “{value}”. Choose which one',
  status_unread: 'The status “{value}” is not known. Use Confirmed or Pending',
  date_missing: 'The date is missing',
  date_unread: '“{value}” is not a date. Write it like 2027-02-09',
  date_unclear: 'Choose which number in “{value}” is the month',
  time_missing: 'The time is missing',
  time_unread: '“{value}” is not a time. Write it like 14:30',
  length_unread: `The length “{value}” must be ${LIMITS.shortestBookingMin} to ${LIMITS.longestBookingMin} minutes, in steps of 5`,
  amount_unread: '“{value}” is not an amount. Write it like 1200 or 90.50',
  barber_missing: 'The barber is missing. Choose one',
  barber_unknown: 'Choose which of the salon’s barbers “{value}” is',
  service_missing: 'The service is missing. Choose one',
  service_unknown: 'Choose which of the salon’s services “{value}” is',
  service_retired: 'The service “{value}” is no longer offered',
  too_long: `These services take more than ${LIMITS.longestBookingMin} minutes`,
  extras_many: `A booking has at most ${LIMITS.extraServices} extra services`,
  membership_missing:
    'No membership of this client covers the booking, so it is paid in the salon',
  booking_changed:
    'This booking has been moved or cancelled here, so it is not added again',
  in_the_past: 'This time has passed. Only coming bookings are imported',
  outside_window: `This is more than ${LIMITS.bookingWindowDays} days ahead. Import it nearer the time`,
  staff_unavailable: '{value} does not perform this service. Add it under Team',
  off_step:
    'A booking starts on a quarter hour, or as another of that barber’s ends',
  outside_hours: 'This booking runs past midnight',
  slot_taken: 'This overlaps another booking with {value}',
  needs_overtime:
    'This is outside the hours of {value} or in blocked time, so it needs overtime',
};

const pl: typeof en = {
  row_long: 'Ten wiersz jest za długi, aby go odczytać',
  row_wide:
    '„{value}” nie ma kolumny. Komórka może zawierać separator: ujmij ją w cudzysłów',
  no_client: '„{value}” nie wygląda na klienta',
  name_missing: 'Brakuje imienia i nazwiska',
  name_unread: `Imię i nazwisko ma najwyżej ${LIMITS.nameLength} znaków, bez znaków sterujących`,
  phone_unread: '„{value}” to nie numer telefonu, więc go pomijamy',
  phone_rounded:
    'Arkusz zamienił telefon na „{value}”, więc go pomijamy. Ustaw format tej kolumny na tekst',
  email_unread: '„{value}” to nie adres e-mail, więc go pomijamy',
  notes_cut: 'Notatka jest za długa: zostaje pierwsze {value} znaków',
  switch_unread: '„{value}” to ani tak, ani nie, więc to pomijamy',
  client_differs: 'Ten klient już jest, a jego karta zostaje bez „{value}”',
  switch_differs:
    'Ten klient już jest, więc „{value}” zostaje bez zmian. Zmień to na jego karcie',
  client_unclear: 'Kilku klientów to „{value}”. Wybierz właściwego',
  status_unread: 'Nieznany status „{value}”. Wpisz Potwierdzona lub Oczekuje',
  date_missing: 'Brakuje daty',
  date_unread: '„{value}” to nie data. Wpisz np. 9.02.2027',
  date_unclear: 'Wybierz, która liczba w „{value}” to miesiąc',
  time_missing: 'Brakuje godziny',
  time_unread: '„{value}” to nie godzina. Wpisz np. 14:30',
  length_unread: `Czas „{value}” musi wynosić od ${LIMITS.shortestBookingMin} do ${LIMITS.longestBookingMin} minut, co 5`,
  amount_unread: '„{value}” to nie kwota. Wpisz np. 1200 lub 90,50',
  barber_missing: 'Brakuje barbera. Wybierz go',
  barber_unknown: 'Nie wiadomo, który barber to „{value}”. Wybierz go',
  service_missing: 'Brakuje usługi. Wybierz ją',
  service_unknown: 'Nie wiadomo, która usługa to „{value}”. Wybierz ją',
  service_retired: 'Usługi „{value}” nie ma już w ofercie',
  too_long: `Te usługi trwają ponad ${LIMITS.longestBookingMin} minut`,
  extras_many: `Wizyta ma najwyżej ${LIMITS.extraServices} usługi dodatkowe`,
  membership_missing:
    'Żaden karnet klienta nie obejmuje tej wizyty, więc jest płatna w salonie',
  booking_changed:
    'Tę wizytę już tu przeniesiono lub odwołano, więc nie dodajemy jej ponownie',
  in_the_past: 'Ten termin minął. Importujemy tylko przyszłe wizyty',
  outside_window: `To ponad ${LIMITS.bookingWindowDays} dni naprzód. Zaimportuj bliżej terminu`,
  staff_unavailable: '{value} nie wykonuje tej usługi. Dodaj ją w Zespole',
  off_step:
    'Wizyta zaczyna się o pełnym kwadransie lub z końcem innej u tego barbera',
  outside_hours: 'Ta wizyta kończy się po północy',
  slot_taken: '{value} ma w tym czasie inną wizytę',
  needs_overtime:
    '{value} wtedy nie pracuje lub ma blokadę, więc potrzebne są nadgodziny',
};

export interface LineProblem {
  code: keyof typeof en;
  value?: string;
}

const LONGEST_VALUE = 80;

export function lineMessage({ code, value = '' }: LineProblem, locale: Locale) {
  const shown =
    value.length > LONGEST_VALUE
      ? `${[...value].slice(0, LONGEST_VALUE).join('')}…`
      : value;
  return { en, pl }[locale][code].replace('{value}', () => shown);
}
