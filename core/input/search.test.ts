import fc from 'fast-check';
import { expect, it } from 'vitest';
import { forAll } from '../test/wall-clock';
import { foldForSearch } from './search';

it.each([
  ['Łukasz  ŻÓŁĆ ', 'lukasz zolc'],
  ['Łódź'.normalize('NFD'), 'lodz'],
  ['Straße GROẞ', 'strasse gross'],
  ['İbrahim Işık', 'ibrahim isik'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['O’Brien–Søren', 'obrien-soren'],
  ['Neill,Sean, jr', 'neill sean jr'],
  ['\u200eJan\u00a0Ko\u00adwal', 'jan kowal'],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['Семён', 'семен'],
  ['100%_', '100%_'],
])('folds "%s" to "%s"', (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
});

it('finds a name by its start, in either case', () => {
  const letter = fc.constantFrom(...'aZłŻóßæΣςσЁé');
  forAll(fc.tuple(fc.array(letter), fc.nat(10)), ([letters, typed]) => {
    const start = letters.slice(0, typed).join('').toUpperCase();
    expect(
      foldForSearch(letters.join('')).startsWith(foldForSearch(start)),
    ).toBe(true);
  });
});
