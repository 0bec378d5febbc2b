import { deburr } from 'es-toolkit/string';
import { withoutInvisible } from './invisible';

/** What PostgreSQL's `unaccent` folds and `deburr` does not. */
const ALSO_FOLDED = {
  a: 'ẚⱥ',
  b: 'ƀɓƃ',
  c: 'ƈȼɕ',
  d: 'ɖɗƌȡ',
  e: 'ɛɇ',
  f: 'ƒ',
  g: 'ɠǥ',
  h: 'ɦ',
  i: 'ɩɨ',
  j: 'ȷɉ',
  k: 'ƙ',
  l: 'ŀƚȴɫ',
  n: 'ɲƞȵ',
  p: 'ƥ',
  q: 'ĸ',
  r: 'ɍɽ',
  s: 'ȿẜẝʂ',
  t: 'ƫƭʈȶⱦ',
  u: 'ʉ',
  v: 'ʋỽ',
  y: 'ƴɏỿ',
  z: 'ƶȥɀ',
  db: 'ȸ',
  hv: 'ƕ',
  ll: 'ỻ',
  oi: 'ƣ',
  qp: 'ȹ',
  "'": '‘’ʼʻ',
  '"': '“”„',
  '-': '‐‑‒–—―',
};

const PLAIN_FORMS = new Map(
  Object.entries(ALSO_FOLDED).flatMap(([plain, characters]) =>
    [...characters].map((character) => [character, plain] as const),
  ),
);

/** Text without case, accents, apostrophes, commas or doubled spaces, for searching and sorting. */
export function foldForSearch(text: string): string {
  const plain = withoutInvisible(text)
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => PLAIN_FORMS.get(character) ?? character);
  return deburr(deburr(plain).normalize('NFKD'))
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/['`]/g, '')
    .replace(/[\s,]+/g, ' ')
    .trim();
}
