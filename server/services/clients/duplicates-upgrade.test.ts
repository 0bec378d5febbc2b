import { readFileSync } from 'node:fs';
import { nameKey } from '@barbershop/core/name-key';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../../adapters/database';
import { createLog } from '../../adapters/log';
import { listDuplicates } from './duplicates';
import { POSTGRES_URL } from '../../test/postgres';
import { scratchDatabaseUrl } from '../../test/scratch';
import { clientProfiles } from '../../models';
import { migrate } from '../../models/migrate';

it('keys the names of older records, and finds the regulars who became two', async () => {
  const location = POSTGRES_URL && (await scratchDatabaseUrl());
  const { db, close } = await openDatabase(location, createLog('error'));
  onTestFinished(close);
  const journal = new URL(
    '../../models/migrations/meta/_journal.json',
    import.meta.url,
  );
  const firstRelease = JSON.parse(readFileSync(journal, 'utf8')).entries[4];
  await migrate(db, firstRelease.when);
  await db.execute(sql`
    with salon as (
      insert into salons (name, city, search_text, time_zone, invite_code, opening_hours, created_at)
      values ('S', 'W', 's w', 'UTC', 'ABCDEF', '[]', now()) returning id),
    account as (
      insert into users (email, display_name, role, locale, notifications, consent_at, created_at)
      values ('sean@example.com', 'Sean', 'client', 'en', '{}', now(), now()) returning id)
    insert into client_profiles (salon_id, user_id, name, search_name, created_at)
    select salon.id, case when has_account then account.id end, name, folded, now()
    from salon, account, (values
      ('Sean O’Neill-Żak', 'sean o''neill-zak', true),
      ('ONeill Zak, Sean', 'oneill zak, sean', false),
      ('J. Иванов Bąk', 'j. иванов bak', false)) as given (name, folded, has_account)`);
  await migrate(db);

  const clients = await db.select().from(clientProfiles);
  expect(clients.map((client) => client.nameKey)).toEqual(
    clients.map(({ name }) => nameKey(name)),
  );
  expect(
    (await listDuplicates(db, clients[0].salonId, {})).items,
  ).toMatchObject([
    {
      joined: { name: 'Sean O’Neill-Żak' },
      other: { name: 'ONeill Zak, Sean' },
    },
  ]);
});
