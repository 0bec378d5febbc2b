import './plural-rules';
import { LOCALES, type Locale } from '@barbershop/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as en from './en';
import type * as customer from './en/customer';
import type * as office from './en/office';
import * as pl from './pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & typeof customer & typeof office;
  }
}

const asLocale = (language: string | null | undefined): Locale =>
  LOCALES.find((locale) => locale === language) ?? 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, pl: { ...pl } },
  lng: asLocale(getLocales()[0].languageCode),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React escapes text, and a name must never be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For the wording that is downloaded with its screens. */
export function addWording(byLocale: Record<Locale, object>) {
  for (const locale of LOCALES)
    for (const [namespace, texts] of Object.entries(byLocale[locale]))
      i18n.addResourceBundle(locale, namespace, texts);
}

export const currentLocale = () => asLocale(i18n.language);

export const useLocale = () => asLocale(useTranslation().i18n.language);
