/** The few pages that the server draws itself: no script, and at most one button. */
import { createHash } from 'node:crypto';
import type { Locale } from '@barbershop/core';
import type { Response } from 'express';

const STYLE = `
body { margin: 0; background: #fff; color: #1f2937; font: 1rem/1.5 system-ui, sans-serif; }
main { max-width: 28rem; margin: 0 auto; padding: 1.5rem 1rem; }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
.notice { padding: 0.75rem 1rem; border-radius: 0.75rem; background: #fef3c7; color: #92400e; }
button { width: 100%; min-height: 3.5rem; border: 0; border-radius: 0.75rem; background: #047857; color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
button:active { background: #065f46; }
button:focus-visible { outline: 2px solid #1f2937; outline-offset: 2px; }
`;

const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** Fixed wording only: nothing here is escaped. */
export interface PlainPage {
  locale: Locale;
  title: string;
  text: string;
  notice?: string;
  /** Posts to the page's own address. */
  button?: string;
}

export function sendPage(response: Response, page: PlainPage): void {
  const { locale, title, text, notice, button } = page;
  response.set({
    'content-security-policy': POLICY,
    'cache-control': 'no-store',
  });
  response.send(`<!doctype html>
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
      ${notice ? `<p class="notice">${notice}</p>` : ''}
      <p>${text}</p>
      ${button ? `<form method="post"><button>${button}</button></form>` : ''}
    </main>
  </body>
</html>`);
}
