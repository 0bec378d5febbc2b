import { eq } from 'drizzle-orm';
import type { Db } from '../../context';
import { importProgress } from '../../models';

const { salonId, done, total } = importProgress;

export async function getImportProgress(db: Db, ofSalon: string) {
  const [progress] = await db
    .select({ done, total })
    .from(importProgress)
    .where(eq(salonId, ofSalon));
  return progress ?? { done: 0, total: 0 };
}

export const recordProgress = (
  db: Db,
  progress: typeof importProgress.$inferInsert,
) =>
  db
    .insert(importProgress)
    .values(progress)
    .onConflictDoUpdate({ target: salonId, set: progress });

export const clearProgress = (db: Db, ofSalon: string) =>
  db.delete(importProgress).where(eq(salonId, ofSalon));
