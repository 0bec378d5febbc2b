/** Runs a flow on a phone and at a desk, in English and in Polish, and counts its taps. */
import { createRequire } from 'node:module';
import { formatPrice } from '@barbershop/core';
import { createInstance } from 'i18next';
import { succeeds } from '../../server/test/fixtures';
import { DESK, PHONE } from './browser';
import { test as base } from './test';

// The app's package is not an ES module.
const load = createRequire(import.meta.url);

const i18n = createInstance();
await i18n.init({
  resources: {},
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
for (const language of ['en', 'pl']) {
  for (const part of ['index', 'customer', 'office']) {
    const wording = load(`../../client/i18n/${language}/${part}`);
    for (const [namespace, texts] of Object.entries(wording))
      i18n.addResourceBundle(language, namespace, texts);
  }
}

export const test = base.extend({
  language: ['en', { option: true }],

  /** The app's own wording, in the test's language. */
  t: ({ language }, use) => use(i18n.getFixedT(language, 'booking')),
  price: ({ language }, use) =>
    use((whole) => formatPrice(whole * 100, 'PLN', language)),

  openAs: ({ openAs, language }, use) =>
    use(async (account, path) => {
      await succeeds(account.api.patch('/me', { locale: language }));
      await openAs(account, path);
    }),

  /** Gives the number of taps or clicks that reached the page during `steps`. */
  tapsIn: async ({ page }, use) => {
    await page.addInitScript(() => {
      window.taps = 0;
      addEventListener('pointerdown', () => window.taps++, true);
    });
    const count = () => page.evaluate(() => window.taps);
    await use(async (steps) => {
      const before = await count();
      await steps();
      return (await count()) - before;
    });
  },
});

export function everywhere(declareTests) {
  for (const [screen, device] of Object.entries({ phone: PHONE, desk: DESK })) {
    for (const language of ['en', 'pl']) {
      test.describe(`${screen}, ${language}`, () => {
        test.use({ ...device, language });
        declareTests();
      });
    }
  }
}
