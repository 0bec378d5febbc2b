/** Random salons, and the slot rules applied to them minute by minute. */
import fc from 'fast-check';
import { DAY, MINUTE, wallClock, zonedInstant } from './wall-clock';

const STEP = 15 * MINUTE;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const STAFF_IDS = ['a', 'b', 'c'];

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const mostly = (usual, rare) =>
  fc.oneof({ weight: 5, arbitrary: usual }, { weight: 1, arbitrary: rare });

const clockOf = (minute) =>
  minute === 1440
    ? '24:00'
    : new Date(minute * MINUTE).toISOString().slice(11, 16);

/** Edges lean to the small hours, where clocks change. */
const edge = fc.oneof(
  fc.constantFrom(0, 1440),
  between(0, 16).map((quarters) => quarters * 15),
  between(0, 288).map((fives) => fives * 5),
);

/** Cuts the day at some edges and keeps most pieces, so that some touch. */
const hoursOn = (weekday) =>
  fc
    .uniqueArray(
      fc.tuple(edge, mostly(fc.constant(true), fc.constant(false))),
      {
        selector: ([minute]) => minute,
        minLength: 3,
        maxLength: 6,
      },
    )
    .map((cuts) =>
      cuts
        .sort(([a], [b]) => a - b)
        .flatMap(([open, isKept], index) =>
          isKept && cuts[index + 1]
            ? [
                {
                  weekday,
                  open: clockOf(open),
                  close: clockOf(cuts[index + 1][0]),
                },
              ]
            : [],
        ),
    );

const ALWAYS = WEEKDAYS.map((weekday) => ({
  weekday,
  open: '00:00',
  close: '24:00',
}));

const weeklyHours = fc.oneof(
  fc.constant(ALWAYS),
  fc.tuple(...WEEKDAYS.map(hoursOn)).map((days) => days.flat().reverse()),
);

const barber = (id) =>
  fc.record({
    id: fc.constant(id),
    active: mostly(fc.constant(true), fc.constant(false)),
    serviceIds: mostly(fc.constant(['cut']), fc.constant(['shave'])),
    workingHours: weeklyHours,
  });

const busyTimeNear = (instant) =>
  fc
    .tuple(
      mostly(fc.constantFrom(...STAFF_IDS), fc.constant(null)),
      between(-288, 576),
      between(3, 48),
      fc.boolean(),
    )
    .map(([staffId, offset, length, isBlock]) => {
      const start = Math.floor(instant / STEP) * STEP + offset * 5 * MINUTE;
      const kind = isBlock || !staffId ? 'block' : 'appointment';
      return { staffId, kind, start, end: start + length * 5 * MINUTE };
    });

/** A salon and a visit, with a window of up to two days around a clock change. */
export const scenario = zonedInstant.chain(({ zone, instant }) =>
  fc.record({
    salon: fc.record({
      timeZone: fc.constant(zone),
      openingHours: weeklyHours,
    }),
    staff: fc.tuple(...STAFF_IDS.map(barber)),
    busyTimes: fc
      .array(busyTimeNear(instant), { maxLength: 20, size: 'max' })
      .map((busyTimes) =>
        busyTimes.map((busy, index) => ({ ...busy, id: `${index}` })),
      ),
    need: fc.record({
      serviceId: fc.constant('cut'),
      durationMin: between(3, 48).map((fives) => fives * 5),
      appointmentId: fc.constantFrom(undefined, '0'),
      window: fc.record({
        earliest: between(0, 1440).map((minutes) => instant - minutes * MINUTE),
        latest: between(0, 1440).map((minutes) => instant + minutes * MINUTE),
      }),
    }),
  }),
);

/**
 * The furthest that the wall clock has got by each minute. When clocks go back
 * it stands still: a barber whose day has ended does not start again.
 */
function readings(zone, from, to) {
  const furthest = new Map();
  let latest = '';
  for (let quarter = from; quarter < to; quarter += STEP) {
    const wall = Date.parse(`${wallClock(quarter, zone)}Z`);
    for (let minute = 0; minute < STEP; minute += MINUTE) {
      const reading = new Date(wall + minute).toISOString().slice(0, 16);
      if (reading > latest) latest = reading;
      furthest.set(quarter + minute, latest);
    }
  }
  return furthest;
}

function isWithin(hours, reading) {
  const [date, clock] = reading.split('T');
  const weekday = new Date(date).getUTCDay() || 7;
  return hours.some(
    (range) =>
      range.weekday === weekday && range.open <= clock && clock < range.close,
  );
}

/** Every quarter hour in and around the window, for each barber, with its verdict. */
export function judgeEveryStart({ salon, staff, busyTimes, need }) {
  const { earliest, latest } = need.window;
  const first = Math.floor(earliest / STEP) * STEP - 2 * STEP;
  const last = latest + 2 * STEP;
  const readingAt = readings(salon.timeZone, first - DAY / 8, last + DAY / 4);
  const dateAt = (minute) => readingAt.get(minute).slice(0, 10);

  return staff.flatMap((member) => {
    const isWorking = new Map(
      [...readingAt].map(([minute, reading]) => [
        minute,
        isWithin(salon.openingHours, reading) &&
          isWithin(member.workingHours, reading),
      ]),
    );
    const inTheWay = busyTimes.filter(
      ({ id, staffId }) =>
        id !== need.appointmentId && (staffId ?? member.id) === member.id,
    );
    const isHeld = (minute) =>
      inTheWay.some(({ start, end }) => start <= minute && minute < end);

    function verdictOn(start) {
      if (!member.active || !member.serviceIds.includes(need.serviceId)) {
        return 'staff_unavailable';
      }
      if (start < earliest || start > latest) return 'outside_window';
      const minutes = Array.from(
        { length: need.durationMin },
        (_, minute) => start + minute * MINUTE,
      );
      const fits = (minute) =>
        isWorking.get(minute) && dateAt(minute) === dateAt(start);
      if (!minutes.every(fits)) return 'outside_hours';
      return minutes.some(isHeld) ? 'slot_taken' : null;
    }

    const verdicts = [];
    for (let start = first; start <= last; start += STEP) {
      const date = dateAt(start);
      verdicts.push({
        staffId: member.id,
        start,
        date,
        refusal: verdictOn(start),
      });
    }
    return verdicts;
  });
}
