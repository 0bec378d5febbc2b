import type { SQL } from 'drizzle-orm';
import { PgDatabase, PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import type { Db } from '../../context';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * Builds a query once, since Drizzle's builder costs as much as running a short
 * one. Drizzle ties a prepared query to one session, and every transaction has
 * its own, so the query is built on a recorder and handed to each of them.
 */
export function prepared<Query extends object>(
  build: (db: Db) => Query,
): (db: Db) => Query {
  let recipe: Parameters<PgSession['prepareQuery']>;
  const notes = {};
  const recorder = {
    prepareQuery(...given: typeof recipe) {
      recipe = given;
      // Drizzle notes on the result which joins can be null.
      return Object.defineProperty(notes, 'setToken', { value: () => notes });
    },
  };
  const noted = build(new PgDatabase(dialect, recorder as never, undefined));
  return (db) => Object.assign(db._.session.prepareQuery(...recipe), noted);
}

/** The same for plain SQL that gives no rows. */
export function preparedSql(name: string, statement: SQL) {
  const query = dialect.sqlToQuery(statement);
  return async (db: Db, values: Record<string, unknown>): Promise<void> => {
    await db._.session
      .prepareQuery(query, undefined, name, false)
      .execute(values);
  };
}
