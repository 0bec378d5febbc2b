import type { en } from './en';

const plurals = new Intl.PluralRules('pl');

function visitsLeft(count: number) {
  const form = plurals.select(count);
  if (form === 'one') return `Została Ci ${count} wizyta.`;
  if (form === 'few') return `Zostały Ci ${count} wizyty.`;
  return `Zostało Ci ${count} wizyt.`;
}

// Names cannot be declined here, so every sentence leaves them in the nominative.
export const pl: typeof en = {
  titles: {
    booked: 'Wizyta umówiona',
    confirmed: 'Wizyta potwierdzona',
    moved: 'Nowy termin wizyty',
    cancelled: 'Wizyta odwołana',
    completed: 'Dziękujemy za wizytę',
    no_show: 'Nieobecność na wizycie',
    edited: 'Zmiana w wizycie',
    restored: 'Cofnięto ostatnią zmianę Twojej wizyty',
    visit_returned: 'Wizyta wróciła na Twój karnet',
    reminder: 'Przypomnienie o wizycie',
    membership_expiring: 'Twój karnet wkrótce wygasa',
    membership_exhausted: 'Twój karnet został wykorzystany',
    requested: 'Nowa prośba o wizytę',
    client_cancelled: 'Wizyta odwołana przez klienta',
  },
  forClient: ({ service, barber, salon, when }) =>
    `${service} (${barber}) w salonie ${salon}, ${when}.`,
  forStaff: ({ client, service, barber, when }) =>
    `${client}: ${service} (${barber}), ${when}.`,
  reason: (reason) => `Powód: ${reason}`,
  refunded: 'Karnet na tę wizytę został zwrócony.',
  expiring: (plan, salon, when) =>
    `Karnet „${plan}” w salonie ${salon} wygasa: ${when}.`,
  visitsLeft,
  exhausted: (plan, salon) =>
    `Wykorzystano ostatnią wizytę z karnetu „${plan}” w salonie ${salon}.`,
  mailFooter: 'Te wiadomości możesz wyłączyć w aplikacji, w Ustawieniach.',
};
