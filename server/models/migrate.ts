import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Db } from '../context';
import { SetupError } from '../setup-error';
import { attachChangeTriggers } from './change-triggers';

const MIGRATION_LOCK = 7_260_001;

const readMigrations = () =>
  readMigrationFiles({
    migrationsFolder: fileURLToPath(new URL('./migrations', import.meta.url)),
  });

/** The stamp of the last migration that a database has had; 0 for none. */
export async function schemaVersionOf(db: Db): Promise<number> {
  const { rows } = await db.execute<{ version: string }>(
    sql`select coalesce(max(version), 0)::text as version from meta.migrations`,
  );
  return Number(rows[0]?.version);
}

/**
 * Drizzle's own migrator takes no lock and cannot stop part of the way, which
 * restoring an older backup needs.
 */
export async function migrate(db: Db, upTo?: number): Promise<void> {
  const migrations = readMigrations();
  const known = [0, ...migrations.map(({ folderMillis }) => folderMillis)];
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`create schema if not exists meta`);
    await tx.execute(
      sql`create table if not exists meta.migrations (version bigint primary key)`,
    );
    const current = await schemaVersionOf(tx);
    if (!known.includes(current) || !known.includes(upTo ?? 0))
      throw new SetupError(
        'This data was written by a version of barbershop that this one does not know. Install the newest version.',
      );
    for (const { folderMillis: version, sql: statements } of migrations) {
      if (version <= current || version > (upTo ?? Infinity)) continue;
      for (const statement of statements) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into meta.migrations values (${version})`);
    }
    if (upTo === undefined) await attachChangeTriggers(tx);
  });
}
