import type { Locale } from '@barbershop/core';
import type { PlainPage } from '../plain-page';

const en = {
  notice: 'This is a test. No real money moves, and no bank details are taken.',
  finish: 'Finish onboarding',
  pending: {
    title: 'Connect test payouts',
    text: 'Once you finish, clients can buy memberships with test cards.',
  },
  active: {
    title: 'Test payouts are connected',
    text: 'You can go back to the app.',
  },
  unknown: {
    title: 'This link is not valid',
    text: 'Go back to the app and connect payouts again.',
  },
};

const pl: typeof en = {
  notice:
    'To jest test. Nie przesyłamy prawdziwych pieniędzy i nie prosimy o dane bankowe.',
  finish: 'Zakończ konfigurację',
  pending: {
    title: 'Podłącz wypłaty testowe',
    text: 'Po zakończeniu klienci będą mogli kupować karnety kartami testowymi.',
  },
  active: {
    title: 'Wypłaty testowe są podłączone',
    text: 'Możesz wrócić do aplikacji.',
  },
  unknown: {
    title: 'Ten link jest nieprawidłowy',
    text: 'Wróć do aplikacji i podłącz wypłaty ponownie.',
  },
};

export function onboardingPage(
  status: 'pending' | 'active' | 'unknown',
  locale: Locale,
): PlainPage {
  const words = { en, pl }[locale];
  const button = status === 'pending' ? words.finish : undefined;
  return { ...words[status], locale, notice: words.notice, button };
}
