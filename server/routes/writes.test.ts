/** Every write in the endpoint table, tried with its request from the access table. */
import { HOUR, LIMITS, endpoints, takesKey, toIso } from '@barbershop/core';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { ACCESS } from '../test/access-table';
import { keyed } from '../test/bookings';
import { succeeds } from '../test/fixtures';
import { START_OF_TESTS, useStandIn } from '../test/stand-in';
import { findEverywhere, readTables } from '../test/tables';
import { STAFF_NOTE, pathOf, useTwoSalons } from '../test/two-salons';

const standIn = useStandIn();
const world = useTwoSalons(standIn);

const WRITES = Object.entries(endpoints)
  .filter(([, { method, access }]) => method !== 'GET' && access !== 'public')
  .flatMap(([name, endpoint]) =>
    [ACCESS[name]]
      .flat()
      .filter((rule) => !rule.status)
      .map((rule, index) => ({ name, number: index + 1, endpoint, rule })),
  );
const writeNamed = (wanted) => WRITES.find(({ name }) => name === wanted);

function send({ endpoint, rule }, extra = {}, key?) {
  const { itemId, query, body } = rule.request(world.ids, world);
  const search = new URLSearchParams({
    ...query,
    ...(!endpoint.body && extra),
  });
  return standIn.api
    .as(world.tokens[rule.callers[0]])
    .send(
      endpoint.method,
      `${pathOf(endpoint, world.ids.salon, itemId)}?${search}`,
      endpoint.body && { ...body, ...extra },
      key && keyed(key),
    );
}

/** Without what only tells open calendars to look, or counts attempts. */
async function records() {
  await standIn.api.runJobs();
  const { salons, salon_changes, attempts, ...tables } = await readTables(
    standIn.context.db,
  );
  return { ...tables, salons: salons.map(({ revision, ...salon }) => salon) };
}

const codeOf = ({ status, body }) => `${status} ${body?.error?.code}`;

/** The JSON schemas of the fields of each form that a body can take. */
function formsOf({ endpoint: { body } }) {
  const schema = body ? z.toJSONSchema(body, { io: 'input' }) : {};
  return (schema.oneOf ?? schema.anyOf ?? [schema]).map(
    ({ properties }) => properties ?? {},
  );
}
const takes = (field) => (write) =>
  formsOf(write).some((form) => field in form);

describe('an idempotency key', () => {
  it('is taken by every create of a signed-in user', () => {
    const without = WRITES.filter(
      ({ endpoint }) => endpoint.creates && !takesKey(endpoint),
    );
    expect(without.map(({ name }) => name)).toEqual([]);
  });

  // Signing out ends the token that a repeat would need.
  it.each(
    WRITES.filter(
      ({ name, endpoint }) => takesKey(endpoint) && name !== 'signOut',
    ),
  )(
    'makes $name ($number) happen once, and gives repeats its answer',
    async (write) => {
      const attempt = () => succeeds(send(write, {}, 'one'));
      const [first, simultaneous] = await Promise.all([attempt(), attempt()]);
      expect(simultaneous).toEqual(first);
      const before = await records();
      expect(await attempt()).toEqual(first);
      expect(await records()).toEqual(before);
    },
  );

  it.each(WRITES.filter(({ endpoint }) => endpoint.creates))(
    'that another request has used is refused by $name ($number)',
    async (write) => {
      const own = {
        ...writeNamed('updateMe').rule,
        callers: write.rule.callers,
      };
      await succeeds(
        send({ endpoint: endpoints.updateMe, rule: own }, {}, 'one'),
      );
      const before = await records();
      expect(codeOf(await send(write, {}, 'one'))).toBe('422 key_reused');
      expect(await records()).toEqual(before);
    },
  );

  it('keeps nothing of an erased client, and still adds them only once', async () => {
    const add = (name) => send(writeNamed('createClient'), { name }, name);
    const [erased, other] = [
      await succeeds(add('Zenon')),
      await succeeds(add('Olaf')),
    ];
    const owner = standIn.api.as(world.tokens.owner);
    await succeeds(
      owner.delete(`/salons/${world.ids.salon}/clients/${erased.id}`),
    );
    expect(codeOf(await add('Zenon'))).toBe('422 already_done');
    expect(await findEverywhere(standIn.context.db, ['Zenon'])).toEqual([]);
    expect(await succeeds(add('Olaf'))).toEqual(other);
  });

  it('keeps no text that an erased client has been edited out of', async () => {
    const owner = standIn.api.as(world.tokens.owner);
    const path = `/salons/${world.ids.salon}`;
    const seenText = 'Son of "Zenon"';
    const { id } = await succeeds(
      owner.post(`${path}/clients`, { name: 'Zenon' }),
    );
    const son = await succeeds(
      send(writeNamed('createClient'), { notes: seenText }, 'one'),
    );
    await succeeds(owner.delete(`${path}/clients/${id}`));
    const { items } = await succeeds(owner.get(`${path}/mentions`));
    const mention = items.find(({ text }) => text === son.notes);
    const reword = endpoints.rewordMention;
    await succeeds(
      owner.send(reword.method, pathOf(reword, world.ids.salon, mention.id), {
        seenText,
        text: 'A son',
      }),
    );
    expect(await findEverywhere(standIn.context.db, ['Zenon'])).toEqual([]);
  });

  it.each(['client', 'barber'])(
    'keeps nothing of a %s who deletes their account',
    async (caller) => {
      const api = standIn.api.as(world.tokens[caller]);
      await succeeds(
        api.patch('/me', { displayName: 'Zenon' }, keyed('Zenon')),
      );
      if (caller === 'barber')
        await succeeds(
          send(writeNamed('updateStaff'), { name: 'Zenon' }, 'one'),
        );
      else await succeeds(send(writeNamed('joinSalon'), {}, 'one'));
      await succeeds(send(writeNamed('changeAppointment'), {}, 'two'));
      await succeeds(api.delete('/me'));
      expect(await findEverywhere(standIn.context.db, ['Zenon'])).toEqual([]);
    },
  );

  it('is forgotten in time', async () => {
    const keysAfter = async (hours) => {
      await standIn.api.setClock(
        toIso(Date.parse(START_OF_TESTS) + hours * HOUR),
      );
      return (await records()).request_keys;
    };
    await succeeds(send(writeNamed('createClient'), {}, 'one'));
    expect(await keysAfter(LIMITS.requestKeyHours)).toHaveLength(1);
    expect(await keysAfter(LIMITS.requestKeyHours + 1)).toEqual([]);
  });
});

