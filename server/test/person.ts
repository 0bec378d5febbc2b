/** Spreads one person over a salon's records, for tests that then look for what is left. */
import { expect } from 'vitest';
import { act, connectPayouts, pay } from './commerce';
import {
  addClient,
  addPlan,
  book,
  grantMembership,
  mailedCode,
  succeeds,
} from './fixtures';
import { findEverywhere, readTables } from './tables';

export const PERSON = {
  displayName: 'Żaneta (Zizi) Quąrk',
  email: 'zq77@example.org',
};
export const PHONE = '500123987';
const MENTION =
  'About ŻANETA (zizi) quąrk, 500 123-987, ZQ77@example.org. Keep this';
const TRACES = [
  'aneta',
  'zizi',
  'quąrk',
  'quark',
  'zq77',
  PHONE,
  '123-987',
  'her-device',
];

/** The columns that still hold something of the person, or one of `more`. */
export const traces = ({ context }, more = []) =>
  findEverywhere(context.db, [...TRACES, ...more]);

export const cancel = (account, booking, reason) =>
  act(account, booking, 'cancel', { reason });

export async function exerciseAccount({ api, email }) {
  await succeeds(api.patch('/me', { phone: PHONE }));
  await succeeds(api.post('/me/push-tokens', { token: 'her-device' }));
  await api.post('/auth/login', { email, password: 'a wrong one' });
  await mailedCode(api, email);
}

/** Writes the person into each kind of free text that is about something else. */
export async function mentionElsewhere(shop) {
  const relative = await addClient(shop, { notes: MENTION });
  const booking = await book(shop.owner, shop, '2027-02-20T10:00:00Z', {
    clientProfileId: relative.id,
    note: MENTION,
  });
  const membership = await grantMembership(shop, relative.id);
  await succeeds(
    shop.owner.api.patch(`/memberships/${membership.id}`, {
      visitsLeft: 0,
      reason: MENTION,
    }),
  );
  await cancel(shop.owner, booking, MENTION);
  const day = {
    startAt: '2027-02-21T00:00:00Z',
    endAt: '2027-02-22T00:00:00Z',
  };
  await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/blocks`, {
      staffId: null,
      ...day,
      note: MENTION,
    }),
  );
  return relative;
}

/** Edits the person out of every text on the owner's list. Gives the kinds of those texts. */
export async function rewordMentions({ owner, salon }) {
  const path = `/salons/${salon.id}/mentions`;
  const { items } = await succeeds(owner.api.get(path));
  for (const { id, text: seenText } of items)
    await succeeds(
      owner.api.post(`${path}/${id}/reword`, { seenText, text: 'Keep this' }),
    );
  return items.map(({ kind }) => kind);
}

export async function unpaidPurchase(shop, client) {
  await connectPayouts(shop);
  const plan = await addPlan(shop);
  const { clientSecret } = await succeeds(
    client.api.post('/memberships', {
      salonId: shop.salon.id,
      planId: plan.id,
    }),
  );
  return clientSecret;
}

export async function expectUnpayable(standIn, secret) {
  expect((await pay(standIn.api, secret)).body.status).not.toBe('succeeded');
  await standIn.api.runJobs();
  expect(await readTables(standIn.context.db)).toMatchObject({
    memberships: [],
    payments: [{ status: 'failed' }],
  });
}
