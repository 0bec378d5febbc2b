import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { PASSWORD, addClient, openSalon } from '../test/fixtures';
import { recordedLog } from '../test/scratch';
import { useStandIn } from '../test/stand-in';

const { log, lines } = recordedLog();
const standIn = useStandIn({ log });

const PERSON = { name: 'Zenobia Quill', phone: '500123987' };

it('logs each request as JSON, with nothing about the people in it', async () => {
  const shop = await openSalon(standIn.api);
  await addClient(shop, PERSON);
  await shop.owner.api.get(`/salons/${shop.salon.id}/clients?q=Zenobia`);
  await standIn.api.get('/Zenobia');

  await expect
    .poll(() => lines.map((line) => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({ route: 'GET (no route)', status: 404 }),
    );
  expect(lines.join()).toContain('"route":"GET /salons/:salonId/clients"');
  const { email, token } = shop.owner;
  for (const secret of ['Zenobia', PERSON.phone, email, token, PASSWORD])
    expect(lines.join()).not.toContain(secret);
  expect(lines.join()).not.toContain('127.0.0.1');
});

it('logs a failed query by its code and stack, without its values', async () => {
  const { db } = standIn.context;
  const { salon, owner } = await openSalon(standIn.api);
  await db.execute(
    sql`alter table client_profiles add constraint broken check (name::int > 0)`,
  );
  const { status, body } = await owner.api.post(
    `/salons/${salon.id}/clients`,
    PERSON,
  );
  await db.execute(sql`alter table client_profiles drop constraint broken`);

  expect([status, body.error.code]).toEqual([500, 'internal']);
  const failure = lines.find((line) => line.includes('"level":"error"'));
  expect(JSON.parse(failure).err.code).toBe('22P02');
  expect(failure).toContain('create-client');
  expect(failure + JSON.stringify(body)).not.toMatch(/Zenobia|500123987/i);
});
