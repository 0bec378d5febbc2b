import { LIMITS, type Mention } from '@barbershop/core';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import {
  appointments,
  blocks,
  clientProfiles,
  membershipCorrections,
} from '../../models';

interface FreeText {
  table: PgTable & { id: PgColumn };
  text: PgColumn;
  maxLength: number;
  /** The columns to set for a new text. */
  reworded: (text: string) => Record<string, unknown>;
  /** The salon, the person and the time that the record belongs to. */
  salonId: SQL | PgColumn;
  name: SQL | PgColumn;
  at?: PgColumn;
}

const bookingText = (key: 'note' | 'cancelReason'): FreeText => ({
  table: appointments,
  text: appointments[key],
  maxLength: key === 'note' ? LIMITS.shortNoteLength : LIMITS.reasonLength,
  reworded: (text) => ({ [key]: text || null, version: sql`version + 1` }),
  salonId: appointments.salonId,
  name: sql`(select name from client_profiles where id = client_profile_id)`,
  at: appointments.startAt,
});

/** Wherever people write freely about one person, and so may name another. */
export const FREE_TEXTS: Record<Mention['kind'], FreeText> = {
  client_notes: {
    table: clientProfiles,
    text: clientProfiles.notes,
    maxLength: LIMITS.notesLength,
    reworded: (notes) => ({ notes }),
    salonId: clientProfiles.salonId,
    name: clientProfiles.name,
  },
  booking_note: bookingText('note'),
  cancel_reason: bookingText('cancelReason'),
  block_note: {
    table: blocks,
    text: blocks.note,
    maxLength: LIMITS.shortNoteLength,
    reworded: (note) => ({ note: note || null }),
    salonId: blocks.salonId,
    name: sql`(select name from staff_members where id = staff_id)`,
    at: blocks.startAt,
  },
  correction_reason: {
    table: membershipCorrections,
    text: membershipCorrections.reason,
    maxLength: LIMITS.reasonLength,
    reworded: (reason) => ({ reason: reason || null }),
    salonId: sql`(select salon_id from memberships where id = membership_id)`,
    name: sql`(select name from client_profiles where id =
      (select client_profile_id from memberships where id = membership_id))`,
    at: membershipCorrections.at,
  },
};
