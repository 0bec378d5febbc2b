import type { salon as english } from '../en/salon';
import type { Polish } from '../translation';

export const salon: Polish<typeof english> = {
  about: 'O salonie',
  readOnly: 'Te ustawienia zmienia tylko właściciel.',
  pages: {
    Services: 'Usługi',
    Team: 'Zespół',
    Plans: 'Oferta karnetów',
    Payouts: 'Wypłaty',
  },
  pageHints: {
    Services: 'Czas trwania i ceny',
    Team: 'Barberzy i ich godziny pracy',
    Plans: 'Wizyty opłacane z góry',
  },
  invite: {
    title: 'Kod zaproszenia',
    hint: 'Klienci dołączają przez link, kod QR albo wpisując ten kod w aplikacji.',
    share: 'Udostępnij',
    copy: 'Kopiuj',
    copied: 'Skopiowano zaproszenie',
    message: '{{name}} zaprasza na wizytę. Dołącz tutaj: {{link}}',
  },
  closed: {
    title: 'Ten salon został zamknięty',
    detail:
      'Nie prowadzi już sprzedaży. Aktywne karnety można nadal wykorzystać.',
  },
  stranded: {
    title_one: '{{count}} wizyta wymaga zmiany terminu lub barbera',
    title_few: '{{count}} wizyty wymagają zmiany terminu lub barbera',
    title_many: '{{count}} wizyt wymaga zmiany terminu lub barbera',
    title_other: '{{count}} wizyty wymaga zmiany terminu lub barbera',
    detail: 'Nic nie zostało odwołane.',
    open: 'Przejrzyj w kalendarzu',
  },
  details: { title: 'Nazwa i miejsce', name: 'Nazwa salonu', city: 'Miasto' },
  zone: {
    label: 'Strefa czasowa',
    change: 'Zmień strefę czasową',
    now: 'Jest tam teraz {{time}}',
    search: 'Najbliższe duże miasto',
    searchHint: 'Po angielsku, np. Warsaw lub London',
    none: 'Nie ma strefy o takiej nazwie. Wpisz stolicę, po angielsku.',
  },
  rules: {
    title: 'Zasady rezerwacji',
    summary:
      '{{currency}} · odwołanie do {{cutoff, number}} godz. przed · przypomnienie {{reminder, number}} godz. przed',
    currency: 'Waluta',
    currencyHint:
      'Np. PLN, EUR lub GBP. Po sprzedaży pierwszego karnetu nie można jej zmienić.',
    country: 'Kraj',
    countryHint:
      'Np. PL, DE lub GB. Numery z tego kraju wpiszesz bez kierunkowego.',
    cutoff: 'Termin odwołania',
    cutoffHint: 'Klient, który odwoła później, traci wizytę z karnetu.',
    reminder: 'Przypomnienie',
    reminderHint: 'Klienci dostają je przed każdą potwierdzoną wizytą.',
    hoursBefore: 'godz. przed',
  },
  services: {
    add: 'Dodaj usługę',
    addFirst: 'Dodaj pierwszą',
    new: 'Nowa usługa',
    edit: 'Edytuj usługę',
    empty: 'Nie ma jeszcze usług',
    emptyHint: 'Każda wizyta dotyczy usługi, która ma czas trwania i cenę.',
    name: 'Nazwa usługi',
    example: 'Strzyżenie',
    duration: 'Czas trwania',
    durationHint: 'Od 15 do 240 minut, co 5',
    minutes: 'min',
    price: 'Cena',
    performers: 'Kto wykonuje',
    nobody: 'Nikt jej jeszcze nie wykonuje',
    active: 'Aktywna',
    activeHint:
      'Wyłączoną usługę umówią tylko posiadacze sprzedanych karnetów.',
    inactive: 'Wyłączona',
  },
  team: {
    add: 'Dodaj barbera',
    new: 'Nowy barber',
    alone:
      'Praca w pojedynkę nie wymaga dalszych ustawień. Gdy ktoś dołączy, dodaj go przyciskiem +.',
    name: 'Imię i nazwisko',
    email: 'E-mail (opcjonalnie)',
    emailHint: 'Wyślemy zaproszenie, które daje dostęp do własnego kalendarza.',
    emailLinked: 'Ten adres służy do logowania, więc nie można go zmienić.',
    invited: 'Wysłano zaproszenie na adres {{email}}',
    waiting: 'Zaproszono',
    owner: 'Właściciel',
    inactive: 'Bez dostępu',
    active: 'W zespole',
    activeHint:
      'Po wyłączeniu ta osoba traci dostęp i nie przyjmuje klientów. Jej wizyty zostają do przeniesienia.',
    frontDesk: 'Recepcja',
    frontDeskHint:
      'Obsługuje wszystkie kolumny i sprzedaje karnety w salonie. Bez ustawień i zwrotów.',
    hasColumn: 'Przyjmuje klientów',
    hasOwnColumn: 'Przyjmuję klientów',
    hasColumnHint: 'Po wyłączeniu: bez wizyt i bez kolumny.',
    noColumn: 'Nie przyjmuje klientów',
    hours: 'Godziny pracy',
    hoursHint: 'Wizyty można umawiać tylko w godzinach otwarcia salonu.',
    noHours: 'Brak godzin pracy',
    services_one: '{{count}} usługa',
    services_few: '{{count}} usługi',
    services_many: '{{count}} usług',
    services_other: '{{count}} usługi',
  },
  setup: {
    next: 'Dalej',
    create: 'Utwórz salon',
    skip: 'Na razie pomiń',
    later: 'Dodam usługi później',
    finish: 'Dodaj i otwórz kalendarz',
    titles: {
      details: 'Twój salon',
      hours: 'Godziny otwarcia',
      rules: 'Zasady rezerwacji',
      payouts: 'Podłącz wypłaty',
      service: 'Pierwsza usługa',
    },
    intros: {
      details:
        'Klienci znajdą Cię po nazwie i mieście. Wszystko możesz później zmienić.',
      hours: 'Kiedy przyjmujesz klientów? Przycisk + dzieli dzień na zmiany.',
      rules:
        'Te ustawienia pasują większości salonów, więc możesz od razu przejść dalej.',
      payouts:
        'Potrzebne tylko do sprzedaży karnetów kartą. Rezerwacje działają bez tego.',
      service: 'Jedna wystarczy, aby zacząć przyjmować rezerwacje.',
    },
  },
  noSalon: {
    title: 'Nie należysz do żadnego zespołu',
    message:
      'Twój dostęp do salonu wygasł. Właściciel może go przywrócić, a inny salon może zaprosić adres {{email}}.',
    check: 'Sprawdź ponownie',
  },
};
