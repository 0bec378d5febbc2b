import * as fc from 'fast-check';
import { barbersIn, columnsOn } from '@/app/staff/calendar/data/columns';
import { api } from '@/test';
import { D, at, openDesk } from '@/test/bookings';
import { itemsOf } from '../api/base';
import { mergeCalendar, mergeQueue } from './merge';

test('a change leaves the other columns the same objects', async () => {
  const desk = await openDesk(api);
  await desk.book(at('12:00'));
  const before = await desk.calendar();
  await desk.book(at('10:00'), { staffId: desk.b.id });
  const changes = await desk.read('/changes', { since: before.revision });
  const day = [at('00:00'), at('24:00')];
  const after = mergeCalendar(before, changes, day);

  const [was, is] = [before, after].map((calendar) =>
    columnsOn(D, barbersIn(calendar), calendar, desk.salon),
  );
  expect(is[0]).toBe(was[0]);
  expect(is[1].bookings).toHaveLength(1);
  expect(mergeCalendar(after, changes, day)).toBe(after);
});

test('a queue that is partly loaded holds all that comes before its next page', () => {
  const row = (id, hour) => ({
    id: `${id}`,
    startAt: `${10 + hour}`,
    clientProfileId: null,
  });
  const order = ({ startAt, id }) => startAt + id;
  const move = fc.tuple(fc.nat(9), fc.option(fc.nat(9)));
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      let rows = [0, 1, 2, 3, 4, 5].map((id) => row(id, id));
      const cursor = order(rows[3]);
      let data = {
        pages: [0, 2].map((first) => ({
          items: rows.slice(first, first + 2),
          next: 'more',
        })),
      };
      for (const [id, hour] of moves) {
        const moved = hour === null ? [] : [row(id, hour)];
        rows = [...rows.filter((other) => other.id !== `${id}`), ...moved];
        const changes = {
          appointments: moved,
          blocks: [],
          removed: hour === null ? [`${id}`] : [],
          queued: moved.map(() => ({ id: `${id}`, queues: ['requests'] })),
          queuedClients: [{ clientProfileId: null }],
        };
        data = mergeQueue(data, changes, 'requests');
      }
      expect(itemsOf(data).map(order)).toEqual(
        rows
          .map(order)
          .filter((key) => key <= cursor)
          .sort(),
      );
    }),
    { seed: 10, numRuns: 500 },
  );
});
