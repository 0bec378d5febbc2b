import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { judgeEveryStart, scenario } from '../test/brute-force';
import { datesBetween, toIso } from '../time/dates';
import { clockAt } from '../time/zone';
import { Schedule } from './schedule';
import { ANY_TIME, checkSlot } from './slot-check';
import {
  datesInWindow,
  freeSlots,
  hasFreeSlot,
  leastBusy,
  nearestPlaces,
} from './slot-search';

describe('against a minute-by-minute check, across zones and clock changes', () => {
  const cases = fc
    .sample(scenario, { seed: 2027, numRuns: 150 })
    .map((source) => {
      const verdicts = judgeEveryStart(source);
      return {
        schedule: new Schedule(source),
        need: source.need,
        verdicts,
        free: verdicts.filter(({ refusal }) => !refusal),
        dates: datesBetween(verdicts[0].date, verdicts.at(-1).date),
      };
    });

  it('meets every kind of verdict', () => {
    const refusals = cases.flatMap(({ verdicts }) =>
      verdicts.map((v) => v.refusal),
    );
    expect(new Set(refusals).size).toBe(5);
  });

  it('gives the same verdict on every start', () => {
    for (const { schedule, need, verdicts } of cases) {
      const wrong = verdicts.filter(
        ({ staffId, start, refusal }) =>
          checkSlot(schedule.barberDayAt(staffId, start), need, start) !==
          refusal,
      );
      expect(wrong).toEqual([]);
    }
  });

  it('lists every start that can be booked, and no other', () => {
    for (const { schedule, need, free, dates } of cases) {
      const listed = dates.flatMap((date) =>
        freeSlots(schedule.on(date), need).flatMap(({ start, staffIds }) =>
          staffIds.map((staffId) => ({ staffId, start, date, refusal: null })),
        ),
      );
      expect(listed).toEqual(free.toSorted((a, b) => a.start - b.start));
    }
  });

  it('lists just the dates that have a free start', () => {
    for (const { schedule, need, free } of cases) {
      const open = datesInWindow(need.window, schedule.timeZone).filter(
        (date) => hasFreeSlot(schedule.on(date), need),
      );
      expect(open).toEqual([...new Set(free.map(({ date }) => date))].sort());
    }
  });

  it('offers every free place, nearest first', () => {
    for (const { schedule, need, verdicts, free, dates } of cases) {
      const wanted = verdicts[Math.floor(verdicts.length / 2)];
      const places = nearestPlaces(schedule, need, wanted, dates);
      const keys = (list) => list.map((p) => p.staffId + p.start).sort();
      expect(keys(places)).toEqual(keys(free));
      const distances = places.map(({ start }) =>
        Math.abs(start - wanted.start),
      );
      expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    }
  });
});

describe('in a Warsaw salon', () => {
  const daily = (...shifts) =>
    [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
      shifts.map(([open, close]) => ({ weekday, open, close })),
    );
  const scheduleOf = (workingHours, busyTimes = []) =>
    new Schedule({
      salon: {
        timeZone: 'Europe/Warsaw',
        openingHours: daily(['00:00', '24:00']),
      },
      staff: ['a', 'b'].map((id) => ({
        id,
        active: true,
        serviceIds: ['cut'],
        workingHours,
      })),
      busyTimes,
    });
  const need = (durationMin) => ({
    serviceId: 'cut',
    durationMin,
    window: ANY_TIME,
  });
  const clocks = (shifts, date, durationMin) =>
    freeSlots(scheduleOf(daily(...shifts)).on(date), need(durationMin)).map(
      ({ start }) => clockAt(start, 'Europe/Warsaw'),
    );

  it('runs a visit across ranges that touch, and not across a break', () => {
    const day = '2027-02-09';
    expect(
      clocks(
        [
          ['11:00', '11:30'],
          ['11:30', '12:00'],
        ],
        day,
        60,
      ),
    ).toEqual(['11:00']);
    expect(
      clocks(
        [
          ['11:00', '12:00'],
          ['12:30', '13:30'],
        ],
        day,
        60,
      ),
    ).toEqual(['11:00', '12:30']);
  });

  it('offers no skipped wall time, and counts real minutes', () => {
    expect(clocks([['01:30', '03:30']], '2027-03-28', 30)).toEqual([
      '01:30',
      '01:45',
      '03:00',
    ]);
  });

  it('prefers the wanted barber, then the later time, at the same distance', () => {
    const start = Date.parse('2027-02-09T09:00:00Z');
    const lunch = {
      id: 'x',
      staffId: null,
      kind: 'block',
      start,
      end: start + 900_000,
    };
    const places = nearestPlaces(
      scheduleOf(daily(['09:45', '10:30']), [lunch]),
      need(15),
      { start, staffId: 'b' },
      ['2027-02-09'],
    );
    expect(
      places.map((p) => `${p.staffId} ${toIso(p.start).slice(11, 16)}`),
    ).toEqual(['b 09:15', 'b 08:45', 'a 09:15', 'a 08:45']);
  });

  it('gives "any" barber to the least busy, and a tie to who joined first', () => {
    expect(leastBusy(['a', 'b'], new Map([['a', 1]]))).toBe('b');
    expect(leastBusy(['a', 'b'], new Map())).toBe('a');
    expect(leastBusy([], new Map())).toBeUndefined();
  });
});
