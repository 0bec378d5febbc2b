import { PGlite } from '@electric-sql/pglite';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { keepStatements } from './kept-statements';

let client;

beforeAll(async () => {
  client = keepStatements(await PGlite.create());
  await client.exec('create table numbers (n int primary key)');
});
beforeEach(() => client.exec('truncate numbers'));
afterAll(() => client.close());

const add = (db, n) => db.query('insert into numbers values ($1)', [n]);
const stored = async () =>
  (await client.query('select n from numbers where n > $1', [0])).rows;
const kept = async () =>
  (await client.query('select statement from pg_prepared_statements')).rows.map(
    (row) => row.statement,
  );

test('gives the values that it was sent, and prepares a query once', async () => {
  const text =
    'select $1::text as text, $2::int[] as list, $3::jsonb as json, $4::boolean as flag';
  const rows = [
    { text: 'Żółć', list: [1, 2], json: { a: [1] }, flag: false },
    { text: null, list: [], json: null, flag: true },
  ];
  for (const row of rows) {
    expect((await client.query(text, Object.values(row))).rows).toEqual([row]);
  }
  expect((await kept()).filter((one) => one === text)).toHaveLength(1);
});

test('reports a failure with its code and carries on', async () => {
  await add(client, 1);
  await expect(add(client, 1)).rejects.toMatchObject({ code: '23505' });
  await expect(add(client, 'x')).rejects.toThrow();
  await expect(client.query('select nothing + $1', [1])).rejects.toMatchObject({
    code: '42703',
  });
  expect((await add(client, 2)).affectedRows).toBe(1);
  expect(await stored()).toEqual([{ n: 1 }, { n: 2 }]);
});

test('keeps an outside query out of a transaction that rolls back', async () => {
  let outside;
  let leaked;
  const failing = client.transaction(async (tx) => {
    leaked = tx;
    await add(tx, 1);
    outside = add(client, 2);
    await add(tx, 3);
    await add(tx, 3);
  });
  await expect(failing).rejects.toMatchObject({ code: '23505' });
  await outside;
  await expect(add(leaked, 4)).rejects.toThrow('Transaction is closed');
  expect(await stored()).toEqual([{ n: 2 }]);
});

test('forgets the least recently used statements', async () => {
  for (let n = 0; n < 450; n++) {
    await client.query(`select $1::int + ${n}`, [1]);
    await stored();
  }
  expect(await kept()).toHaveLength(400);
  expect(await kept()).not.toContain('select $1::int + 0');
  expect((await client.query('select $1::int + 0 as n', [1])).rows).toEqual([
    { n: 1 },
  ]);
});
