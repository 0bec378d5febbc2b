import { SERVER_TIME_HEADER, errorMessage } from '@barbershop/core';
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { isOverlap } from '../adapters/database/failures';
import { addClient, book, openSalon, signUp } from '../test/fixtures';
import { START_OF_TESTS, useStandIn } from '../test/stand-in';

const standIn = useStandIn();

const sendText = (path, body, headers = {}) =>
  fetch(`${standIn.api.baseUrl}/api${path}`, { method: 'POST', body, headers });

it('checks the token, then the access, and only then the input', async () => {
  const { salon, owner, a } = await openSalon(standIn.api);
  const outsider = await signUp(standIn.api, 'owner');
  const statuses = [];
  for (const api of [standIn.api, outsider.api, a.account.api, owner.api])
    statuses.push((await api.post(`/salons/${salon.id}/services`, {})).status);
  expect(statuses).toEqual([401, 404, 403, 400]);
});

it('answers 404 for a malformed id or an unknown route', async () => {
  const { api } = await signUp(standIn.api, 'owner');
  const paths = ['/salons/1', '/appointments/%00', '/salons/%E0%A4', '/nope'];
  for (const path of [...paths, `/appointments/${randomUUID()}`]) {
    const { status, body } = await api.get(path);
    expect([status, body.error.code], path).toEqual([404, 'not_found']);
  }
});

it('takes an id in capitals', async () => {
  const { salon, owner } = await openSalon(standIn.api);
  const { body } = await owner.api.get(`/salons/${salon.id.toUpperCase()}`);
  expect(body.id).toBe(salon.id);
});

it('counts a missing body as an empty one', async () => {
  const { status, body } = await standIn.api.post('/auth/code');
  expect(status).toBe(400);
  expect(body.error.fields).toEqual({ email: 'This is required' });
});

it('reads the body as JSON whatever its type says', async () => {
  const { status } = await sendText('/auth/code', '{"email":"a@example.com"}');
  expect(status).toBe(204);
});

it.each([
  ['pl-PL,pl;q=0.9,en;q=0.8', 'pl'],
  ['de,en;q=0.5,pl;q=0.1', 'en'],
  ['de', 'en'],
])('words a refusal for Accept-Language %s', async (accepted, locale) => {
  const { body } = await standIn.api.get('/me', {
    headers: { 'accept-language': accepted },
  });
  expect(body.error.message).toBe(errorMessage('unauthenticated', locale));
});

it("sends the server's time and forbids caching, on a refusal too", async () => {
  for (const path of ['/health', '/me']) {
    const { headers } = await standIn.api.get(path);
    expect(headers.get(SERVER_TIME_HEADER)).toBe(START_OF_TESTS);
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

it('refuses an idempotency key that is too long', async () => {
  const { api } = await signUp(standIn.api, 'client');
  const headers = { 'idempotency-key': 'k'.repeat(256) };
  const { body } = await api.patch('/me', {}, { headers });
  expect(body.error.fields).toHaveProperty('Idempotency-Key');
});

it('has the database itself refuse overlapping bookings', async () => {
  const shop = await openSalon(standIn.api);
  const clientProfileId = (await addClient(shop)).id;
  for (const startAt of ['2027-02-09T09:00:00Z', '2027-02-09T09:30:00Z'])
    await book(shop.owner, shop, startAt, { clientProfileId });
  await expect(
    standIn.context.db.execute(
      sql`update appointments set end_at = end_at + interval '1 minute'`,
    ),
  ).rejects.toSatisfy(isOverlap);
});

describe('a bad body', () => {
  const withEmail = (rest) => `{"email":"a@example.com","extra":${rest}}`;

  it.each([
    ['oversized', withEmail(`"${'x'.repeat(300_000)}"`), 413],
    ['deeply nested', withEmail('['.repeat(50_000) + ']'.repeat(50_000)), 400],
    ['cut short', '{"email":', 400],
    ['not an object', '"a@example.com"', 400],
    ['a list', '[]', 400],
    ['holding NUL', '{"email":"a\\u0000@example.com"}', 400],
    ['binary', new Uint8Array([0, 255, 254]), 400],
  ])('is refused when %s', async (_kind, body, status) => {
    const response = await sendText('/auth/code', body);
    expect(response.status).toBe(status);
    expect((await response.json()).error.message).toBeTruthy();
  });

  it.each([
    { 'content-encoding': 'gzip' },
    { 'content-encoding': 'unheard-of' },
    { 'content-type': 'application/json; charset=klingon' },
  ])('is refused with %o', async (headers) => {
    const { status } = await sendText('/auth/code', withEmail(1), headers);
    expect(status).toBe(400);
  });
});

it.each(['0000-01-01', '9999-12-31', '2027-02-30', '275760-09-14'])(
  'refuses the date %s',
  async (date) => {
    const { salon, owner } = await openSalon(standIn.api);
    const path = `/salons/${salon.id}/calendar?from=${date}&to=${date}`;
    expect((await owner.api.get(path)).status).toBe(400);
  },
);
