import { eq, sql } from 'drizzle-orm';
import { salons } from '..';
import type { Db } from '../../context';
import { found } from '../../errors';
import { prepared } from './prepared';

const { id, timeZone, openingHours, revision, closedAt } = salons;

export const SALON_HOURS = { id, timeZone, openingHours, revision, closedAt };

const salonQuery = prepared((db) =>
  db
    .select(SALON_HOURS)
    .from(salons)
    .where(eq(id, sql.placeholder('salonId')))
    .prepare('salon_hours'),
);

export const readSalon = async (db: Db, salonId: string) =>
  found(await salonQuery(db).execute({ salonId }));

export const findSalon = async (db: Db, salonId: string) =>
  found(await db.select().from(salons).where(eq(id, salonId)));
