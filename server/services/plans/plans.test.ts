import { LIMITS } from '@barbershop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { plans } from '../../models';
import {
  connectPayouts,
  openShop,
  pay,
  readMembership,
  refusal,
  sellAtDesk,
  startPurchase,
} from '../../test/commerce';
import { addPlan, openSalon, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop, path, planPath;

beforeEach(async () => {
  shop = await openShop(standIn.api);
  path = `/salons/${shop.salon.id}/plans`;
  planPath = `${path}/${shop.plan.id}`;
});

const listFor = async (account) =>
  (await succeeds(account.api.get(path))).items;

describe('plans', () => {
  test('a new plan is listed with none sold, and cannot be bought until payouts are active', async () => {
    expect(await listFor(shop.owner)).toEqual([
      {
        id: shop.plan.id,
        salonId: shop.salon.id,
        name: 'Five visits',
        serviceIds: [shop.cut.id, shop.combo.id],
        visits: 5,
        validityDays: 30,
        priceMinor: 25000,
        active: true,
        soldCount: 0,
        version: 1,
      },
    ]);
    expect(await startPurchase(shop)).toMatchObject(
      refusal(422, 'payouts_inactive'),
    );
    await shop.owner.api.post(`/salons/${shop.salon.id}/payouts`);
    expect(await startPurchase(shop)).toMatchObject(
      refusal(422, 'payouts_inactive'),
    );
    await connectPayouts(shop);
    expect((await startPurchase(shop)).status).toBe(201);
  });

  test('each term outside its range gets a message', async () => {
    for (const terms of [
      { name: ' ', serviceIds: [], visits: 0, validityDays: 6, priceMinor: 0 },
      { visits: 51, validityDays: 366, priceMinor: 1.5 },
    ]) {
      const { status, body } = await shop.owner.api.post(path, {
        ...shop.plan,
        ...terms,
        version: 2,
      });
      expect(status).toBe(400);
      expect(Object.keys(body.error.fields)).toEqual(Object.keys(terms));
    }
  });

  test('only the owner changes plans', async () => {
    for (const { api } of [shop.a.account, shop.client]) {
      expect((await api.post(path, shop.plan)).status).toBe(403);
      expect((await api.patch(planPath, { visits: 9 })).status).toBe(403);
      expect((await api.delete(planPath)).status).toBe(403);
    }
  });

  test("another salon's plans and services are not found", async () => {
    const other = await openSalon(standIn.api);
    const theirs = `${path}/${(await addPlan(other)).id}`;
    const serviceIds = [shop.cut.id, other.cut.id];
    const { api } = shop.owner;
    expect((await api.post(path, { ...shop.plan, serviceIds })).status).toBe(
      404,
    );
    expect((await api.patch(planPath, { serviceIds })).status).toBe(404);
    expect((await api.patch(theirs, { visits: 9 })).status).toBe(404);
    expect((await api.delete(theirs)).status).toBe(404);
  });

  test('an edit leaves sold memberships as they were', async () => {
    const sold = await succeeds(sellAtDesk(shop));
    const terms = { name: 'Two', visits: 2, priceMinor: 1, active: false };
    expect(await succeeds(shop.owner.api.patch(planPath, terms))).toEqual({
      ...shop.plan,
      ...terms,
      soldCount: 1,
      version: 2,
    });
    expect(await readMembership(shop.client, sold)).toMatchObject(sold);
  });

  test('an empty edit changes nothing', async () => {
    expect(await succeeds(shop.owner.api.patch(planPath, {}))).toEqual(
      shop.plan,
    );
  });

  test('a deactivated plan is hidden from clients and cannot be sold', async () => {
    await connectPayouts(shop);
    await shop.owner.api.patch(planPath, { active: false });
    expect(await listFor(shop.client)).toEqual([]);
    expect(await listFor(shop.a.account)).toHaveLength(1);
    for (const sell of [startPurchase, sellAtDesk])
      expect(await sell(shop)).toMatchObject(refusal(422, 'plan_unavailable'));
  });

  test('a closed salon offers and sells nothing', async () => {
    await connectPayouts(shop);
    await succeeds(shop.owner.api.post(`/salons/${shop.salon.id}/close`));
    expect(await listFor(shop.client)).toEqual([]);
    for (const sell of [startPurchase, sellAtDesk])
      expect(await sell(shop)).toMatchObject(refusal(422, 'salon_closed'));
  });

  test('a plan with sales cannot be deleted, even after a refund', async () => {
    const sold = await succeeds(sellAtDesk(shop));
    await succeeds(shop.owner.api.post(`/memberships/${sold.id}/refund`));
    expect(await shop.owner.api.delete(planPath)).toMatchObject(
      refusal(422, 'plan_has_sales'),
    );
  });

  test('deleting an unsold plan cancels its abandoned purchases', async () => {
    await connectPayouts(shop);
    const { clientSecret } = await succeeds(startPurchase(shop));
    expect((await shop.owner.api.delete(planPath)).status).toBe(204);
    expect(await listFor(shop.owner)).toEqual([]);
    expect(await pay(standIn.api, clientSecret)).toMatchObject(
      refusal(422, 'payment_cancelled'),
    );
  });

  test('a plan that has just been paid for stays', async () => {
    await connectPayouts(shop);
    const { clientSecret } = await succeeds(startPurchase(shop));
    await pay(standIn.api, clientSecret);
    expect(await shop.owner.api.delete(planPath)).toMatchObject(
      refusal(422, 'plan_has_sales'),
    );
  });

  test('a salon has a limited number of plans', async () => {
    const { id, ...terms } = shop.plan;
    await standIn.context.db
      .insert(plans)
      .values(Array(LIMITS.plansPerSalon - 1).fill(terms));
    expect(await shop.owner.api.post(path, terms)).toMatchObject(
      refusal(422, 'limit_reached'),
    );
  });
});
