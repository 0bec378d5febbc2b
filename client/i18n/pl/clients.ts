import type { clients as english } from '../en/clients';
import type { Polish } from '../translation';

export const clients: Polish<typeof english> = {
  list: {
    search: 'Szukaj klientów',
    searchHint: 'Nazwisko, telefon lub e-mail',
    clear: 'Wyczyść wyszukiwanie',
    add: 'Dodaj klienta',
    addFirst: 'Dodaj pierwszego',
    addTyped: 'Dodaj jako nowego klienta',
    empty: 'Nie ma jeszcze klientów',
    emptyHint:
      'Pojawią się tutaj, gdy dołączą z kodem zaproszenia albo gdy ich dodasz.',
    noMatch: 'Nie znaleziono klienta',
    noMatchHint: 'Wpisz część nazwiska lub kilka cyfr numeru.',
  },
  form: {
    new: 'Nowy klient',
    edit: 'Edytuj klienta',
    name: 'Imię i nazwisko',
    phone: 'Telefon (opcjonalnie)',
    email: 'E-mail (opcjonalnie)',
    notes: 'Notatki',
    notesHint:
      'Widzi je tylko zespół, ale trafiają do eksportu danych klienta.',
  },
  duplicate: {
    title: 'Ten klient może już istnieć',
    detail:
      'Ktoś ma ten sam telefon lub e-mail. Mimo to możesz zapisać osobną kartę.',
    open: 'Otwórz: {{name}}',
    saved: 'Zapisano. Ten klient może już istnieć jako {{name}}',
    show: 'Pokaż',
  },
  card: {
    title: 'Klient',
    book: 'Umów wizytę',
    noVisits: 'Jeszcze bez wizyt',
    hasApp: 'Korzysta z aplikacji',
    byMail: 'Bez konta; dostaje wiadomości e-mailem',
    noApp: 'Bez konta, więc bez przypomnień',
    noNotes: 'Zapisz, jakie cięcie lubi.',
    history: 'Wizyty',
    ownHistory: 'Wizyty u Ciebie',
    noHistory: 'Jeszcze żadnych.',
    erased: 'Dane osobowe usunięto {{date}}',
  },
  data: {
    title: 'Dane osobowe',
    intro:
      'Klient może poprosić o kopię danych, które salon o nim przechowuje, albo o ich usunięcie.',
    export: 'Eksportuj dane',
    erase: 'Usuń dane',
    confirm: 'Usunąć dane: {{name}}?',
    removed:
      'Imię, nazwisko, dane kontaktowe i notatki zostaną trwale usunięte.',
    cancelled: 'Przyszłe wizyty zostaną odwołane.',
    kept: 'Płatności i minione wizyty zostają do celów księgowych, z podpisem „Usunięty klient”.',
    unused_one:
      'Przepadnie {{count}} niewykorzystana wizyta z karnetu. Jeśli należy się zwrot, zrób go najpierw.',
    unused_few:
      'Przepadną {{count}} niewykorzystane wizyty z karnetu. Jeśli należy się zwrot, zrób go najpierw.',
    unused_many:
      'Przepadnie {{count}} niewykorzystanych wizyt z karnetu. Jeśli należy się zwrot, zrób go najpierw.',
    unused_other:
      'Przepadnie {{count}} niewykorzystanej wizyty z karnetu. Jeśli należy się zwrot, zrób go najpierw.',
    eraseNow: 'Usuń trwale',
    keep: 'Zachowaj dane',
    erased: 'Dane zostały usunięte',
  },
};
