import { endpoints } from '@barbershop/core';
import { describe, expect, it } from 'vitest';
import { ACCESS, CLIENTS, MEMBERS } from '../test/access-table';
import { useStandIn } from '../test/stand-in';
import { readTables, restoreTables } from '../test/tables';
import { STAFF_NOTE, pathOf, useTwoSalons } from '../test/two-salons';
import { routes } from '.';

const standIn = useStandIn();
const world = useTwoSalons(standIn);

function requestOf(endpoint, rule, ids) {
  const { itemId, query, body } = rule.request(ids, world);
  const path = pathOf(endpoint, ids.salon, itemId);
  return [endpoint.method, `${path}?${new URLSearchParams(query)}`, body];
}

const call = (caller, request) =>
  standIn.api.as(world.tokens[caller]).send(...request);

async function expectNoChange() {
  const withoutRevisions = ({ salons, ...tables }) => ({
    ...tables,
    salons: salons.map(({ revision, ...salon }) => salon),
  });
  expect(withoutRevisions(await readTables(standIn.context.db))).toEqual(
    withoutRevisions(world.tables),
  );
}

/** Outsiders must not learn that a salon's record exists; insiders may be told no. */
function refusalsFor(caller, endpoint, rule) {
  if (caller === 'nobody') return [401];
  if (rule.others?.[caller]) return [rule.others[caller]];
  if (['/salons', '/salons/join'].includes(endpoint.path)) return [403];
  return MEMBERS.includes(caller) ? [403, 404] : [404];
}

/** What no answer to this caller may hold. */
function secretsFrom(caller, name) {
  const { ids, otherIds, staffEmails } = world;
  const { salon, ...homeRecords } = ids;
  const { salon: otherSalon, ...otherRecords } = otherIds;
  const column = [ids.request, ids.ended, ids.stranded, ids.block];
  return [
    ...Object.values(MEMBERS.includes(caller) ? otherRecords : []),
    ...Object.values(
      caller.startsWith('other') || caller === 'deactivated' ? homeRecords : [],
    ),
    ...(caller === 'colleague' ? column : []),
    ...(caller === 'fellowClient'
      ? [...column, ids.client, ids.membership]
      : []),
    ...(CLIENTS.includes(caller) ? staffEmails : []),
    ...(CLIENTS.includes(caller) && name !== 'exportMe' ? [STAFF_NOTE] : []),
  ];
}

it('has a route and a row in the access table for every endpoint', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(endpoints).sort());
  expect(new Set(routes.map(({ endpoint }) => endpoint))).toEqual(
    new Set(Object.values(endpoints)),
  );
});

describe.each(Object.keys(ACCESS))('%s', (name) => {
  const endpoint = endpoints[name];

  async function refusesOthers(rule) {
    const request = requestOf(endpoint, rule, world.ids);
    for (const caller of Object.keys(world.tokens)) {
      if (rule.callers.includes(caller)) continue;
      const { status } = await call(caller, request);
      expect
        .soft(status, `as ${caller}`)
        .toBeOneOf(refusalsFor(caller, endpoint, rule));
    }
  }

  async function refusesForeignIds(rule) {
    const original = JSON.stringify(requestOf(endpoint, rule, world.ids));
    for (const [kind, id] of Object.entries(world.otherIds)) {
      const request = requestOf(endpoint, rule, { ...world.ids, [kind]: id });
      if (JSON.stringify(request) === original) continue;
      const [caller] = rule.callers;
      const { status } = await call(caller, request);
      const isInPath = kind === 'salon' && endpoint.path.includes(':salonId');
      const expected = isInPath ? 404 : (rule.foreign ?? 404);
      expect.soft(status, `with another salon's ${kind}`).toBe(expected);
    }
  }

  async function serves(caller, rule) {
    const { status, body } = await call(
      caller,
      requestOf(endpoint, rule, world.ids),
    );
    const success = endpoint.response ? (endpoint.creates ? 201 : 200) : 204;
    expect(status, `as ${caller}: ${JSON.stringify(body?.error)}`).toBe(
      rule.status ?? success,
    );
    if (rule.status || !endpoint.response) return;
    // Parsing drops unknown fields, so an answer that has any comes out different.
    expect.soft(body, `as ${caller}`).toEqual(endpoint.response.parse(body));
    const leaks = secretsFrom(caller, name).filter((secret) =>
      JSON.stringify(body).includes(secret),
    );
    expect.soft(leaks, `as ${caller}`).toEqual([]);
  }

  it('serves just who may call it, with no field beyond its schema', async () => {
    const rules = [ACCESS[name]].flat();
    for (const rule of rules) {
      await refusesOthers(rule);
      await refusesForeignIds(rule);
    }
    await expectNoChange();
    for (const rule of rules) {
      for (const caller of rule.callers) {
        await serves(caller, rule);
        if (endpoint.method !== 'GET')
          await restoreTables(standIn.context.db, world.tables);
      }
    }
  });
});
