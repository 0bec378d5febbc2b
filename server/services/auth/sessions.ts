import { toIso, type Session } from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import { systemClock } from '../../adapters/clock';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import { sessions, users } from '../../models';
import { toUser, type UserRow } from '../../models/queries/users';
import { deviceTokenFor } from './known-device';

const ALGORITHM = 'HS256';

/** By the machine's time, not `context.clock`: tokens outlive the stand-in's jumps. */
export const SESSION_DAYS = 365;

export async function startSession(
  context: Context,
  user: UserRow,
): Promise<Session> {
  const { db, signingKey } = context;
  const session = found(
    await db
      .insert(sessions)
      .values({ userId: user.id, createdAt: toIso(systemClock.now()) })
      .returning({ id: sessions.id }),
  );
  const token = jwt.sign({}, signingKey, {
    algorithm: ALGORITHM,
    jwtid: session.id,
    expiresIn: `${SESSION_DAYS}d`,
  });
  return {
    token,
    deviceToken: deviceTokenFor(context, user),
    user: toUser(user),
  };
}

/** Undefined for a token that is malformed, forged or expired. */
export function sessionIdOf({ signingKey }: Context, token: string) {
  try {
    const claims = jwt.verify(token, signingKey, { algorithms: [ALGORITHM] });
    return typeof claims === 'string' ? undefined : claims.jti;
  } catch {
    return undefined;
  }
}

export async function signOut(db: Db, sessionId: string): Promise<void> {
  const [session] = await db
    .delete(sessions)
    .where(eq(sessions.id, sessionId))
    .returning({ userId: sessions.userId, pushToken: sessions.pushToken });
  if (!session?.pushToken) return;
  await db
    .update(users)
    .set({
      pushTokens: sql`array_remove(${users.pushTokens}, ${session.pushToken})`,
    })
    .where(eq(users.id, session.userId));
}

export async function endSessions(db: Db, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
