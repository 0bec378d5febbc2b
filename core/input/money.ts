import type { Locale } from '../messages';
import { minorDigits } from './currencies';

export * from './currencies';

const NUMBER_LOCALES = { en: 'en-GB', pl: 'pl-PL' };

export function formatPrice(minor: number, currency: string, locale: Locale) {
  const digits = minorDigits(currency);
  return new Intl.NumberFormat(NUMBER_LOCALES[locale], {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(minor / 10 ** digits);
}

/** The text that a price field starts with. `parsePrice` reads it back. */
export function priceText(minor: number, currency: string): string {
  const digits = minorDigits(currency);
  return (minor / 10 ** digits).toFixed(digits);
}

const UNGROUPED = /^(?=[.,]?\d)(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^(\d{1,3}([.,])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d+)$/;
const GROUPED_WHOLE = /^\d{1,3}([.,])\d{3}(\1\d{3})*$/;

/** Reads "90", "90,5", "90,-", "1 200.00" or "1.200,00" as minor units. */
export function parsePrice(
  text: string,
  currency: string,
): { minor: number } | { problem: 'price_format' | 'price_ambiguous' } {
  const digits = minorDigits(currency);
  const compact = text.replace(/[\s'’]|[.,]-\s*$/g, '');
  if (digits === 0 && GROUPED_WHOLE.test(compact))
    return { minor: Number(compact.replace(/\D/g, '')) };
  const [, whole, , typedFraction = ''] =
    UNGROUPED.exec(compact) ?? GROUPED.exec(compact) ?? [];
  if (whole === undefined) return { problem: 'price_format' };
  const fraction = typedFraction.replace(/^00?$/, '');
  if (fraction.length > digits) {
    // "1,200" is twelve hundred to some people and just over one to others.
    return {
      problem: fraction.length === 3 ? 'price_ambiguous' : 'price_format',
    };
  }
  return {
    minor: Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0')),
  };
}
