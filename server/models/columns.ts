import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  customType,
  index,
  integer,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d*)\+00$/;

/** `Date` is several times slower, so it is left for a database in another zone. */
function isoOf(text: string): string {
  const [, date, time, millis = ''] = IN_UTC.exec(text) ?? [];
  if (!date) return new Date(text).toISOString();
  return `${date}T${time}.${millis.slice(0, 3).padEnd(3, '0')}Z`;
}

/** Read and written as the API's ISO text, so that a row is already a record. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: isoOf,
});

/** The table's `raise_version` trigger raises it, whichever statement changes the record. */
export const recordVersion = () => integer().notNull().default(1);

/** The order of insertion, which timestamps cannot give when they tie. */
export const insertionOrder = () =>
  bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();

/** With `fastupdate`, every search would also read the rows added since the last vacuum. */
export const trigramIndex = (
  name: string,
  text: Partial<ExtraConfigColumn> | SQL,
) => index(name).using('gin', text).with({ fastupdate: false });

/** Lets an erasure find a person in free text without reading all of it. A migration defines the function. */
export const mentionsIndex = (name: string, column: string) =>
  trigramIndex(name, sql.raw(`plain_letters(${column}) gin_trgm_ops`)).where(
    sql.raw(`${column} is not null`),
  );
