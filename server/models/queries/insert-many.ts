import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit/array';
import type { Db } from '../../context';

const ROWS_PER_STATEMENT = 5000;

/** Sends rows as JSON: many times faster than a parameter for each value. */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => key in (rows[0] ?? {}),
  );
  const names = columns.map(([key]) => toSnakeCase(key));
  const shape = columns.map(([key, type]) => `"${key}" ${type.getSQLType()}`);
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await db.execute(sql`
      insert into ${table} ("${sql.raw(names.join('", "'))}")
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json)
        as given (${sql.raw(shape.join(', '))})`);
  }
}
