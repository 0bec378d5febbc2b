import { field } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import { sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor } from './paging';

/** Each further word costs a condition, and no name needs more. */
const MOST_WORDS = 8;

export const wordsOf = (query: string) =>
  foldForSearch(query).split(' ').filter(Boolean).slice(0, MOST_WORDS);

/** A `LIKE` pattern in which `%` and `_` of the text are plain characters. */
export const containing = (text: string) =>
  `%${text.replace(/[\\%_]/g, '\\$&')}%`;

const sortKey = z.tuple([z.string().regex(/^[^\0]*$/), field.id]);

/** The rows past a cursor, in a list that is sorted by a folded text and the id. */
export function pastCursor(text: Column, id: Column, cursor?: string) {
  const key = decodeCursor(cursor, sortKey);
  return key && sql`(${text}, ${id}) > (${key[0]}, ${key[1]})`;
}
