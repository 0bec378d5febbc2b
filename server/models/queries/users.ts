import type { User } from '@barbershop/core';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '..';
import type { Db } from '../../context';

export type UserRow = typeof users.$inferSelect;

export function toUser(row: UserRow): User {
  const { passwordHash, deletedAt, ...user } = row;
  return user;
}

export const hasEmail = (email: string) =>
  and(eq(users.email, email), isNull(users.deletedAt));

export async function findUser(db: Db, email: string) {
  const [user] = await db.select().from(users).where(hasEmail(email));
  return user;
}
