import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { inboxMarks, notifications } from '../../models';

/** Notifications past this position are unread. */
export async function readPosition(db: Db, userId: string) {
  const [mark] = await db
    .select()
    .from(inboxMarks)
    .where(eq(inboxMarks.userId, userId));
  return mark?.position ?? 0;
}

/** Only as far as the user saw, so that one which came meanwhile stays unread. */
export async function markRead(db: Db, userId: string, newestId: string) {
  const [seen] = await db
    .select({ position: notifications.position })
    .from(notifications)
    .where(
      and(eq(notifications.id, newestId), eq(notifications.userId, userId)),
    );
  if (!seen) return;
  await db
    .insert(inboxMarks)
    .values({ userId, ...seen })
    .onConflictDoUpdate({
      target: inboxMarks.userId,
      set: {
        position: sql`greatest(${inboxMarks.position}, excluded.position)`,
      },
    });
}
