import { LIMITS } from '@barbershop/core';
import { beforeEach, expect, it } from 'vitest';
import { services } from '../../models';
import { openSalon, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
const shave = { name: 'Shave', durationMin: 20, priceMinor: 4000 };
let shop;

beforeEach(async () => {
  shop = await openSalon(standIn.api);
});

const path = (rest) => `/salons/${shop.salon.id}/${rest}`;
const add = (overrides = {}) =>
  shop.owner.api.post(path('services'), { ...shave, ...overrides });
const change = ({ id }, input) =>
  succeeds(shop.owner.api.patch(path(`services/${id}`), input));

async function performersOf({ id }) {
  const { items } = await succeeds(shop.owner.api.get(path('staff')));
  return items.flatMap(({ name, serviceIds }) =>
    serviceIds.filter((each) => each === id).map(() => name),
  );
}

it('goes to all active staff unless some are named', async () => {
  await succeeds(
    shop.owner.api.patch(path(`staff/${shop.b.id}`), { active: false }),
  );
  expect(await performersOf(await succeeds(add()))).toEqual([
    'Olga Owner',
    'A',
  ]);
  expect(
    await performersOf(
      await succeeds(add({ staffIds: [shop.a.id, shop.a.id] })),
    ),
  ).toEqual(['A']);
  expect(await performersOf(await succeeds(add({ staffIds: [] })))).toEqual([]);
});

it('changes who performs it only when they are sent', async () => {
  expect(await change(shop.cut, { priceMinor: 7000, active: false })).toEqual({
    ...shop.cut,
    version: 2,
    priceMinor: 7000,
    active: false,
  });
  expect(await performersOf(shop.cut)).toEqual(['A', 'B']);
  await change(shop.cut, { staffIds: [shop.b.id, shop.salon.myStaffId] });
  expect(await performersOf(shop.cut)).toEqual(['Olga Owner', 'B']);
  expect(await performersOf(shop.combo)).toEqual(['A', 'B']);
});

it('keeps its place in the list after a change', async () => {
  await change(shop.cut, { name: 'Trim' });
  const { body } = await shop.a.account.api.get(path('services'));
  expect(body.items.map(({ name }) => name)).toEqual(['Trim', 'Combo']);
});

it.each([
  [{ durationMin: 10 }],
  [{ durationMin: 245 }],
  [{ durationMin: 32 }],
  [{ priceMinor: 0 }],
  [{ priceMinor: 1e12 }],
  [{ name: '' }],
])('refuses %j on its field', async (overrides) => {
  const { status, body } = await add(overrides);
  expect([status, Object.keys(body.error.fields)]).toEqual([
    400,
    Object.keys(overrides),
  ]);
});

it("is refused past the salon's limit", async () => {
  await standIn.context.db.insert(services).values(
    Array(LIMITS.servicesPerSalon - 3).fill({
      ...shave,
      salonId: shop.salon.id,
    }),
  );
  expect((await add()).status).toBe(201);
  expect((await add()).body.error.code).toBe('limit_reached');
});

it('keeps a chosen colour and label, and clears the label when it is empty', async () => {
  const made = await succeeds(add({ color: 'pink', shortLabel: ' Towel ' }));
  expect(made).toMatchObject({ color: 'pink', shortLabel: 'Towel' });
  expect(await change(made, { shortLabel: '' })).toMatchObject({
    color: 'pink',
    shortLabel: null,
  });
  const { body } = await add({ color: '#f00', shortLabel: 'Far too long' });
  expect(Object.keys(body.error.fields)).toEqual(['color', 'shortLabel']);
});
