import { HOUR, MINUTE, QUEUES, endpoints, toIso } from '@barbershop/core';
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { http } from '@/services/http';
import { NOW, addClient, api } from '@/test';
import { TODAY, at, openDesk } from '@/test/bookings';
import { sessionOpened } from '../session';
import { createStore } from '..';
import { api as cache, baseQuery, itemsOf } from '../api/base';
import { QUEUE_LISTS, calendarApi } from '../api/calendar';
import { salonsApi } from '../api/salons';
import { nextPoll, pollAnswered } from './position';

const RUNS = Number(process.env.FOLLOWING_RUNS ?? 3);
const TOMORROW = '2027-02-02';
const STARTS = [TODAY, TOMORROW, '2027-02-03'].flatMap((date) =>
  ['10:00', '10:30', '11:30', '12:00', '13:00', '15:00'].map((clock) =>
    at(clock, date),
  ),
);

/** The app's store for one member of staff, with everything open that follows changes. */
async function openDevice(desk, account, sheetIds) {
  const salonId = desk.salon.id;
  const store = createStore();
  const { dispatch, getState } = store;
  const send = (endpoint, request) =>
    baseQuery(
      { endpoint, request },
      { ...store, signal: new AbortController().signal },
    );
  dispatch(sessionOpened({ token: account.token, userId: account.user.id }));

  async function poll(position = getState().position) {
    const request = nextPoll(salonId, position);
    dispatch(
      pollAnswered(
        request,
        (await send(endpoints.waitForChanges, request)).data,
      ),
    );
  }

  const reads = [
    ...[TODAY, TOMORROW].map((to) => [
      'getCalendar',
      { salonId, query: { from: TODAY, to } },
    ]),
    ['getWorkload', { salonId }],
    ...QUEUES.map((queue) => [QUEUE_LISTS[queue], { salonId }]),
    ...sheetIds.map((appointmentId) => ['getBooking', { appointmentId }]),
  ];
  const read = ([name, request]) =>
    dispatch(
      calendarApi.endpoints[name].initiate(request, { forceRefetch: true }),
    );
  await dispatch(salonsApi.endpoints.listMySalons.initiate());
  await poll();
  await Promise.all(reads.map(read));

  // A calendar keeps the revision that it was read at, and the sheet times its own Undo.
  const shown = ({ data, error }) =>
    error?.code ??
    (data.pages
      ? { items: itemsOf(data) }
      : { ...data, revision: undefined, undoableUntil: undefined });

  async function expectFresh() {
    for (const [name, request] of reads) {
      const fresh = shown(
        await send(endpoints[name] ?? endpoints.getAppointment, request),
      );
      const select = calendarApi.endpoints[name].select(request);
      await waitFor(() =>
        expect([name, shown(select(getState()))]).toEqual([name, fresh]),
      );
    }
  }

  return {
    ...store,
    send,
    poll,
    expectFresh,
    reread: () => Promise.all(reads.map(read)),
  };
}

/** Each gives an endpoint and a request, from `pick`'s choices. Many are refused, which is part of the test. */
function actionsIn(
  { salon, a, b, cut },
  { bookings, blocks, clients, covered },
  pick,
) {
  const salonId = salon.id;
  const place = () => ({ startAt: pick(STARTS), staffId: pick([a.id, b.id]) });
  const act = (body) => [
    endpoints.changeAppointment,
    { appointmentId: pick(bookings), body },
  ];
  const book = (whom) => () => [
    endpoints.createAppointment,
    { body: { salonId, serviceId: cut.id, ...place(), ...whom() } },
  ];
  const on =
    (endpoint, ids, body = () => undefined) =>
    () => [endpoint, { salonId, itemId: pick(ids), body: body() }];
  const hour = ({ startAt } = place()) => ({
    staffId: pick([a.id, b.id, null]),
    startAt,
    endAt: toIso(Date.parse(startAt) + 2 * HOUR),
  });
  const name = () => ({ name: pick(['Ada', 'Ben', 'Cyd']) });
  const often = [
    book(() => ({ clientProfileId: pick(clients) })),
    book(() => ({ clientProfileId: clients[0], ...covered })),
    book(() => ({ noName: true })),
    () => act({ action: 'reschedule', ...place() }),
    () => act({ action: 'reschedule', ...place() }),
    () => act({ action: 'cancel', reason: 'Ill' }),
    () => act({ action: 'confirm' }),
    () => act({ action: pick(['complete', 'no-show']) }),
    () => act({ action: pick(['undo', 'arrive', 'called']) }),
    () => [
      endpoints.delayAppointment,
      { appointmentId: pick(bookings), body: { minutes: 45, overtime: true } },
    ],
    on(endpoints.createBlock, [''], hour),
    on(endpoints.updateBlock, blocks, hour),
    on(endpoints.deleteBlock, blocks),
    on(endpoints.updateClient, clients, () =>
      pick([
        name(),
        { phone: pick(['600100200', '600100300']) },
        { notes: 'Tea' },
      ]),
    ),
  ];
  const seldom = [
    on(endpoints.eraseClient, clients.slice(1)),
    on(endpoints.updateService, [cut.id], name),
    on(endpoints.updateStaff, [a.id], name),
    on(endpoints.setDatedHours, [''], () => ({
      staffId: a.id,
      date: TOMORROW,
      ranges: pick([[], null]),
    })),
  ];
  return [...often, ...often, ...seldom];
}

