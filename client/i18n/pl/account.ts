import type { account as english } from '../en/account';
import type { Polish } from '../translation';

export const account: Polish<typeof english> = {
  language: 'Język',
  notifications: 'Powiadomienia',
  inbox: 'Ostatnie powiadomienia',
  account: 'Twoje konto',
  export: 'Pobierz moje dane',
  signOut: 'Wyloguj się',
  profile: {
    title: 'Twój profil',
    name: 'Imię i nazwisko',
    staffNameHint:
      'Nazwę w kalendarzu ustawia się w zakładce Salon, w sekcji Zespół.',
    phone: 'Telefon (opcjonalnie)',
    phoneHint: 'Aby salon mógł zadzwonić w sprawie wizyty.',
  },
  toggles: {
    bookingUpdates: 'Zmiany w wizytach',
    reminders: 'Przypomnienia',
    memberships: 'Karnety',
    email: 'Także e-mailem',
  },
  toggleHints: {
    bookingUpdates: 'Potwierdzenie, przeniesienie lub odwołanie wizyty',
    requests: 'Gdy klient umawia lub odwołuje wizytę',
    reminders: 'Przed każdą potwierdzoną wizytą',
    memberships: 'Gdy karnet wygasa lub się wyczerpie',
    email: 'Wszystko, co włączono powyżej',
  },
  trial: {
    title: 'Tryb próbny',
    warning: 'Nie prowadź tu prawdziwego salonu',
    meaning:
      'E-maile są tylko wypisywane na serwerze i do nikogo nie trafiają, działają wyłącznie karty testowe, a przykładowy salon może otworzyć każdy.',
  },
  close: {
    title: 'Najpierw zamknij „{{name}}”',
    noSales:
      'Salon przestanie sprzedawać karnety i przyjmować nowych klientów. Umówisz już tylko wizyty z karnetów.',
    memberships:
      'Potem zwrócisz pieniądze za aktywne karnety albo poczekasz na ich koniec, honorując wizyty.',
    final: 'Zamkniętego salonu nie można otworzyć ponownie.',
    submit: 'Zamknij salon',
    settle: '„{{name}}” już nie działa, ale ma aktywne karnety',
    settleHint:
      'Zwróć za nie pieniądze albo wróć tutaj, gdy się skończą. Konto usuniesz, gdy nie zostanie żaden.',
  },
  delete: {
    title: 'Usuń konto',
    final: 'Tego nie można cofnąć',
    accountOnly: 'Usuniemy Twoje imię, nazwisko i dane kontaktowe.',
    unusedVisits:
      'Niewykorzystane wizyty z karnetów przepadną. Jeśli chcesz zwrotu, najpierw poproś o niego salon.',
    understood: 'Rozumiem, że dane klientów mojego salonu też zostaną usunięte',
    submit: 'Usuń moje konto',
    notNow: 'Nie teraz',
    done: 'Twoje konto zostało usunięte',
    client: {
      removed:
        'Usuniemy Twoje imię, nazwisko, dane kontaktowe i notatki o Tobie. W salonach zostanie wpis „Usunięty klient”.',
      bookings: 'Twoje przyszłe wizyty zostaną odwołane.',
      kept: 'Płatności i minione wizyty zostają do celów księgowych, bez Twojego nazwiska.',
    },
    staff: {
      removed:
        'Usuniemy Twoje imię, nazwisko i dane kontaktowe. Opuścisz też zespół.',
      bookings:
        'Twoje przyszłe wizyty zostaną w kalendarzu, aby właściciel mógł je przenieść.',
      kept: 'Minione wizyty zostają, z podpisem „Były barber”.',
    },
    owner: {
      removed:
        'Usuniemy z salonu nazwiska i dane kontaktowe: Twoje, zespołu i wszystkich klientów.',
      bookings:
        'Przyszłe wizyty zostaną odwołane, a klienci z kontem dostaną powiadomienie.',
      kept: 'Płatności i minione wizyty zostają do celów księgowych, bez nazwisk.',
    },
  },
};
