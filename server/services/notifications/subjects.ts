/** A notification holds no client's id, so that it follows its booking or membership through a merge. */
import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import { clientProfiles, notifications } from '../../models';

/** Joins the client whom a notification is about. */
export const ITS_SUBJECT = eq(
  clientProfiles.id,
  sql`coalesce(
    (select about.client_profile_id from appointments about where about.id = ${notifications.refId}),
    (select about.client_profile_id from memberships about where about.id = ${notifications.refId}))`,
);

export const isAbout = (clientIds: SQLWrapper | string[]) =>
  sql`${notifications.refId} in (
    select id from appointments where client_profile_id in ${clientIds}
    union all select id from memberships where client_profile_id in ${clientIds})`;
