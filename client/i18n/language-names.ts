import type { Locale } from '@barbershop/core';

/** Each in its own language, for someone who cannot read the current one. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  pl: 'Polski',
};
