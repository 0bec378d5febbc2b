/** Two salons with a record of every kind, and everyone who might ask for one. */
import { beforeEach } from 'vitest';
import { connectPayouts } from './commerce';
import {
  addClient,
  addPlan,
  book,
  grantMembership,
  hireBarber,
  joinAsClient,
  mailedCode,
  openSalon,
  succeeds,
} from './fixtures';
import { readTables, restoreTables } from './tables';

export const STAFF_NOTE = 'Only staff may read this';

/** Everything is barber A's and the one client's. */
async function busySalon(api) {
  const shop = await openSalon(api);
  const { salon, owner, a } = shop;
  const path = `/salons/${salon.id}`;
  const namesake = await addClient(shop, { name: 'Celina Client' });
  const client = await joinAsClient(api, salon);
  const duplicates = await succeeds(owner.api.get(`${path}/duplicates`));
  const clientProfileId = client.clientProfile.id;
  await connectPayouts(shop);
  await succeeds(
    owner.api.patch(`${path}/clients/${clientProfileId}`, {
      notes: STAFF_NOTE,
    }),
  );
  const membership = await grantMembership(shop, clientProfileId);
  const request = await book(client, shop, '2027-02-09T09:00:00Z');
  await succeeds(
    owner.api.patch(`/appointments/${request.id}`, {
      action: 'edit',
      note: STAFF_NOTE,
    }),
  );
  const ended = await book(owner, shop, '2027-02-01T08:00:00Z', {
    clientProfileId,
  });
  const stranded = await book(owner, shop, '2027-02-10T09:00:00Z', {
    clientProfileId,
  });
  const block = await succeeds(
    owner.api.post(`${path}/blocks`, {
      staffId: a.id,
      startAt: stranded.startAt,
      endAt: stranded.endAt,
      note: STAFF_NOTE,
    }),
  );
  const erased = await succeeds(
    owner.api.post(`${path}/clients`, { name: 'May Read' }),
  );
  await succeeds(owner.api.delete(`${path}/clients/${erased.id}`));
  const mentions = await succeeds(owner.api.get(`${path}/mentions`));
  const ids = {
    salon: salon.id,
    barber: a.id,
    service: shop.cut.id,
    client: clientProfileId,
    namesake: namesake.id,
    duplicate: duplicates.items[0].id,
    plan: (await addPlan(shop)).id,
    membership: membership.id,
    request: request.id,
    ended: ended.id,
    stranded: stranded.id,
    block: block.id,
    mention: mentions.items[0].id,
  };
  return { ...shop, client, ids };
}

async function twoSalons(api) {
  const [home, other] = await Promise.all([busySalon(api), busySalon(api)]);
  const fellowClient = await joinAsClient(api, home.salon);
  const frontDesk = await hireBarber(home, { frontDesk: true });
  const deactivated = await hireBarber(home);
  await succeeds(
    home.owner.api.patch(`/salons/${home.salon.id}/staff/${deactivated.id}`, {
      active: false,
    }),
  );
  await api.runJobs();
  const newcomer = 'newcomer@example.com';
  return {
    ids: home.ids,
    inviteCode: home.salon.inviteCode,
    otherIds: other.ids,
    staffEmails: [
      home.owner.email,
      home.a.email,
      home.b.email,
      frontDesk.email,
      deactivated.email,
    ],
    newcomer: { email: newcomer, code: await mailedCode(api, newcomer) },
    returner: {
      email: home.client.email,
      code: await mailedCode(api, home.client.email),
    },
    tokens: {
      nobody: undefined,
      client: home.client.token,
      fellowClient: fellowClient.token,
      barber: home.a.account.token,
      colleague: home.b.account.token,
      frontDesk: frontDesk.account.token,
      deactivated: deactivated.account.token,
      owner: home.owner.token,
      otherClient: other.client.token,
      otherBarber: other.a.account.token,
      otherOwner: other.owner.token,
    },
  };
}

/** Built once and put back for each test, with the key that signed its tokens. */
export function useTwoSalons(standIn) {
  const world = {};
  let signingKey;
  beforeEach(async () => {
    const { api, context } = standIn;
    if (!signingKey) {
      Object.assign(world, await twoSalons(api));
      world.tables = await readTables(context.db);
      signingKey = context.signingKey;
    }
    context.signingKey = signingKey;
    await restoreTables(context.db, world.tables);
  });
  return world;
}

export const pathOf = (endpoint, salonId, itemId) =>
  endpoint.path.replace(/:\w+/g, (name) =>
    name === ':salonId' ? salonId : itemId,
  );
