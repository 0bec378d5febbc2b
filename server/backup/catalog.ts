/** Reads the schema from the database itself, so a backup needs no list of tables. */
import { sql } from 'drizzle-orm';
import type { Db } from '../context';

export interface Table {
  name: string;
  /** Quoted and joined, without those that the database computes. */
  columns: string;
  parents: string[];
}

/** Each table comes after those that it refers to. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table & Record<string, unknown>>(sql`
    select relname::text as name,
      (select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
        where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      array(select parent.relname::text from pg_constraint
        join pg_class parent on parent.oid = confrelid where conrelid = c.oid) as parents
    from pg_class c
    where relkind = 'r' and relnamespace = 'public'::regnamespace
    order by relname`);
  const seen = new Set<Table>();
  const withParents = (table: Table): Table[] => {
    if (seen.has(table)) return [];
    seen.add(table);
    const parents = rows.filter(({ name }) => table.parents.includes(name));
    return [...parents.flatMap(withParents), table];
  };
  return rows.flatMap(withParents);
}

/** The statement that puts back rows that were read as JSON. */
export const insertRows = ({ name, columns }: Table, rows: unknown[]) => sql`
  insert into ${sql.identifier(name)} (${sql.raw(columns)}) overriding system value
  select ${sql.raw(columns)}
  from json_populate_recordset(null::${sql.identifier(name)}, ${JSON.stringify(rows)}::text::json)`;
