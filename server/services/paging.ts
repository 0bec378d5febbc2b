/** Keyset paging: a cursor is the sort key of the last row that was sent. */
import { field, type Page } from '@barbershop/core';
import { sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import { invalidField } from '../errors';

type Key = readonly (string | number | boolean | null)[];

export const encodeCursor = (key: Key) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

/** A caller can forge a cursor, so `shape` must admit only what the query can take. */
export function decodeCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
): z.output<Shape> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'invalid');
  }
}

const timeKey = z.tuple([field.instant, field.id]);

/** The rows past a cursor, in a list that is sorted by an instant and the id. */
export function pastTime(
  [instant, id]: readonly [Column, Column],
  direction: '<' | '>',
  cursor: string | undefined,
) {
  const key = decodeCursor(cursor, timeKey);
  return (
    key && sql`(${instant}, ${id}) ${sql.raw(direction)} (${key[0]}, ${key[1]})`
  );
}

/** Query `size + 1` rows: the extra one tells that there is a next page. */
export function pageOf<Row>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => Key,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  if (rows.length <= size || last === undefined) return { items };
  return { items, next: encodeCursor(keyOf(last)) };
}
