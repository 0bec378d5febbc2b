/** The fixed words of a table's cells. An export writes the first of each language. */
import type { AppointmentStatus } from '../api/records';
import { LOCALES, type Locale } from '../messages';
import { wordKey } from './headings';

type Words<Meaning extends string> = Record<Meaning, Record<Locale, string>>;

function vocabulary<Meaning extends string>(words: Words<Meaning>) {
  const listed = (meaning: Meaning, locale: Locale) =>
    words[meaning][locale].split(', ');
  const meanings = new Map(
    (Object.keys(words) as Meaning[]).flatMap((meaning) =>
      LOCALES.flatMap((locale) => listed(meaning, locale)).map(
        (word) => [wordKey(word) || word, meaning] as const,
      ),
    ),
  );
  return {
    read: (cell: string) => meanings.get(wordKey(cell) || cell),
    write: (meaning: Meaning, locale: Locale) =>
      listed(meaning, locale)[0] ?? meaning,
  };
}

export const yesOrNo = vocabulary({
  yes: { en: 'Yes, Y, True, X, 1', pl: 'Tak, T, Prawda' },
  no: { en: 'No, N, False, 0', pl: 'Nie, Fałsz' },
});

export const statusWords = vocabulary<AppointmentStatus>({
  pending: {
    en: 'Pending, Requested, Unconfirmed',
    pl: 'Oczekuje, Oczekująca, Niepotwierdzona, Do potwierdzenia',
  },
  confirmed: {
    en: 'Confirmed, New, Booked, Accepted, Scheduled, Arrived, Started',
    pl: 'Potwierdzona, Potwierdzony, Potwierdzone, Potwierdzono, Nowa, Umówiona, Zarezerwowana',
  },
  completed: {
    en: 'Completed, Complete, Done, Finished',
    pl: 'Zakończona, Zakończone, Zakończono, Zrealizowana, Odbyta',
  },
  cancelled: {
    en: 'Cancelled, Canceled, Declined, Cancelled by client, Cancelled by salon',
    pl: 'Odwołana, Odwołane, Odwołano, Anulowana, Anulowane, Anulowany, Anulowano',
  },
  no_show: {
    en: 'No-show, Missed',
    pl: 'Nieobecność, Nieobecny, Nieobecna, Nie przyszedł',
  },
});

/** What people type where they have nothing to enter. */
export const isNothing = (cell: string) =>
  /^([-–—?]*|#?n\/?a|null|none|brak|b\/d)$/i.test(cell);

const WALK_IN = ['walkin', 'noname', 'bezimienia', 'zulicy', 'klientzulicy'];

export const isWalkIn = (name: string) =>
  !/\d/.test(name) && WALK_IN.includes(wordKey(name));
