import { and, eq, type Column, type Placeholder } from 'drizzle-orm';

/** Matches a record by its id, and never one of another salon. */
export const ofSalon = (
  table: { id: Column; salonId: Column },
  salonId: string | Placeholder,
  id: string | Placeholder,
) => and(eq(table.id, id), eq(table.salonId, salonId));
