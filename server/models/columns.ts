import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Read and written as the API's ISO text, so that a row is already a record. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The order of insertion, which timestamps cannot give when they tie. */
export const insertionOrder = () =>
  bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();
