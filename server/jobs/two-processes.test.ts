import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  connectPayouts,
  DECLINED_CARD,
  openShop,
  pay,
  readMembership,
  requestCut,
  sellAtDesk,
  soldCount,
  startPurchase,
} from '../test/commerce';
import { joinAsClient, succeeds } from '../test/fixtures';
import {
  describeWithPostgres,
  scratchPostgres,
  startServerProcess,
} from '../test/processes';
import { START_OF_TESTS } from '../test/stand-in';

describeWithPostgres('two processes on one database', () => {
  let database;
  let servers = [];
  const onBoth = (act) => Promise.all(servers.map(({ api }) => act(api)));
  const setClocks = (now) => onBoth((api) => api.setClock(now));
  const runJobs = () => onBoth((api) => api.runJobs());

  beforeAll(async () => {
    database = await scratchPostgres();
    servers = await Promise.all(
      [1, 2].map(() => startServerProcess({ database: database.url })),
    );
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database?.drop();
  });

  test('send each notification once on each channel', async () => {
    await setClocks(START_OF_TESTS);
    const shop = await openShop(servers[0].api);
    const clients = [shop.client];
    while (clients.length < 6)
      clients.push(await joinAsClient(servers[0].api, shop.salon));
    await Promise.all(
      clients.map(async (client, hour) => {
        await succeeds(sellAtDesk({ ...shop, client }));
        const desk = { api: servers[hour % 2].api.as(shop.owner.token) };
        for (const barber of [shop.a, shop.b]) {
          for (const minute of ['00', '30']) {
            const startAt = `2027-02-26T1${hour}:${minute}:00Z`;
            await succeeds(
              requestCut({ ...shop, a: barber, client: desk }, startAt, {
                clientProfileId: client.clientProfile.id,
              }),
            );
          }
        }
      }),
    );
    await runJobs();
    await setClocks('2027-02-25T17:00:00Z');
    await Promise.all([runJobs(), runJobs(), runJobs()]);

    // Four bookings, their four reminders, and one for the membership.
    for (const { user, email } of clients) {
      const pushes = (await onBoth((api) => api.pushes(user.id))).flat();
      const mails = (await onBoth((api) => api.mail(email))).flat();
      expect(pushes).toHaveLength(9);
      expect(new Set(pushes.map(({ kind, refId }) => kind + refId)).size).toBe(
        9,
      );
      expect(
        mails.filter(({ subject }) => subject.startsWith('Sharp Corner: ')),
      ).toHaveLength(9);
    }
    for (const server of servers)
      expect(server.output()).not.toContain('"error"');
  });

  test('take one payment once, whichever of them is paid and told', async () => {
    await setClocks(START_OF_TESTS);
    const shop = await openShop(servers[0].api);
    await connectPayouts(shop);
    const { membership, clientSecret } = await succeeds(startPurchase(shop));
    await pay(servers[1].api, clientSecret, DECLINED_CARD);
    await onBoth((api) => pay(api, clientSecret));
    await runJobs();
    expect(await readMembership(shop.client, membership)).toMatchObject({
      status: 'active',
      payment: { status: 'succeeded' },
    });
    expect(await soldCount(shop)).toBe(1);
  });

  test('wake an app that waits on the one that did not send', async () => {
    await setClocks(START_OF_TESTS);
    const shop = await openShop(servers[0].api);
    const waiting = onBoth((api) =>
      succeeds(api.as(shop.owner.token).get('/me/pushes?since=0')),
    );
    await succeeds(requestCut(shop));
    for (const { items } of await waiting)
      expect(items).toMatchObject([{ title: 'New booking request' }]);
  });
});
