import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { forAll } from '../test/wall-clock';
import { formatPrice, parsePrice, priceText } from './money';

it.each([
  ['90', 9000],
  ['90,5', 9050],
  [' 90.50 ', 9050],
  ['19.99', 1999],
  ['90,', 9000],
  ['90,-', 9000],
  [',50', 50],
  ['1 200', 120_000],
  ['1\u00a0200,00', 120_000],
  ['1.200,00', 120_000],
  ['1,200.00', 120_000],
  ['1’200.00', 120_000],
])('reads "%s" as %d grosze', (text, minor) => {
  expect(parsePrice(text, 'PLN')).toEqual({ minor });
});

it.each(['', ',', 'abc', '-5', '1e3', '9,9,9', '1,200,00', '1.2345', '50-60'])(
  'refuses "%s"',
  (text) => {
    expect(parsePrice(text, 'PLN')).toEqual({ problem: 'price_format' });
  },
);

it.each(['1,200', '1.200'])('does not guess at "%s"', (text) => {
  expect(parsePrice(text, 'PLN')).toEqual({ problem: 'price_ambiguous' });
});

it('reads back what it writes, in currencies with 0, 2 and 3 decimals', () => {
  const amount = fc.integer({ min: 1, max: 100_000_000 });
  forAll(
    fc.tuple(amount, fc.constantFrom('JPY', 'PLN', 'KWD')),
    ([minor, currency]) => {
      const text = priceText(minor, currency);
      expect(parsePrice(text, currency)).toEqual({ minor });
      expect(parsePrice(text.replace('.', ','), currency)).toEqual({ minor });
    },
  );
});

it("formats in the reader's language", () => {
  expect(formatPrice(9050, 'PLN', 'pl')).toBe('90,50\u00a0zł');
  expect(formatPrice(9050, 'GBP', 'en')).toBe('£90.50');
});

it.each(['5000', '5,000', '5.000', '5 000', '5000,00', '5,000.00'])(
  'reads "%s" as 5,000 forints',
  (text) => {
    expect(parsePrice(text, 'HUF')).toEqual({ minor: 5000 });
  },
);

it.each([0, 2])(
  'shows 5,000 HUF on a device that gives HUF %d digits',
  (digits) => {
    const { NumberFormat } = Intl;
    vi.spyOn(Intl, 'NumberFormat').mockImplementation(
      function (locale, options) {
        return new NumberFormat(locale, {
          minimumFractionDigits: digits,
          maximumFractionDigits: digits,
          ...options,
        });
      },
    );
    const { minor } = parsePrice('5000', 'HUF');
    expect([minor, formatPrice(minor, 'HUF', 'en')]).toEqual([
      5000,
      'HUF\u00a05,000',
    ]);
  },
);
