/** Chooses words for the room that there is, so that none has to be cut off. */
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from './plain-props';

const NARROW_LETTERS = new Set("fijlłrtI1 .,:'·");
const WIDE_LETTERS = new Set('mwMW%');

/** The width of a text in Inter, in font sizes. It errs on the wide side. */
export function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) {
    if (NARROW_LETTERS.has(letter)) width += 0.32;
    else if (WIDE_LETTERS.has(letter) || letter > '\u2e7f') width += 0.92;
    else width += letter >= 'A' && letter <= 'Z' ? 0.7 : 0.59;
  }
  return width;
}

export const SMALLEST_FONT = 9;

/** "Marek Wójcik", "Marek W." and "Marek". */
export function formsOfName(name: string): [string, string, string] {
  const [first = '', ...rest] = name.split(' ');
  const [initial] = rest.at(-1) ?? '';
  return [name, initial ? `${first} ${initial}.` : first, first];
}

/** How much larger than usual the grid's text is, by the phone's setting. */
export const useTextScale = () =>
  Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_TEXT_SCALE);

/** "Dentist, back at two" and "Dentist…". */
export const formsOfNote = (note: string) => [
  note.replace(/\s+/g, ' '),
  note.replace(/^(.{4,}?)[,.:;]?\s[^]*/, '$1…'),
];
