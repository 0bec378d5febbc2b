/** Every table with a `salon_id` gets a trigger that fills `salon_changes`, so that no service can forget. */
import { sql, type Column } from 'drizzle-orm';
import type { Db } from '../context';

/** No staff screen shows these. Any other table that is not known makes calendars load again. */
const UNSEEN = [
  'salon_changes',
  'notifications',
  'blocked_mailboxes',
  'request_keys',
  'flag_checks',
  'import_progress',
];

const SALON_SETTING = sql.raw(`'barbershop.salon'`);
const REVISION_SETTING = sql.raw(`'barbershop.revision'`);

/** Logs the rest of the transaction's writes under this revision. Without it, as in a restore, nothing is logged. */
export const startLogging = (salonId: Column, revision: Column) =>
  sql`set_config(${SALON_SETTING}, ${salonId}::text, true)
    || set_config(${REVISION_SETTING}, ${revision}::text, true)`;

/** `entries` selects a table's name, a record's id and its column. */
const log = (entries: string) =>
  sql`insert into salon_changes select current_setting(${SALON_SETTING})::uuid,
    current_setting(${REVISION_SETTING})::bigint, ${sql.raw(entries)};`;

const IN_A_COLUMN = log(`tg_table_name, coalesce(old.id, new.id),
  case tg_op when 'INSERT' then new.staff_id else old.staff_id end`);

const bookingsWhere = (condition: string) =>
  log(`'appointments', id, staff_id from appointments where ${condition}`);

const NOT_ON_A_BOOKING = sql.raw(`'{notes,phone,search_text,version}'::text[]`);

const ENTRIES = new Map([
  ['appointments', IN_A_COLUMN],
  ['blocks', IN_A_COLUMN],
  [
    'possible_duplicates',
    log(`'client_profiles', coalesce(old.joined_id, new.joined_id), null`),
  ],
  [
    'client_profiles',
    sql`${log('tg_table_name, coalesce(old.id, new.id), null')}
      if tg_op = 'UPDATE' and to_jsonb(old) - ${NOT_ON_A_BOOKING} <> to_jsonb(new) - ${NOT_ON_A_BOOKING} then
        ${bookingsWhere('client_profile_id = new.id')}
      end if;
      if old.erased_at is null and new.erased_at is not null then
        ${log(`'erasures', null, null`)}
      end if;`,
  ],
  [
    'memberships',
    sql`${log('tg_table_name, coalesce(new.client_profile_id, old.client_profile_id), null')}
      if old.expires_at <> new.expires_at then
        ${bookingsWhere('membership_id = new.id')}
      end if;`,
  ],
]);

const ONLY_THE_TABLE = log('tg_table_name, null, null');

/** Run after the migrations, which may have added tables. */
export async function attachChangeTriggers(tx: Db): Promise<void> {
  const { rows } = await tx.execute<{ name: string; attached: boolean }>(sql`
    select relname::text as name,
      exists (select from pg_trigger where tgrelid = c.oid and tgname = 'log_change') as attached
    from pg_class c
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and (relname = 'salons'
        or exists (select from pg_attribute where attrelid = c.oid and attname = 'salon_id'))`);
  for (const { name, attached } of rows) {
    if (UNSEEN.includes(name)) continue;
    const logger = sql.identifier(`log_${name}`);
    await tx.execute(sql`create or replace function ${logger}() returns trigger language plpgsql
      as $$ begin ${ENTRIES.get(name) ?? ONLY_THE_TABLE} return null; end $$`);
    if (attached) continue;
    const isLogging = sql`current_setting(${REVISION_SETTING}, true) <> ''`;
    // Raising a salon's revision is not itself a change.
    const occasion =
      name === 'salons'
        ? sql`update on salons for each row when (old.revision = new.revision and ${isLogging})`
        : sql`insert or update or delete on ${sql.identifier(name)} for each row when (${isLogging})`;
    await tx.execute(
      sql`create trigger log_change after ${occasion} execute function ${logger}()`,
    );
  }
}
