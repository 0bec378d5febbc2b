import type { en } from './en';

const plurals = new Intl.PluralRules('pl');

function visitsLeft(count: number) {
  const form = plurals.select(count);
  if (form === 'one') return `Została Ci ${count} wizyta.`;
  if (form === 'few') return `Zostały Ci ${count} wizyty.`;
  return `Zostało Ci ${count} wizyt.`;
}

/** Many names start with the word itself. */
const inSalon = (name: string) => `w salonie ${name.replace(/^salon\s+/i, '')}`;

// Names cannot be declined here, so every sentence leaves them in the nominative.
export const pl: typeof en = {
  titles: {
    booked: 'Wizyta umówiona',
    confirmed: 'Wizyta potwierdzona',
    moved: 'Nowy termin wizyty',
    cancelled: 'Wizyta odwołana',
    withdrawn: 'Potwierdzamy odwołanie wizyty',
    completed: 'Dziękujemy za wizytę',
    no_show: 'Nieobecność na wizycie',
    edited: 'Zmiana w wizycie',
    restored: 'Cofnięto ostatnią zmianę Twojej wizyty',
    visit_returned: 'Wizyta wróciła na Twój karnet',
    reminder: 'Przypomnienie o wizycie',
    membership_expiring: 'Twój karnet wkrótce wygasa',
    membership_exhausted: 'Twój karnet został wykorzystany',
    membership_refunded: 'Zwrot za Twój karnet',
    requested: 'Nowa prośba o wizytę',
    client_cancelled: 'Wizyta odwołana przez klienta',
  },
  withBarber: (services, barber) => `${services} (${barber})`,
  atSalon: (what, salon) => `${what} ${inSalon(salon)}`,
  deletedClient: 'Usunięty klient',
  reason: (reason) => `Powód: ${reason}`,
  visitRefunded: 'Karnet na tę wizytę został zwrócony.',
  salonClosed: 'Salon został zamknięty.',
  payInSalon: (amount) =>
    `Karnet nie obejmuje już tej wizyty: płacisz w salonie (${amount}).`,
  expiring: (plan, salon, when) =>
    `Karnet „${plan}” ${inSalon(salon)} wygasa: ${when}.`,
  visitsLeft,
  exhausted: (plan, salon) =>
    `Wykorzystano ostatnią wizytę z karnetu „${plan}” ${inSalon(salon)}.`,
  refunded: (plan, salon, amount) =>
    `Karnet „${plan}” ${inSalon(salon)} został zakończony. Kwota zwrotu: ${amount}.`,
  digest: (count) => `Zmiany w rezerwacjach (${count})`,
  phone: 'Telefon',
  openApp: 'Otwórz aplikację',
  getApp: 'Umawiaj i sprawdzaj wizyty w aplikacji',
  stopInApp: 'Te wiadomości możesz wyłączyć w aplikacji, w Ustawieniach.',
  stopByLink: 'Aby zrezygnować z tych wiadomości',
  stopByAsking: 'Aby zrezygnować z tych wiadomości, powiadom salon.',
};
