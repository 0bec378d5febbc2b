import { beforeEach, expect, it } from 'vitest';
import { addClient, openSalon } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop;
let clients;

beforeEach(async () => {
  shop = await openSalon(standIn.api);
  clients = `/salons/${shop.salon.id}/clients`;
});

it('needs only a name, and a barber may do it', async () => {
  const { status, body } = await shop.a.account.api.post(clients, {
    name: ' Jan ',
    phone: '',
    email: '',
  });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    name: 'Jan',
    userId: null,
    phone: null,
    email: null,
    notes: '',
    mayAlreadyExist: [],
  });
});

it('stores phones as E.164, and refuses others on the field', async () => {
  for (const phone of ['+48 500 000 001', '0048500000001', '500-000-001']) {
    expect((await addClient(shop, { phone })).phone).toBe('+48500000001');
  }
  const { status, body } = await shop.owner.api.post(
    clients,
    { name: 'Jan', phone: 'abc' },
    { headers: { 'accept-language': 'pl' } },
  );
  expect([status, body.error.fields]).toEqual([
    400,
    { phone: 'Wpisz numer telefonu, np. +48 500 000 001' },
  ]);
});

it('hints at a shared e-mail or phone in the same salon, and overwrites nothing', async () => {
  const details = { email: 'home@example.com', phone: '500000001' };
  await addClient(await openSalon(standIn.api), details);
  const first = await addClient(shop, { name: 'Anna', ...details });
  const second = await addClient(shop, {
    name: 'Borys',
    email: 'HOME@example.com',
  });
  const third = await addClient(shop, {
    name: 'Cyryl',
    phone: '+48 500 000 001',
  });
  const hint = [{ id: first.id, name: 'Anna' }];
  expect(
    [first, second, third].map((client) => client.mayAlreadyExist),
  ).toEqual([[], hint, hint]);
  expect((await shop.owner.api.get(clients)).body.items).toMatchObject([
    { name: 'Anna', email: details.email, phone: '+48500000001' },
    { name: 'Borys', phone: null },
    { name: 'Cyryl', email: null },
  ]);
});

it('changes only what is sent, and clears what is sent empty', async () => {
  const client = await addClient(shop, {
    phone: '500000001',
    email: 'w@example.com',
    notes: 'Fade',
  });
  const change = async (input) =>
    (await shop.owner.api.patch(`${clients}/${client.id}`, input)).body;
  expect(await change({})).toEqual(client);
  expect(await change({ name: 'Żaneta', phone: '' })).toEqual({
    ...client,
    version: 2,
    name: 'Żaneta',
    phone: null,
  });
  expect(
    (await shop.owner.api.get(`${clients}?q=zaneta`)).body.items,
  ).toHaveLength(1);
});
