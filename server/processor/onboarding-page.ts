import { createHash } from 'node:crypto';
import type { Locale } from '@barbershop/core';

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

const STYLE = `
body { margin: 0; background: #fff; color: #1f2937; font: 1rem/1.5 system-ui, sans-serif; }
main { max-width: 28rem; margin: 0 auto; padding: 1.5rem 1rem; }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
.notice { padding: 0.75rem 1rem; border-radius: 0.75rem; background: #fef3c7; color: #92400e; }
button { width: 100%; min-height: 3.5rem; border: 0; border-radius: 0.75rem; background: #047857; color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
button:active { background: #065f46; }
button:focus-visible { outline: 2px solid #1f2937; outline-offset: 2px; }
`;

export const PAGE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** Holds no text from a request or a record, so nothing needs escaping. */
export function onboardingPage(
  status: 'pending' | 'active' | 'unknown',
  locale: Locale,
): string {
  const words = { en, pl }[locale];
  const { title, text } = words[status];
  const form = `<form method="post"><button>${words.finish}</button></form>`;
  return `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <h1>${title}</h1>
      <p class="notice">${words.notice}</p>
      <p>${text}</p>
      ${status === 'pending' ? form : ''}
    </main>
  </body>
</html>`;
}
