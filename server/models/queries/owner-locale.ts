import type { Locale } from '@barbershop/core';
import { eq, sql, type Column } from 'drizzle-orm';

/** The language of a salon's mail to people who have no account. */
export const ownerLocale = (salonId: Column) =>
  sql<Locale>`coalesce((select account.locale from staff_members owner
    join users account on account.id = owner.user_id
    where ${eq(sql`owner.salon_id`, salonId)} and owner.role = 'owner'), 'en')`;
