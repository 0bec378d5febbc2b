import { eq, sql } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { Refusal } from '../../errors';
import { sessions, users } from '../../models';
import { prepared } from '../../models/queries/prepared';
import type { Caller, Actor } from '../access';
import { sessionIdOf } from './sessions';

const actors = sql<Actor[]>`to_json(case when ${users.role} = 'client'
  then array(
    select json_build_object('salonId', salon_id, 'role', 'client', 'clientProfileId', id)
    from client_profiles where user_id = ${users.id})
  else array(
    select json_build_object('salonId', salon_id, 'staffId', id,
      'role', case when front_desk and role = 'barber' then 'front_desk' else role end)
    from staff_members where user_id = ${users.id} and active)
  end)`;

const callerQuery = prepared((db) =>
  db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      locale: users.locale,
      sessionId: sessions.id,
      actors,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('authenticate'),
);

/** Nothing is cached, so a revoked token or a deactivation counts at once. */
export async function authenticate(
  context: Context,
  token: string,
): Promise<Caller> {
  const sessionId = sessionIdOf(context, token);
  if (!sessionId) throw new Refusal('unauthenticated');
  return callerOf(context.db, sessionId);
}

export async function callerOf(db: Db, sessionId: string): Promise<Caller> {
  const [caller] = await callerQuery(db).execute({ sessionId });
  if (!caller) throw new Refusal('unauthenticated');
  return caller;
}
