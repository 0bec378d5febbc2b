import { expect, it } from 'vitest';
import { act } from '../../test/commerce';
import {
  book,
  grantMembership,
  joinAsClient,
  succeeds,
} from '../../test/fixtures';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path } = useShop();

it("wakes a client's app for each change to their records, with updates off, and for no one else's", async () => {
  const client = await joinAsClient(standIn.api, shop.salon);
  const booking = await book(client, shop, '2027-02-09T10:00:00Z');
  const other = await joinAsClient(standIn.api, shop.salon);
  await succeeds(
    client.api.patch('/me', { notifications: { bookingUpdates: false } }),
  );
  const present = () => succeeds(client.api.get('/me/pushes'));

  const first = await present();
  await book(other, shop, '2027-02-09T12:00:00Z');
  expect(await present()).toEqual(first);

  for (const change of [
    () => act(shop.owner, booking, 'cancel', { reason: 'Ill' }),
    () => grantMembership(shop, client.clientProfile.id),
    () =>
      succeeds(
        shop.owner.api.patch(`/salons/${shop.salon.id}`, {
          cancelCutoffHours: 3,
        }),
      ),
    () =>
      succeeds(
        shop.owner.api.delete(path(`clients/${client.clientProfile.id}`)),
      ),
  ]) {
    const { position, stamp } = await present();
    const waiting = succeeds(
      client.api.get(`/me/pushes?since=${position}&stamp=${stamp}`),
    );
    await change();
    expect((await waiting).stamp).not.toBe(stamp);
  }
});

it('marks messages read as far as the one that was seen, and never back', async () => {
  const client = await joinAsClient(standIn.api, shop.salon);
  const booking = await book(client, shop, '2027-02-09T10:00:00Z');
  await act(shop.owner, booking, 'confirm');
  await act(shop.owner, booking, 'cancel', { reason: 'Ill' });
  const inbox = async () =>
    (await succeeds(client.api.get('/me/notifications'))).items;
  async function unreadAfter(account, { id }) {
    await succeeds(
      account.api.post('/me/notifications/read', { newestId: id }),
    );
    return (await inbox()).map(({ unread }) => unread);
  }
  const [newer, older] = await inbox();
  expect(await unreadAfter(shop.owner, newer)).toEqual([true, true]);
  expect(await unreadAfter(client, older)).toEqual([true, false]);
  expect(await unreadAfter(client, newer)).toEqual([false, false]);
  expect(await unreadAfter(client, older)).toEqual([false, false]);
});
