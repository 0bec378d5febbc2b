import { SLOT_STEP, clockAt, dateAt, formatDate } from '@barbershop/core';
import type { LineProblem } from '@barbershop/core/tables';
import { chunk, groupBy } from 'es-toolkit/array';
import { Refusal } from '../../errors';
import { bookMany, judgeMany, type Verdict } from '../appointments/book-many';
import { findBookedAlready } from './booked-already';
import { Balances, isClientClear, takeClient } from './booking-clients';
import { inSteps, type ImportRun, type Step } from './import-run';
import { readBookings, type TableBooking } from './read-bookings';

const ROWS_PER_STEP = 30;

/** As in the table, but a booking between quarter hours follows the one whose end it starts at. */
function inBookingOrder(day: TableBooking[]): TableBooking[] {
  const byEnd = groupBy(day, ({ staff, end }) => `${staff.id} ${end}`);
  const ordered = new Set<TableBooking>();
  function place(booking: TableBooking) {
    const { staff, start } = booking;
    const [before] = byEnd[`${staff.id} ${start}`] ?? [];
    if (before && start % SLOT_STEP !== 0 && !ordered.has(before))
      place(before);
    ordered.add(booking);
  }
  day.forEach(place);
  return [...ordered];
}

function problemOf({ refusal, overtime }: Verdict, { staff }: TableBooking) {
  if (!refusal) return undefined;
  const code = overtime ? 'needs_overtime' : refusal;
  return { code, value: staff.name } satisfies LineProblem;
}

function factsOf({ salon, locale }: ImportRun, booking: TableBooking) {
  const { start, client, services, staff } = booking;
  const date = formatDate(dateAt(start, salon.timeZone), locale, 'EEE d MMM');
  return [
    `${date} ${clockAt(start, salon.timeZone)}`,
    client?.name,
    services.map(({ name }) => name).join(' + '),
    staff.name,
  ];
}

const wantedOf = ({ input }: ImportRun, booking: TableBooking) => ({
  ...booking,
  clientProfileId: null,
  staffId: booking.staff.id,
  overtime: booking.overtime || input.overtime,
});

/** `unwritten` are the bookings that a preview has accepted for the same day. */
async function thoseThatFit(
  run: ImportRun,
  { db, change }: Step,
  batch: TableBooking[],
  unwritten: TableBooking[],
) {
  const { context, tally } = run;
  const stateOf = await findBookedAlready(run, db, batch);
  const fresh = batch.filter((booking) => {
    const state = stateOf(booking);
    if (state === 'there') tally.existing(booking);
    if (state === 'changed')
      tally.list(booking.row, { code: 'booking_changed' });
    return !state && isClientClear(run, booking);
  });
  if (fresh.length === 0) return [];
  const verdicts = await judgeMany(
    db,
    change?.salon ?? run.salon,
    context.clock.now(),
    [...unwritten, ...fresh].map((booking) => wantedOf(run, booking)),
  );
  return verdicts.slice(unwritten.length).flatMap((verdict, index) => {
    const booking = fresh[index];
    const problem = booking && problemOf(verdict, booking);
    if (verdict.overtime && !booking?.overtime) tally.offers.overtime++;
    if (problem) tally.list(booking.row, problem);
    return booking && !problem ? booking : [];
  });
}

export async function importBookings(run: ImportRun): Promise<void> {
  const { salon, actor, tally, clients } = run;
  if (salon.closedAt) throw new Refusal('salon_closed');
  const days = groupBy(await readBookings(run), ({ date }) => date);
  const batches: TableBooking[][] = [];
  // The earliest days come first, since a membership's visits may not last for all.
  for (const date of Object.keys(days).sort()) {
    await run.pause();
    batches.push(...chunk(inBookingOrder(days[date] ?? []), ROWS_PER_STEP));
  }

  // A preview writes nothing, so it has to remember what its earlier steps took.
  const previewed = {
    bookings: [] as TableBooking[],
    balances: new Balances(run),
  };

  await inSteps(run, batches, async (batch, step) => {
    const { db, change } = step;
    const people = batch.flatMap(({ client }) => client ?? []);
    await clients.load(db, salon.id, people);
    const earlier = previewed.bookings.filter(
      ({ date }) => date === batch[0]?.date,
    );
    const fitting = await thoseThatFit(run, step, batch, earlier);
    const clientIds = fitting.map((booking) => takeClient(run, booking));
    const balances = change ? new Balances(run) : previewed.balances;
    await balances.load(
      db,
      clientIds.flatMap((id) => id ?? []),
    );

    const wanted = fitting.map((booking, index) => {
      const clientProfileId = clientIds[index] ?? null;
      const membershipId = balances.reserve(booking, clientProfileId);
      tally.added(booking, () => factsOf(run, booking));
      // The table's amount leaves out what its membership paid for.
      const isUncovered = booking.prepaid && !membershipId;
      const toPayMinor = isUncovered ? undefined : booking.toPayMinor;
      return {
        ...wantedOf(run, booking),
        clientProfileId,
        membershipId,
        toPayMinor,
      };
    });
    if (change) {
      await clients.save(change);
      await bookMany(change, actor.staffId, wanted);
    } else previewed.bookings = [...earlier, ...fitting];
  });
}
