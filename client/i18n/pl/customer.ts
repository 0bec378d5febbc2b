import type { customer as english } from '../en/customer';
import type { Polish } from '../translation';

export const customer: Polish<typeof english> = {
  tabs: { home: 'Start', appointments: 'Wizyty' },
  find: {
    title: 'Znajdź salon',
    intro: 'Dołącz do salonu, aby umawiać wizyty i kupować karnety.',
    code: 'Albo wpisz kod zaproszenia',
    codeHint: '6 liter i cyfr, które podał Ci salon.',
    join: 'Dołącz',
    joinNamed: 'Dołącz: {{name}}',
    open: 'Otwórz',
    openNamed: 'Otwórz: {{name}}',
    search: 'Szukaj po nazwie lub mieście',
    shares:
      'Salon, do którego dołączysz, zobaczy Twoje imię i nazwisko, e-mail oraz telefon.',
    noMatch: 'Nie znaleziono salonu',
    noMatchHint: 'Sprawdź pisownię albo poproś salon o kod zaproszenia.',
  },
  home: {
    joinAnother: 'Dołącz do innego salonu',
    next: 'Najbliższa wizyta',
    nothingBooked: 'Brak rezerwacji',
    nothingBookedHint: 'Wybierz usługę, barbera i termin.',
    noMembership: 'Brak karnetów',
    noMembershipHint: 'Karnet to kilka wizyt opłaconych z góry.',
    closed: 'Ten salon jest zamknięty',
    closedHint: 'Przyjmuje rezerwacje tylko ze sprzedanych już karnetów.',
  },
  book: {
    title: 'Umów wizytę',
    steps: {
      service: 'Wybierz usługę',
      barber: 'Wybierz barbera',
      time: 'Wybierz dzień i godzinę',
      review: 'Sprawdź rezerwację',
    },
    continue: 'Dalej',
    continueAt: 'Dalej · {{when}}',
    noServices: 'Nie ma jeszcze czego rezerwować',
    noServicesHint: 'Ten salon nie oferuje teraz żadnych usług.',
    covered: 'W Twoim karnecie',
    membershipOnly: 'Tylko z Twoim karnetem',
    anyBarber: 'Dowolny barber',
    anyBarberHint: 'Najwięcej wolnych terminów',
    payment: 'Płatność',
    usesVisit: '{{left}} · ważny do {{date}}',
    endsBefore: 'Karnet „{{plan}}” wygasa {{date}}, przed tą wizytą.',
    lostCover:
      'Twój karnet nie obejmuje już tej wizyty. Wybierz sposób płatności.',
    needsMembership:
      'Tę usługę zarezerwujesz tylko z karnetem, który obejmuje wizytę.',
    confirmation: 'Salon potwierdzi Twoją rezerwację.',
    freeUntil: 'Termin odwołania bez utraty wizyty: {{when}}.',
    alreadyLate: 'Jeśli odwołasz tę rezerwację, wizyta z karnetu przepadnie.',
    submit: 'Wyślij rezerwację',
    done: 'Rezerwacja wysłana',
  },
  buy: {
    title: 'Kup karnet',
    unavailable: {
      off: 'Płatności kartą nie są skonfigurowane. Karnet kupisz w salonie.',
      payouts:
        'Ten salon nie przyjmuje jeszcze płatności kartą. Karnet kupisz na miejscu.',
      closed: 'Ten salon nie sprzedaje już karnetów.',
    },
    noPlans: 'Brak karnetów w sprzedaży',
    noPlansHint: 'Możesz umówić wizytę i zapłacić w salonie.',
    choose: 'Kup',
    chooseNamed: 'Kup: {{name}}',
    payment: 'Płatność kartą',
    cardNumber: 'Numer karty',
    cardHint: 'Karta {{succeeds}} działa, a {{declined}} jest odrzucana.',
    pay: 'Zapłać {{price}}',
    declined: 'Karta została odrzucona. Nic nie pobraliśmy: użyj innej karty.',
    paid: 'Opłacono: {{name}}',
    unconfirmed:
      'Płatność nie została potwierdzona. Jeśli dotrze, karnet pojawi się w Moich karnetach.',
    processing: 'Przetwarzanie',
    processingHint:
      'Potwierdzamy płatność. Możesz zamknąć aplikację: karnet będzie tu czekał.',
    active: 'Twój karnet jest aktywny',
    returned: 'Salon nie mógł przyjąć tego zakupu, więc zwracamy pieniądze.',
  },
  appointments: {
    title: 'Moje wizyty',
    when: 'Które wizyty',
    upcoming: 'Nadchodzące',
    past: 'Minione',
    empty: {
      upcoming: 'Brak nadchodzących wizyt',
      past: 'Brak minionych wizyt',
    },
    emptyHint: {
      upcoming: 'Tu pojawią się Twoje rezerwacje.',
      past: 'Tu pojawią się zakończone i odwołane wizyty.',
    },
    one: 'Wizyta',
    with: 'Barber: {{name}}',
    waiting: 'Czeka na potwierdzenie salonu.',
    visit: {
      reserved: 'Wizyta z karnetu jest zarezerwowana',
      used: 'Wizyta z karnetu została wykorzystana',
      released: 'Wizyta wróciła na Twój karnet',
      returned: 'Salon zwrócił wizytę na karnet',
    },
    cancelledBy: {
      client: 'Odwołana przez Ciebie',
      salon: 'Odwołana przez salon',
    },
    reason: 'Powód: {{reason}}',
  },
  cancel: {
    action: 'Odwołaj wizytę',
    question: 'Odwołać tę wizytę?',
    keepsVisit: 'Wizyta wróci na Twój karnet.',
    late: 'Ta wizyta z karnetu przepadnie',
    lateHint: 'Termin bezpłatnego odwołania minął: {{when}}.',
    keep: 'Zostaw',
    confirm: 'Tak, odwołaj',
    done: 'Wizyta odwołana',
    doneLate: 'Odwołano. Wizyta z karnetu przepadła',
  },
  memberships: {
    title: 'Moje karnety',
    one: 'Karnet',
    empty: 'Nie masz jeszcze karnetów',
    counts:
      'Wykorzystane: {{used, number}} · zarezerwowane: {{reserved, number}}',
    valid: 'Ważny od {{from}} do {{to}}',
    paid: { card: '{{amount}} kartą', desk: '{{amount}} w salonie' },
    refunded: 'Zwrócono {{amount}}',
    unpaid: {
      requires_payment:
        'Nie potwierdzono płatności. Nieopłacone zamówienie zniknie po 24 godzinach.',
      failed:
        'Płatność się nie udała. Nieopłacone zamówienie zniknie po 24 godzinach.',
    },
  },
};
