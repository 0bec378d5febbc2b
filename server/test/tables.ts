/** The whole database as plain rows, to search it, compare it or put it back. */
import { sql } from 'drizzle-orm';
import { insertRows, listTables } from '../backup/catalog';

export async function readTables(db) {
  const selects = (await listTables(db)).map(
    ({ name }) =>
      `(select coalesce(json_agg(t order by t::text), '[]') from "${name}" t) as "${name}"`,
  );
  const { rows } = await db.execute(sql.raw(`select ${selects.join(', ')}`));
  return rows[0];
}

/** Foreign keys are checked at a statement's end, so within one the order is free. */
const asOneStatement = (steps) =>
  sql`with ${sql.join(
    steps.map((step, index) => sql`${sql.raw(`step${index}`)} as (${step})`),
    sql`, `,
  )} select 1`;

export async function restoreTables(db, contents) {
  const tables = await listTables(db);
  const deletes = tables.map(
    ({ name }) => sql`delete from ${sql.identifier(name)}`,
  );
  const inserts = tables.map((table) =>
    insertRows(table, contents[table.name]),
  );
  await db.execute(asOneStatement(deletes));
  await db.execute(asOneStatement(inserts));
}

/** The `table.column` of every value that holds one of `texts`, in any case. */
export async function findEverywhere(db, texts) {
  const holds = (value) =>
    texts.some((text) =>
      JSON.stringify(value).toLowerCase().includes(text.toLowerCase()),
    );
  const places = Object.entries(await readTables(db)).flatMap(([table, rows]) =>
    rows.flatMap((row) =>
      Object.keys(row)
        .filter((column) => holds(row[column]))
        .map((column) => `${table}.${column}`),
    ),
  );
  return [...new Set(places)].sort();
}
