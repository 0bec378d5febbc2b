/** From a table's rows to bookings with the salon's own barbers and services. */
import { LIMITS, MINUTE, dateAt, staffWindow, toIso } from '@barbershop/core';
import { nameKey } from '@barbershop/core/name-key';
import {
  dateIn,
  orderShownBy,
  readBookingLine,
  readDate,
  type BookingLine,
  type DateOrder,
  type LineProblem,
} from '@barbershop/core/tables';
import { and, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { services, staffMembers } from '../../models';
import { barberFinder, serviceFinder } from './catalogue-names';
import type { ImportRun } from './import-run';

type ServiceRow = typeof services.$inferSelect;

export interface TableBooking extends BookingLine {
  staff: { id: string; name: string };
  services: [ServiceRow, ...ServiceRow[]];
  end: number;
}

/** The owner's choice counts only where the rows do not settle it. */
async function dateOrderOf(run: ImportRun, today: string) {
  const { table, tally, input } = run;
  const shown = new Set<DateOrder>();
  let unclear: string | undefined;
  for (const cell of new Set(table.rows.map((row) => dateIn(table, row)))) {
    await run.pause();
    const order = orderShownBy(cell);
    if (order) shown.add(order);
    else if (!unclear && readDate(cell, undefined, today) === 'date_unclear')
      unclear = cell;
  }
  if (shown.size === 1) return [...shown][0];
  tally.unclearDate = unclear ?? null;
  return input.dateOrder;
}

async function loadCatalogue({ context: { db }, salon }: ImportRun) {
  const { id, name, active, serviceIds, salonId } = staffMembers;
  const team = await db
    .select({ id, name, active, serviceIds })
    .from(staffMembers)
    .where(and(eq(salonId, salon.id), active));
  const offered = await db
    .select()
    .from(services)
    .where(eq(services.salonId, salon.id));
  const barbers = team.filter((member) => member.serviceIds.length > 0);
  const [amongBarbers, inTeam] = [barberFinder(barbers), barberFinder(team)];
  return {
    team,
    offered,
    findBarber: (cell: string) => amongBarbers(cell) ?? inTeam(cell),
    findServices: serviceFinder(offered),
  };
}

function withCatalogue(
  { tally, input }: ImportRun,
  catalogue: Awaited<ReturnType<typeof loadCatalogue>>,
  line: BookingLine,
): TableBooking | LineProblem[] {
  const problems: LineProblem[] = [];
  function ask<Item extends { id: string }>(
    what: 'barber' | 'service',
    name: string,
    items: Item[],
  ) {
    const [about, key] = [`${what}s` as const, nameKey(name)];
    const startAt = toIso(line.start);
    tally.ask({
      about,
      key,
      name,
      line: line.row.line,
      startAt,
      namesakes: [],
    });
    const chosen = items.find(({ id }) => id === input[about]?.[key]);
    const code = `${what}_${name ? 'unknown' : 'missing'}` as const;
    if (!chosen) problems.push({ code, value: name });
    return chosen;
  }

  const staff =
    catalogue.findBarber(line.barber) ??
    ask('barber', line.barber, catalogue.team);
  const [main, ...extras] = new Set(
    [line.service, ...(line.extras ? [line.extras] : [])]
      .flatMap((cell) => catalogue.findServices(cell))
      .flatMap(
        ({ name, service }) =>
          service ?? ask('service', name, catalogue.offered) ?? [],
      ),
  );
  if (!staff || !main || problems.length > 0) return problems;
  const all: TableBooking['services'] = [main, ...extras];
  const retired = all.find((service) => !service.active);
  if (retired) return [{ code: 'service_retired', value: retired.name }];
  if (extras.length > LIMITS.extraServices) return [{ code: 'extras_many' }];
  const minutes = line.durationMin ?? sumBy(all, (each) => each.durationMin);
  return { ...line, staff, services: all, end: line.start + minutes * MINUTE };
}

export async function readBookings(run: ImportRun): Promise<TableBooking[]> {
  const { context, salon, table, tally } = run;
  const { earliest, latest } = staffWindow(context.clock.now());
  const today = dateAt(context.clock.now(), salon.timeZone);
  const reading = { salon, today, dateOrder: await dateOrderOf(run, today) };
  const catalogue = await loadCatalogue(run);

  function wantedBy(line: BookingLine | LineProblem) {
    if ('code' in line) return [line];
    if (line.start < earliest) return [{ code: 'in_the_past' } as const];
    if (line.start > latest) return [{ code: 'outside_window' } as const];
    return withCatalogue(run, catalogue, line);
  }

  const bookings: TableBooking[] = [];
  for (const row of table.rows) {
    await run.pause();
    const line = readBookingLine(table, row, reading);
    const wanted = line !== 'over' && wantedBy(line);
    if (!wanted) tally.counts.leftOut++;
    else if (Array.isArray(wanted)) tally.list(row, ...wanted);
    else bookings.push(wanted);
  }
  return bookings;
}
