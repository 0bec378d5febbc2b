import { describe, expect, it } from 'vitest';
import { at, openDesk, outcome } from '../../test/bookings';
import { sellAtDesk, startPurchase } from '../../test/commerce';
import {
  addClient,
  addPlan,
  joinAsClient,
  succeeds,
} from '../../test/fixtures';
import { expectUnpayable, unpaidPurchase } from '../../test/person';
import { findEverywhere } from '../../test/tables';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop(
  { rateLimits: true },
  openDesk,
);

const join = (email) => joinAsClient(standIn.api, shop.salon, { email });
const request = (client, clock = '17:00') => shop.post(client, at(clock));
const cardOf = ({ clientProfile }) => path(`clients/${clientProfile.id}`);
const setBlocked = (client, blocked, who = shop.owner) =>
  who.api.patch(cardOf(client), { blocked });

describe('a mailbox', () => {
  it('has five waiting requests, whatever tags its accounts have', async () => {
    const [one, two] = [
      await join('one@example.com'),
      await join('one+2@example.com'),
    ];
    for (const hour of [10, 11, 12, 13, 14])
      await succeeds(request(hour % 2 ? one : two, `${hour}:00`));
    expect(await outcome(request(one))).toBe('422 too_many_pending');
    expect(await outcome(request(shop.client))).toBe('201');
  });

  it('makes twenty requests a day at a salon, across tags and deletion', async () => {
    const one = await join('one@example.com');
    expect(await outcome(request(one, '23:00'))).toBe('422 outside_hours');
    for (let count = 0; count < 20; count++)
      await shop.act(await succeeds(request(one)), 'cancel', {}, one);
    await succeeds(one.api.delete('/me'));
    const again = await join('one+2@example.com');
    expect(await request(again)).toMatchObject({
      status: 429,
      body: { error: { message: expect.stringContaining('tomorrow') } },
    });
    await shop.book(at('10:00'), { clientProfileId: again.clientProfile.id });
    await standIn.api.setClock('2027-02-02T09:00:00Z');
    expect(await outcome(request(again))).toBe('201');
  });
});

describe('blocking a client', () => {
  it("cancels the mailbox's requests, and leaves confirmed bookings and other people's", async () => {
    const [one, two] = [
      await join('one+1@example.com'),
      await join('one+2@example.com'),
    ];
    const bookings = [];
    for (const [index, client] of [one, one, two, shop.client].entries())
      bookings.push(await succeeds(request(client, `1${index}:00`)));
    await shop.act(bookings[0], 'confirm');
    expect(await succeeds(setBlocked(one, true))).toMatchObject({
      blocked: true,
    });
    const statuses = await Promise.all(
      bookings.map(async (booking) => (await shop.detail(booking)).status),
    );
    expect(statuses).toEqual([
      'confirmed',
      'cancelled',
      'cancelled',
      'pending',
    ]);
    expect(await outcome(request(two))).toBe('422 client_blocked');
  });

  it('stops bookings and purchases, one under way too, until it is lifted', async () => {
    const secret = await unpaidPurchase(shop, shop.client);
    const buyer = { ...shop, plan: await addPlan(shop) };
    const attempts = async () => [
      await outcome(request(shop.client)),
      await outcome(request(shop.owner, '10:00')),
      await outcome(startPurchase(buyer)),
      await outcome(sellAtDesk(buyer)),
    ];
    await succeeds(setBlocked(shop.client, true));
    expect(await attempts()).toEqual(Array(4).fill('422 client_blocked'));
    await expectUnpayable(standIn, secret);
    await succeeds(setBlocked(shop.client, false));
    expect(await attempts()).toEqual(Array(4).fill('201'));
  });

  it('outlasts erasure and a new account, and keeps no address', async () => {
    const first = await join('pest@example.com');
    await succeeds(setBlocked(first, true));
    await succeeds(shop.owner.api.delete(cardOf(first)));
    await succeeds(first.api.delete('/me'));
    expect(await findEverywhere(standIn.context.db, ['pest@'])).toEqual([]);

    const again = await join('pest+new@example.com');
    expect(await outcome(request(again))).toBe('422 client_blocked');
    expect((await asOwner(cardOf(again))).blocked).toBe(true);
    await succeeds(setBlocked(again, false));
    expect(await outcome(request(await join('pest@example.com')))).toBe('201');
  });

  it('follows a client with no account who then signs up', async () => {
    const clientProfile = await addClient(shop, { email: 'pest@example.com' });
    await succeeds(setBlocked({ clientProfile }, true));
    expect(await outcome(request(await join('pest@example.com')))).toBe(
      '422 client_blocked',
    );
  });

  it('follows an address that is noted only later', async () => {
    const pest = { clientProfile: await addClient(shop) };
    await succeeds(setBlocked(pest, true));
    await succeeds(
      shop.owner.api.patch(cardOf(pest), { email: 'pest@example.com' }),
    );
    expect(await outcome(request(await join('pest@example.com')))).toBe(
      '422 client_blocked',
    );
  });

  it('has its whole effect when it comes with a merge', async () => {
    const [one, two] = [
      await join('one@example.com'),
      await join('one+2@example.com'),
    ];
    const booking = await succeeds(request(one));
    const secret = await unpaidPurchase(shop, one);
    const clientProfile = await addClient(shop);
    await succeeds(setBlocked({ clientProfile }, true));
    await succeeds(
      shop.owner.api.post(`${cardOf(one)}/merge`, { fromId: clientProfile.id }),
    );
    expect((await shop.detail(booking)).status).toBe('cancelled');
    expect(await outcome(request(two))).toBe('422 client_blocked');
    await expectUnpayable(standIn, secret);
  });

  it('keeps them from being given a booking with no name', async () => {
    const walkIn = await shop.book(at('10:00'), {
      noName: true,
      clientProfileId: undefined,
    });
    await succeeds(setBlocked(shop.client, true));
    const clientProfileId = shop.client.clientProfile.id;
    expect(await outcome(shop.patch(walkIn, 'edit', { clientProfileId }))).toBe(
      '422 client_blocked',
    );
  });

  it('is for the owner alone, while any barber can switch the mail', async () => {
    const { account } = shop.a;
    expect(await outcome(setBlocked(shop.client, true, account))).toBe(
      '403 forbidden',
    );
    await succeeds(account.api.patch(cardOf(shop.client), { mail: false }));
  });
});