async function openSalonWithDevices() {
  await api.setClock(NOW);
  const desk = await openDesk(api);
  await desk.change(`/staff/${desk.b.id}`, { frontDesk: true });
  const walkIn = await addClient(desk);
  const covered = await desk.cover();
  const seeded = [
    await desk.book(at('10:00', TODAY), { staffId: desk.b.id }),
    await desk.book(at('11:30', TODAY), { clientProfileId: walkIn.id }),
    await desk.request(at('12:00', TOMORROW), covered),
    await desk.request(at('15:00', TOMORROW)),
  ].map(({ id }) => id);
  const known = {
    bookings: [...seeded],
    blocks: [(await desk.block(at('17:00', TODAY), at('18:00', TODAY))).id],
    clients: [desk.client.clientProfile.id, walkIn.id],
    covered,
  };
  const devices = [];
  for (const account of [desk.owner, desk.b.account, desk.a.account])
    devices.push(await openDevice(desk, account, seeded.slice(1, 3)));
  const bystander = await addClient(desk, { name: 'Bystander' });
  let notes = 0;
  // A poll with nothing to tell would be held.
  const nudge = () =>
    desk.change(`/clients/${bystander.id}`, { notes: `${notes++}` });
  return { desk, known, devices, nudge };
}

const step = fc.record({
  choices: fc.array(fc.noBias(fc.nat(1_000_000)), {
    minLength: 8,
    maxLength: 8,
  }),
  minutes: fc.constantFrom(0, 0, 15, 45),
  /** The owner's, the front desk's, the barber's, or one that is not watched. */
  actor: fc.constantFrom(0, 1, 2, 3, 3),
  polls: fc.array(
    fc.oneof(
      { weight: 14, arbitrary: fc.constant('missed') },
      { weight: 5, arbitrary: fc.constantFrom('answered', 'reconnected') },
      { weight: 1, arbitrary: fc.constant('restarted') },
    ),
    { minLength: 3, maxLength: 3 },
  ),
});

test(
  "after any actions, missed polls and reconnections, each role's cache equals a fresh read",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 25, maxLength: 25 }),
        async (steps) => {
          const { desk, known, devices, nudge } = await openSalonWithDevices();
          const actors = [...devices, await openDevice(desk, desk.owner, [])];
          let [now, accepted] = [Date.parse(NOW), 0];
          for (const { choices, minutes, actor, polls } of steps) {
            await api.setClock(toIso((now += minutes * MINUTE)));
            const left = [...choices];
            const pick = (options) => options[left.pop() % options.length];
            const [endpoint, request] = pick(actionsIn(desk, known, pick))();
            const { data, error } = await actors[actor].send(endpoint, request);
            if (!error) accepted++;
            if (data && endpoint === endpoints.createAppointment)
              known.bookings.push(data.id);
            if (data && endpoint === endpoints.createBlock)
              known.blocks.push(data.id);

            for (const [index, device] of devices.entries()) {
              if (polls[index] === 'missed') continue;
              await nudge();
              if (polls[index] === 'reconnected')
                device.dispatch(cache.internalActions.onOnline());
              await device.poll(
                polls[index] === 'restarted' ? null : undefined,
              );
              await device.expectFresh();
            }
          }
          await nudge();
          for (const device of devices)
            await device.poll().then(device.expectFresh);
          expect(accepted).toBeGreaterThan(5);
        },
      ),
      {
        seed: 10,
        numRuns: RUNS,
        endOnFailure: true,
      },
    ),
  RUNS * 60_000,
);

test('a change is not lost to a read that was made before it and arrives after it', async () => {
  const { desk, devices } = await openSalonWithDevices();
  const [owner] = devices;
  const heldBack = [];
  const holding = http.interceptors.response.use((response) =>
    response.config.url.endsWith('/changes')
      ? response
      : new Promise((resolve) => heldBack.push(() => resolve(response))),
  );
  const reading = owner.reread();
  await waitFor(() => expect(heldBack).toHaveLength(9));
  http.interceptors.response.eject(holding);
  await desk.request(at('13:00', TOMORROW));
  await owner.poll();
  heldBack.forEach((release) => release());
  await reading;
  await owner.expectFresh();
});
