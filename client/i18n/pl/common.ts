import type { common as english } from '../en/common';
import type { Polish } from '../translation';

export const common: Polish<typeof english> = {
  appName: 'Barbershop',
  actions: {
    back: 'Wstecz',
    call: 'Zadzwoń: {{name}}',
    change: 'Zmień',
    close: 'Zamknij',
    done: 'Gotowe',
    edit: 'Edytuj',
    more: 'Pokaż więcej',
    retry: 'Spróbuj ponownie',
    save: 'Zapisz',
    undo: 'Cofnij',
  },
  discard: {
    question: 'Odrzucić wpisane dane?',
    confirm: 'Odrzuć',
    keep: 'Edytuj dalej',
  },
  states: {
    loading: 'Wczytywanie',
    failed: 'Nie udało się',
    outdated:
      'Aplikacja mogła zostać zaktualizowana. Ponowna próba wczyta ją od nowa.',
  },
  offline: {
    title: 'Jesteś offline',
    updated: 'Ostatnia aktualizacja: {{when}}',
    notLoaded: 'Jeszcze nie wczytano',
    hint: 'Dane wczytają się same, gdy wróci połączenie.',
  },
  days: { yesterday: 'Wczoraj', today: 'Dziś', tomorrow: 'Jutro' },
  months: { previous: 'Poprzedni miesiąc', next: 'Następny miesiąc' },
  slots: {
    times: 'Wolne terminy',
    noneThatDay: 'Brak wolnych terminów tego dnia.',
    noneAtAll: 'Brak wolnych terminów w ciągu 60 dni.',
  },
  status: {
    pending: 'Oczekuje',
    confirmed: 'Potwierdzona',
    completed: 'Zakończona',
    cancelled: 'Odwołana',
    no_show: 'Nieobecność',
  },
  tabs: {
    calendar: 'Kalendarz',
    clients: 'Klienci',
    salon: 'Salon',
    settings: 'Ustawienia',
  },
  minutes: '{{count}} min',
  visits_one: '{{count}} wizyta',
  visits_few: '{{count}} wizyty',
  visits_many: '{{count}} wizyt',
  visits_other: '{{count}} wizyty',
  visitsLeft: 'Zostało {{left, number}} z {{total, number}}',
  step: 'Krok {{step, number}} z {{steps, number}}',
  saved: 'Zapisano',
  salons: { switch: 'Zmień salon', mine: 'Moje salony' },
  deletedClient: 'Usunięty klient',
  formerBarber: 'Były barber',
  payInSalon: 'Płatność w salonie',
};