describe('a version', () => {
  const hasVersion = (write) => write.endpoint.edits || takes('version')(write);

  it('is taken by every edit', () => {
    const without = WRITES.filter(
      (write) => write.endpoint.method === 'PATCH' && !hasVersion(write),
    );
    expect(without.map(({ name }) => name)).toEqual([]);
  });

  it.each(WRITES.filter(hasVersion))(
    'that is not the current one stops $name ($number)',
    async (write) => {
      const before = await records();
      expect(codeOf(await send(write, { version: 999 }, 'one'))).toBe(
        '412 stale',
      );
      expect(await records()).toEqual(before);
    },
  );

  it.each(WRITES.filter(({ endpoint }) => endpoint.edits && endpoint.body))(
    'serves one of two devices in $name ($number)',
    async (write) => {
      const { version } = (await send(write, { version: 0 })).body.error
        .current;
      const answers = await Promise.all(
        ['one', 'two'].map((key) => send(write, { version }, key)),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 412]);
    },
  );

  it('that is old tells the present values only to who may edit them', async () => {
    const path = `/salons/${world.ids.salon}/blocks/${world.ids.block}`;
    const edit = async (caller) =>
      (
        await standIn.api
          .as(world.tokens[caller])
          .patch(path, { note: 'Mine', version: 0 })
      ).body.error;
    expect((await edit('barber')).current).toEqual({
      version: 1,
      note: STAFF_NOTE,
    });
    expect(await edit('colleague')).toEqual({
      code: 'forbidden',
      message: expect.any(String),
    });
  });

  it("rises when another record's edit reaches the record", async () => {
    const editBarber = (version) =>
      send(writeNamed('updateStaff'), { version });
    const { version } = (await editBarber(0)).body.error.current;
    await succeeds(send(writeNamed('createService')));
    expect(codeOf(await editBarber(version))).toBe('412 stale');
  });
});

describe('terms', () => {
  const NEVER_TRUE = { integer: -1, string: 'XXX', array: [] };

  it.each(
    WRITES.filter(
      (write) => write.endpoint.method === 'POST' && takes('terms')(write),
    ),
  )('must all hold for $name ($number)', async (write) => {
    const before = await records();
    const [{ terms }] = formsOf(write);
    let present;
    for (const [name, { type }] of Object.entries(terms.properties)) {
      const answer = await send(write, { terms: { [name]: NEVER_TRUE[type] } });
      expect(codeOf(answer), name).toBe('422 terms_changed');
      present = answer.body.error.current;
    }
    expect(await records()).toEqual(before);
    await succeeds(send(write, { terms: present }));
  });
});
