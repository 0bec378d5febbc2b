import { foldForSearch } from './search';

/** The same for two spellings of a name that differ in case, accents, punctuation or word order. */
export const nameKey = (name: string) =>
  foldForSearch(name)
    .split(/[ .-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
