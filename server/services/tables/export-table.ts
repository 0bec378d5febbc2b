import {
  NO_NAME,
  clockAt,
  dateAt,
  priceText,
  staffWindow,
  toIso,
  type Api,
  type Locale,
  type Page,
  type QueryOf,
  type TableColumn,
} from '@barbershop/core';
import {
  headingOf,
  statusWords,
  writeRows,
  yesOrNo,
} from '@barbershop/core/tables';
import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../../context';
import {
  appointments,
  clientProfiles,
  memberships,
  services,
  staffMembers,
} from '../../models';
import {
  BY_START,
  IS_OPEN,
  ITS_BARBER,
  ITS_SERVICE,
  startKeyOf,
} from '../../models/queries/appointments';
import { NOT_ERASED } from '../../models/queries/clients';
import { findSalon } from '../../models/queries/read-salon';
import { pageOf, pastTime } from '../paging';
import type { SalonRow } from '../salon-change';
import { pastCursor } from '../search';

const ROWS_PER_PAGE = 400;

/** What a spreadsheet in that language expects. */
const SEPARATORS = { en: ',', pl: ';' };
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

interface Request extends QueryOf<Api['exportTable']> {
  locale: Locale;
}

function written<Row>(
  { items, next }: Page<Row>,
  { cursor, locale }: Request,
  columns: { [Name in TableColumn]?: (row: Row) => string | boolean | null },
) {
  const header = (Object.keys(columns) as TableColumn[]).map((column) =>
    headingOf(column, locale),
  );
  const rows = items.map((item) =>
    Object.values(columns).map((valueOf) => {
      const value = valueOf(item) ?? '';
      if (typeof value === 'string') return value;
      return yesOrNo.write(value ? 'yes' : 'no', locale);
    }),
  );
  const text = writeRows(cursor ? rows : [header, ...rows], SEPARATORS[locale]);
  return { text: cursor ? text : BYTE_ORDER_MARK + text, next };
}

async function clientsPage({ db }: Context, salon: SalonRow, request: Request) {
  const { id, salonId, searchName } = clientProfiles;
  const rows = await db
    .select()
    .from(clientProfiles)
    .where(
      and(
        eq(salonId, salon.id),
        NOT_ERASED,
        pastCursor(searchName, id, request.cursor),
      ),
    )
    .orderBy(searchName, id)
    .limit(ROWS_PER_PAGE + 1);
  const page = pageOf(rows, ROWS_PER_PAGE, (row) => [row.searchName, row.id]);
  return written(page, request, {
    name: (client) => client.name,
    phone: (client) => client.phone,
    email: (client) => client.email,
    notes: (client) => client.notes,
    blocked: (client) => client.blocked,
    mail: (client) => client.mail,
  });
}

async function bookingsPage(
  { db, clock }: Context,
  { id, timeZone, currency }: SalonRow,
  request: Request,
) {
  const { name, phone, email } = clientProfiles;
  const isComing = and(
    IS_OPEN,
    gte(appointments.startAt, toIso(staffWindow(clock.now()).earliest)),
  );
  const rows = await db
    .select({
      ...{ booking: appointments, name, phone, email },
      barber: staffMembers.name,
      service: services.name,
      plan: memberships.planSnapshot,
    })
    .from(appointments)
    .innerJoin(staffMembers, ITS_BARBER)
    .innerJoin(services, ITS_SERVICE)
    .leftJoin(
      clientProfiles,
      eq(clientProfiles.id, appointments.clientProfileId),
    )
    .leftJoin(memberships, eq(memberships.id, appointments.membershipId))
    .where(
      and(
        eq(appointments.salonId, id),
        request.kind === 'history' ? undefined : isComing,
        pastTime(BY_START, '>', request.cursor),
      ),
    )
    .orderBy(...BY_START)
    .limit(ROWS_PER_PAGE + 1);
  const page = pageOf(rows, ROWS_PER_PAGE, (row) => startKeyOf(row.booking));
  return written(page, request, {
    date: ({ booking }) => dateAt(Date.parse(booking.startAt), timeZone),
    time: ({ booking }) => clockAt(Date.parse(booking.startAt), timeZone),
    duration: ({ booking }) => String(booking.durationMin),
    barber: (row) => row.barber,
    service: (row) => row.service,
    extras: ({ booking }) =>
      booking.extras.map((each) => each.name).join(' | '),
    name: (row) => row.name ?? NO_NAME,
    phone: (row) => row.phone,
    email: (row) => row.email,
    status: ({ booking }) => statusWords.write(booking.status, request.locale),
    toPay: ({ booking }) => priceText(booking.toPayMinor, currency),
    membership: (row) => row.plan?.name ?? null,
    overtime: ({ booking }) => booking.overtime,
    notes: ({ booking }) => booking.note,
  });
}

export async function exportTable(
  context: Context,
  salonId: string,
  request: Request,
) {
  const salon = await findSalon(context.db, salonId);
  const page = request.kind === 'clients' ? clientsPage : bookingsPage;
  return page(context, salon, request);
}
