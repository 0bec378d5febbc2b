/** Lays changes over cached answers. Whatever they leave alone stays the same object, and is not drawn again. */
import type {
  AppointmentDetail,
  Calendar,
  ListedAppointment,
  Page,
  Queue,
  SalonChanges,
} from '@barbershop/core';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

interface Ordered {
  id: string;
  startAt: string;
}

/** The server's order: by start, then by id. */
const orderOf = ({ startAt, id }: Ordered) => startAt + id;

const unlessSame = <Value>(before: Value, after: Value) =>
  shallowEqual(before, after) ? before : after;

/** `items` without those `touched`, and with the `incoming` ones put in order. */
function mergeList<Item extends Ordered>(
  items: Item[],
  touched: Set<string>,
  incoming: Item[],
): Item[] {
  const replaced = items.filter(({ id }) => touched.has(id));
  if (replaced.length + incoming.length === 0) return items;
  const merged = items.filter(({ id }) => !touched.has(id));
  for (const item of incoming) {
    const next = merged.findIndex(
      (other) =>
        other.startAt >= item.startAt && orderOf(other) > orderOf(item),
    );
    const before = replaced.find(({ id }) => id === item.id);
    merged.splice(
      next < 0 ? merged.length : next,
      0,
      copyWithStructuralSharing(before, item),
    );
  }
  return unlessSame(items, merged);
}

export const touchedIds = ({ appointments, blocks, removed }: SalonChanges) =>
  new Set([...removed, ...[...appointments, ...blocks].map(({ id }) => id)]);

/** `from` and `until` are the instants that the calendar was read between. */
export function mergeCalendar(
  calendar: Calendar,
  changes: SalonChanges,
  [from, until]: [string, string],
): Calendar {
  if (calendar.revision > changes.revision) return calendar;
  const touched = touchedIds(changes);
  const isWithin = ({ startAt, endAt }: Ordered & { endAt: string }) =>
    startAt < until && endAt > from;
  return unlessSame(calendar, {
    ...calendar,
    appointments: mergeList(
      calendar.appointments,
      touched,
      changes.appointments.filter(isWithin),
    ),
    blocks: mergeList(
      calendar.blocks,
      touched,
      changes.blocks.filter(isWithin),
    ),
  });
}

interface QueuePage extends Page<ListedAppointment> {
  /** Where the next page begins, noted before the row that was last can leave. */
  until?: string;
}

function rowsOf(queue: Queue, changes: SalonChanges): ListedAppointment[] {
  return changes.queued.flatMap(({ queues, ...facts }) => {
    const booking = changes.appointments.find(({ id }) => id === facts.id);
    const client = booking && clientIn(changes, booking);
    return client && queues.includes(queue)
      ? [{ ...booking, ...facts, ...client }]
      : [];
  });
}

const clientIn = (
  { queuedClients }: SalonChanges,
  { clientProfileId }: Pick<ListedAppointment, 'clientProfileId'>,
) => queuedClients.find((one) => one.clientProfileId === clientProfileId);

/** Sorts after any instant. */
const ENDLESS = '~';

export function mergeQueue<Data extends { pages: QueuePage[] }>(
  data: Data,
  changes: SalonChanges,
  queue: Queue,
): Data {
  const touched = touchedIds(changes);
  const rows = rowsOf(queue, changes);
  const ends = data.pages.map(({ items, next, until }) => {
    const last = items.at(-1);
    return next ? (until ?? (last ? orderOf(last) : '')) : ENDLESS;
  });
  const pageOf = (row: Ordered) => ends.findIndex((end) => orderOf(row) <= end);
  const pages = data.pages.map((page, index) => {
    const own = rows.filter((row) => pageOf(row) === index);
    const items = mergeList(page.items, touched, own).map((row) => {
      const client = clientIn(changes, row);
      return client ? unlessSame(row, { ...row, ...client }) : row;
    });
    if (shallowEqual(items, page.items)) return page;
    return { ...page, items, until: ends[index] };
  });
  return unlessSame(data, { ...data, pages: unlessSame(data.pages, pages) });
}

/** Its history follows when the booking has been read again. */
export function mergeDetail(
  detail: AppointmentDetail,
  { appointments }: SalonChanges,
  nameOf: (staffId: string) => string | undefined,
): AppointmentDetail {
  const booking = appointments.find(({ id }) => id === detail.id);
  if (!booking || booking.version < detail.version) return detail;
  return copyWithStructuralSharing(detail, {
    ...detail,
    ...booking,
    staffName: nameOf(booking.staffId) ?? detail.staffName,
    undoableUntil:
      booking.version === detail.version ? detail.undoableUntil : null,
  });
}
