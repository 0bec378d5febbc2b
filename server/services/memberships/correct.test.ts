import { describe, expect, it } from 'vitest';
import { addPlan, book, joinAsClient, succeeds } from '../../test/fixtures';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop();

const RUNNING = { visitsLeft: 2, lastDay: '2027-02-09', amountMinor: 20000 };

async function enter(balance = RUNNING, plan = {}) {
  const client = await joinAsClient(standIn.api, shop.salon);
  const card = path(`clients/${client.clientProfile.id}`);
  const { id: planId } = await addPlan(shop, plan);
  const answer = await shop.owner.api.post(`${card}/memberships`, {
    planId,
    ...balance,
  });
  const url = `/memberships/${answer.body.id}`;
  return {
    ...answer,
    ...{ client, card, url },
    correct: (body) =>
      shop.owner.api.patch(url, { reason: 'Paper card', ...body }),
    bookAt: (startAt) =>
      book(shop.owner, shop, startAt, {
        clientProfileId: client.clientProfile.id,
        membershipId: answer.body.id,
      }),
  };
}

describe('a membership that is already running', () => {
  it('has its visits left, and runs to the end of its last day', async () => {
    const { status, body, bookAt } = await enter(RUNNING, { active: false });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'active',
      visitsLeft: 2,
      visitsTotal: 5,
      expiresAt: '2027-02-09T23:00:00.000Z',
      payment: { amountMinor: 20000, status: 'succeeded' },
    });
    await bookAt('2027-02-09T16:30:00Z');
    await expect(bookAt('2027-02-10T08:00:00Z')).rejects.toThrow(
      'membership_not_valid',
    );
  });

  it.each([
    [20000, 8000],
    [0, 0],
  ])('paid with %i is refunded %i', async (amountMinor, refundedMinor) => {
    const { url } = await enter({ ...RUNNING, amountMinor });
    const { payment } = await succeeds(
      shop.owner.api.post(`${url}/refund`, {}),
    );
    expect(payment).toMatchObject({ refundedMinor });
  });

  it.each([
    ['visitsLeft', 0],
    ['visitsLeft', 51],
    ['lastDay', '2027-01-31'],
    ['amountMinor', -1],
  ])('is refused with %s %s', async (name, value) => {
    const { body, card } = await enter({ ...RUNNING, [name]: value });
    expect(Object.keys(body.error.fields)).toEqual([name]);
    expect((await asOwner(card)).memberships).toEqual([]);
  });

  it('is not for the front desk to enter', async () => {
    const { body, card } = await enter();
    await succeeds(
      shop.owner.api.patch(path(`staff/${shop.a.id}`), { frontDesk: true }),
    );
    const sell = async (more) =>
      (
        await shop.a.account.api.post(`${card}/memberships`, {
          planId: body.planId,
          ...more,
        })
      ).status;
    expect([await sell({ amountMinor: 0 }), await sell({})]).toEqual([
      403, 201,
    ]);
  });
});

describe('a correction', () => {
  it('stays in the history, which the client gets only in their export', async () => {
    const { correct, card, client, url } = await enter();
    const { body } = await correct({ visitsLeft: 7, lastDay: '2027-03-31' });
    expect(body).toMatchObject({
      visitsLeft: 7,
      visitsTotal: 7,
      expiresAt: '2027-03-31T22:00:00.000Z',
    });
    await correct({ visitsLeft: 7 });
    expect((await asOwner(card)).corrections).toMatchObject([
      {
        actorName: 'Olga Owner',
        reason: 'Paper card',
        visitsLeftBefore: 2,
        visitsLeft: 7,
        lastDayBefore: '2027-02-09',
        lastDay: '2027-03-31',
      },
    ]);
    const seenAt = async (address) =>
      JSON.stringify(await succeeds(client.api.get(address)));
    expect(await seenAt(url)).not.toContain('Paper card');
    expect(await seenAt('/me/export')).toContain('Paper card');
    await succeeds(client.api.delete('/me'));
    expect((await asOwner(url)).corrections).toMatchObject([{ reason: null }]);
    expect((await correct({ visitsLeft: 1 })).status).toBe(422);
  });

  it('never strands a reserved visit', async () => {
    const { correct, bookAt } = await enter();
    await bookAt('2027-02-09T09:00:00Z');
    const { status, body } = await correct({ lastDay: '2027-02-08' });
    expect([status, Object.keys(body.error.fields)]).toEqual([
      422,
      ['lastDay'],
    ]);
    expect((await correct({ visitsLeft: 0 })).body).toMatchObject({
      status: 'active',
      visitsLeft: 0,
      visitsReserved: 1,
    });
  });

  it('revives one that ran out, whose used visit can still be given back', async () => {
    const { correct, bookAt, url } = await enter({ ...RUNNING, visitsLeft: 1 });
    const { id } = await bookAt('2027-02-01T09:00:00Z');
    const act = (action) =>
      succeeds(shop.owner.api.patch(`/appointments/${id}`, { action }));
    await act('no-show');
    await standIn.api.setClock('2027-02-11T09:00:00Z');
    await standIn.api.runJobs();
    await correct({ visitsLeft: 5, lastDay: '2027-02-20' });
    await act('return-visit');
    expect(await asOwner(url)).toMatchObject({
      status: 'active',
      visitsLeft: 6,
    });
  });

  it('needs a reason, a change and a membership that is not refunded', async () => {
    const { correct, url } = await enter();
    expect(
      (await correct({ visitsLeft: 1, reason: ' ' })).body.error.fields,
    ).toHaveProperty('reason');
    expect((await correct({})).status).toBe(400);
    await succeeds(shop.owner.api.post(`${url}/refund`, {}));
    expect((await correct({ visitsLeft: 1 })).body.error.code).toBe(
      'invalid_transition',
    );
  });
});
