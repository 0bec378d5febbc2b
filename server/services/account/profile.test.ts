import { expect, it } from 'vitest';
import { joinAsClient, openSalon, signUp, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();

const cardPath = (shop, profile) =>
  `/salons/${shop.salon.id}/clients/${profile.id}`;

it('changes only what is sent', async () => {
  const { api, user } = await signUp(standIn.api, 'owner');
  await succeeds(api.patch('/me', { notifications: { reminders: false } }));
  await succeeds(
    api.patch('/me', { locale: 'pl', phone: '500-000-001', role: 'client' }),
  );
  expect((await api.patch('/me', {})).body).toEqual({
    ...user,
    version: 3,
    locale: 'pl',
    phone: '+48500000001',
    notifications: { ...user.notifications, reminders: false },
  });
  expect((await api.patch('/me', { phone: '' })).body.phone).toBeNull();
});

it('refuses a bad phone on its field, and saves nothing', async () => {
  const { api, user } = await signUp(standIn.api, 'client');
  const { status, body } = await api.patch('/me', {
    displayName: 'New',
    phone: 'abc',
  });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ['phone']]);
  expect((await api.get('/me')).body).toEqual(user);
});

it("reads a national number in the salon's country", async () => {
  const { owner } = await openSalon(standIn.api, { country: 'GB' });
  const { body } = await owner.api.patch('/me', { phone: '07911 123456' });
  expect(body.phone).toBe('+447911123456');
});

it("carries a client's new name and phone to each of their salons", async () => {
  const shops = [await openSalon(standIn.api), await openSalon(standIn.api)];
  const client = await joinAsClient(standIn.api, shops[0].salon);
  await succeeds(
    client.api.post('/salons/join', { salonId: shops[1].salon.id }),
  );
  await succeeds(
    client.api.patch('/me', { displayName: 'Łucja Nowa', phone: '500000002' }),
  );
  for (const { owner, salon } of shops) {
    const { body } = await owner.api.get(`/salons/${salon.id}/clients?q=lucja`);
    expect(body.items).toMatchObject([
      { name: 'Łucja Nowa', phone: '+48500000002' },
    ]);
  }
});

it('keeps a phone that the salon noted when the client changes only their name', async () => {
  const shop = await openSalon(standIn.api);
  const client = await joinAsClient(standIn.api, shop.salon);
  const card = cardPath(shop, client.clientProfile);
  await succeeds(shop.owner.api.patch(card, { phone: '500000003' }));
  await succeeds(client.api.patch('/me', { displayName: 'Cela', phone: '' }));
  expect((await shop.owner.api.get(card)).body).toMatchObject({
    name: 'Cela',
    phone: '+48500000003',
  });
});
