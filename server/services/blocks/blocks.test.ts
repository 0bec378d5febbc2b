import { beforeEach, expect, test } from 'vitest';
import { at, keyed, openDesk, outcome } from '../../test/bookings';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk, blocks, lunch;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  blocks = `${desk.path}/blocks`;
  lunch = {
    staffId: desk.a.id,
    startAt: at('12:00'),
    endAt: at('12:40'),
    note: 'Dentist',
  };
});

test('a block cannot be booked until it is moved or removed', async () => {
  const { api } = desk.owner;
  const { status, body: block } = await api.post(blocks, lunch);
  expect([status, block]).toEqual([
    201,
    { ...lunch, id: block.id, salonId: desk.salon.id, version: 1 },
  ]);
  const refusal = await desk.post(desk.client, at('12:30'));
  expect(refusal.status).toBe(409);
  expect(JSON.stringify(refusal.body)).not.toContain('Dentist');
  expect(await desk.starts({ staffId: desk.b.id })).toContain(at('12:00'));

  const changes = { endAt: at('12:15'), note: null };
  expect(await desk.change(`/blocks/${block.id}`, changes)).toEqual({
    ...block,
    ...changes,
    version: 2,
  });
  expect(await desk.starts()).toContain(at('12:15'));
  expect(await outcome(api.delete(`${blocks}/${block.id}`))).toBe('204');
  expect(await desk.starts()).toContain(at('12:00'));
});

test("a salon's holiday closes every column on all its days", async () => {
  await desk.block(at('00:00', '2027-02-08'), at('12:00', '2027-02-10'), null);
  expect(await desk.starts({ staffId: 'any' })).toEqual([]);
  expect((await desk.starts({ staffId: 'any', date: '2027-02-10' }))[0]).toBe(
    at('12:00', '2027-02-10'),
  );
});

test('it ends after it starts and lasts a year at most, also after a change', async () => {
  const { api } = desk.owner;
  const block = await succeeds(api.post(blocks, lunch));
  for (const endAt of [lunch.startAt, at('12:00', '2028-02-11')]) {
    for (const request of [
      api.post(blocks, { ...lunch, endAt }),
      api.patch(`${blocks}/${block.id}`, { endAt }),
    ]) {
      expect(Object.keys((await request).body.error.fields)).toEqual(['endAt']);
    }
  }
});

test('a barber manages only their own, and a client none', async () => {
  const { api } = desk.a.account;
  const own = await succeeds(api.post(blocks, lunch));
  const salons = await desk.block(at('14:00'), at('15:00'), null);
  const colleagues = await desk.block(at('16:00'), at('17:00'), desk.b.id);
  for (const { id, staffId } of [salons, colleagues]) {
    for (const request of [
      api.post(blocks, { ...lunch, staffId }),
      api.patch(`${blocks}/${own.id}`, { staffId }),
      api.patch(`${blocks}/${id}`, { staffId: desk.a.id }),
      api.delete(`${blocks}/${id}`),
    ]) {
      expect(await outcome(request)).toBe('403 forbidden');
    }
  }
  expect((await desk.read('/blocks', {}, desk.a.account)).items).toEqual([
    salons,
    own,
  ]);
  expect((await desk.read('/blocks')).items).toEqual([colleagues, salons, own]);
  expect(await outcome(desk.get('/blocks', {}, desk.client))).toBe(
    '403 forbidden',
  );
});

test("another salon's block and barber are not found", async () => {
  const other = await openDesk(standIn.api);
  const { id } = await other.block(at('12:00'), at('13:00'));
  const { api } = desk.owner;
  expect(await outcome(api.delete(`${blocks}/${id}`))).toBe('404 not_found');
  expect(
    await outcome(api.post(blocks, { ...lunch, staffId: other.a.id })),
  ).toBe('404 not_found');
});

test('a retry makes one block', async () => {
  const send = (input) => desk.owner.api.post(blocks, input, keyed('one'));
  expect((await send(lunch)).body).toEqual((await send(lunch)).body);
  expect(await outcome(send({ ...lunch, staffId: null }))).toBe(
    '422 key_reused',
  );
  expect((await desk.read('/blocks')).items).toHaveLength(1);
});

test('the list comes in pages', async () => {
  for (let made = 0; made < 51; made++)
    await desk.block(lunch.startAt, lunch.endAt);
  const first = await desk.read('/blocks');
  const second = await desk.read('/blocks', { cursor: first.next });
  expect(
    new Set([...first.items, ...second.items].map(({ id }) => id)).size,
  ).toBe(51);
  expect(second.items).toHaveLength(1);
});
