import { field } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import { like, sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor } from './paging';

/** Each further word costs a condition, and no name needs more. */
const MOST_WORDS = 8;

export const wordsOf = (query: string) =>
  foldForSearch(query).split(' ').filter(Boolean).slice(0, MOST_WORDS);

/** A trigram index is of no use for less, yet a kept plan would read all of it. */
export const isIndexed = (text: string) => text.length >= 3;

/** A `like` pattern, in which `%` and `_` of the text are plain characters. */
export const holding = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export function containsText(column: Column, text: string) {
  if (!isIndexed(text)) return sql`strpos(${column}, ${text}) > 0`;
  return like(column, holding(text));
}

export const sortKey = z.tuple([z.string().regex(/^[^\0]*$/), field.id]);

/** The rows past a cursor, in a list that is sorted by a folded text and the id. */
export function pastCursor(text: Column, id: Column, cursor?: string) {
  const key = decodeCursor(cursor, sortKey);
  return key && sql`(${text}, ${id}) > (${key[0]}, ${key[1]})`;
}
