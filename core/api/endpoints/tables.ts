import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import * as field from '../fields';

export const TABLE_LIMITS = { megabytes: 5, rows: 20_000, columns: 200 };
export const TABLE_BYTES = TABLE_LIMITS.megabytes * 2 ** 20;

const PERSON_COLUMNS = [
  'name',
  'firstName',
  'lastName',
  'phone',
  'otherPhone',
  'email',
] as const;

/** What a column can mean in each kind of table. */
export const TABLE_COLUMNS = {
  clients: [...PERSON_COLUMNS, 'notes', 'blocked', 'mail'],
  bookings: [
    'date',
    'time',
    'barber',
    'service',
    ...PERSON_COLUMNS,
    'extras',
    'end',
    'duration',
    'toPay',
    'membership',
    'status',
    'overtime',
    'notes',
  ],
} as const;

export type TableKind = keyof typeof TABLE_COLUMNS;
export type TableColumn = (typeof TABLE_COLUMNS)[TableKind][number];

const tableColumn = z.enum([
  ...TABLE_COLUMNS.clients,
  ...TABLE_COLUMNS.bookings,
]);

/** By a question's `key`. */
const answers = <Answer extends z.ZodType>(answer: Answer) =>
  z.record(z.string(), answer).optional();

const importInput = z.object({
  kind: z.enum(['clients', 'bookings']),
  text: z.string(),
  preview: z.boolean().optional(),
  /** What each column means, from the left; null leaves one out. */
  columns: z.array(tableColumn.nullable()).max(TABLE_LIMITS.columns).optional(),
  hasHeader: z.boolean().optional(),
  dateOrder: z.enum(['day-first', 'month-first']).optional(),
  barbers: answers(field.id),
  services: answers(field.id),
  clients: answers(z.union([field.id, z.literal('new')])),
  /** Books the rows that need only overtime. */
  overtime: z.boolean().optional(),
  /** Books each row on a membership of its client, where one covers it. */
  useMemberships: z.boolean().optional(),
  /** Fills the empty fields of clients who are there already. */
  fillIn: z.boolean().optional(),
});

const importQuestion = z.object({
  /** The field of the request that takes the answer. */
  about: z.enum(['barbers', 'services', 'clients']),
  key: z.string(),
  /** As the table has it. */
  name: z.string(),
  /** The first line concerned, its start, and how many there are. */
  line: z.int(),
  startAt: z.string(),
  lines: z.int(),
  /** The clients who have the name. */
  namesakes: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
      createdAt: z.string(),
    }),
  ),
});

const importReport = z.object({
  /** In a preview, what would be added. */
  added: z.int(),
  /** Rows that the salon has already. */
  existing: z.int(),
  /** Bookings that the table calls cancelled, completed or missed. */
  leftOut: z.int(),
  /** Clients who are added for their bookings. */
  newClients: z.int(),
  problems: z.array(z.object({ line: z.int(), message: z.string() })),
  /** The header and the problem lines, to mend and import again. */
  problemText: z.string(),
  /** The first rows that are added, as they were understood. */
  examples: z.array(z.object({ line: z.int(), text: z.string() })),
  headerLine: z.int().nullable(),
  columns: z.array(
    z.object({
      heading: z.string(),
      example: z.string(),
      meaning: tableColumn.nullable(),
    }),
  ),
  /** A date whose day and month no row tells apart. */
  unclearDate: z.string().nullable(),
  /** Those that were answered stay in the list. */
  questions: z.array(importQuestion),
  /** How many rows each switch of the request concerns, whether it is on or off. */
  offers: z.object({
    overtime: z.int(),
    useMemberships: z.int(),
    fillIn: z.int(),
  }),
});

export const EXPORT_KINDS = ['clients', 'bookings', 'history'] as const;

export type ImportInput = z.output<typeof importInput>;
export type ImportQuestion = z.infer<typeof importQuestion>;
export type ImportReport = z.infer<typeof importReport>;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const tableEndpoints = {
  importTable: {
    method: 'POST',
    path: '/salons/:salonId/imports',
    summary: 'Adds the clients or bookings of a table, or previews that',
    access: 'manageClientData',
    body: importInput,
    response: importReport,
    repeatable: true,
    carriesTable: true,
  },
  getImportProgress: {
    method: 'GET',
    path: '/salons/:salonId/imports/progress',
    summary: 'Tells how many rows the running import has done; 0 of 0 if none',
    access: 'manageClientData',
    response: z.object({ done: z.int(), total: z.int() }),
  },
  exportTable: {
    method: 'GET',
    path: '/salons/:salonId/exports',
    summary:
      'Gives a page of the clients, coming bookings or all bookings as CSV; the pages join into one file',
    access: 'manageClientData',
    query: field.paging.extend({ kind: z.enum(EXPORT_KINDS) }),
    response: z.object({ text: z.string(), next: z.string().optional() }),
  },
} as const satisfies Endpoints;
