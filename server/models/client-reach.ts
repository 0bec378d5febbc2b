/** Conditions on `client_profiles`. */
import { sql } from 'drizzle-orm';
import { users } from './accounts';
import { clientProfiles } from './salons';

const { userId, email, mail } = clientProfiles;

/** For a client with no account. */
export const TAKES_MAIL = sql`(${email} is not null and ${mail})`;

/** As far as the salon's own record tells. False with no client at all. */
export const GETS_MESSAGES = sql<boolean>`(${userId} is not null or ${TAKES_MAIL})`;

/** Whether a message about a booking would be sent to the client. */
export const CAN_BE_REACHED = sql<boolean>`(${GETS_MESSAGES} and not exists (
  select from ${users}
  where ${users.id} = ${userId} and ${users.notifications} ->> 'bookingUpdates' = 'false'))`;
