import { deburr } from 'es-toolkit/string';

/** Text without case, accents or doubled spaces, for searching and sorting. */
export const foldForSearch = (text: string) =>
  deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[‐-―]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
