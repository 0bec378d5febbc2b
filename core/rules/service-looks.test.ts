import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHORT_LABEL_LENGTH, withLooks } from './service-looks';

const named = (name) => ({ name, color: null, shortLabel: null });
const looksOf = (names) => withLooks(names.map(named)).map(({ look }) => look);

test.each([
  {
    Haircut: 'Cut',
    'Skin fade': 'Fade',
    'Cut and beard': 'Cut+B',
    'Beard trim': 'Beard',
    'Buzz cut': 'Buzz',
    'Hot towel shave': 'Shave',
    'Line-up': 'Line',
    "Kids' cut": 'Kids',
    'Scissor cut': 'Scissor',
  },
  {
    'Strzyżenie męskie': 'Włosy',
    'Strzyżenie brody': 'Broda',
    'Strzyżenie + broda': 'Włosy+B',
    'Strzyżenie dziecięce': 'Dzieci',
    'Strzyżenie maszynką': 'Masz.',
    'Golenie brzytwą': 'Golenie',
    odsiwianie: 'Odsiw.',
  },
])('a price list gets labels that a barber would write: %#', (menu) => {
  expect(looksOf(Object.keys(menu)).map(({ label }) => label)).toEqual(
    Object.values(menu),
  );
});

test("the owner's choices are kept, and no default repeats their label", () => {
  const [cut, own] = withLooks([
    named('Classic cut'),
    { name: 'Restyle', color: 'pink', shortLabel: 'Cut' },
  ]);
  expect(own.look).toEqual({ color: 'pink', label: 'Cut' });
  expect(cut.look).toEqual({ color: 'green', label: 'Classic' });
});

test('any names get short labels, which a later service leaves alone', () => {
  const name = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 30 })
    .filter((text) => text.trim() === text);
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), (names) => {
      const looks = looksOf([...names, ...names]);
      expect(looks.slice(0, names.length)).toEqual(looksOf(names));
      for (const { label } of looks) {
        expect(label).not.toBe('');
        expect([...label].length).toBeLessThanOrEqual(SHORT_LABEL_LENGTH);
      }
    }),
    { seed: 12 },
  );
});
