/** A record's fields are listed once, in its schema in `core`. Queries take them from there. */
import { getTableColumns, type Table } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import type { z } from 'zod';

/** The table's columns that `schema` names. */
export const columnsOf = <Of extends Table, Shape extends z.ZodRawShape>(
  table: Of,
  { shape }: z.ZodObject<Shape>,
) =>
  pick(
    getTableColumns(table),
    Object.keys(shape) as (keyof Shape & keyof Of['_']['columns'])[],
  );
