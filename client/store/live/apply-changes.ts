/** The one way in which a salon's changes reach the grid, the queues, the counts, an open sheet and the offline cache. */
import {
  QUEUES,
  rangeOfDates,
  toIso,
  unpackWorkload,
  type AppointmentDetail,
  type SalonChanges,
} from '@barbershop/core';
import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { CacheState } from '../api/base';
import { QUEUE_LISTS, calendarApi } from '../api/calendar';
import { salonsApi } from '../api/salons';
import type { AppDispatch, RootState } from '../index';
import { mergeCalendar, mergeDetail, mergeQueue } from './merge';
import { NOT_FOLLOWING, positionReached, type Received } from './position';
import { refetchEarlierReads, refetchWhatFollows } from './refetch';

export type Listener = ListenerEffectAPI<RootState, AppDispatch>;

type Queries = typeof calendarApi.endpoints;
type Mergers = {
  [Name in keyof Queries]?: (
    data: Queries[Name]['Types']['ResultType'],
    request: Queries[Name]['Types']['QueryArg'],
  ) => unknown;
};

function mergersFor(state: RootState, salonId: string, changes: SalonChanges) {
  const { listMySalons, listStaff } = salonsApi.endpoints;
  const salons = listMySalons.select()(state).data?.items;
  const team = listStaff.select({ salonId })(state).data?.items;
  const zone = salons?.find(({ id }) => id === salonId)?.timeZone;
  const mergers: Mergers = {
    getCalendar(calendar, { query }) {
      if (!zone || !query) return calendar;
      const { start, end } = rangeOfDates(query.from, query.to, zone);
      return mergeCalendar(calendar, changes, [toIso(start), toIso(end)]);
    },
    getWorkload: (counts) =>
      copyWithStructuralSharing(counts, unpackWorkload(changes.workload)),
    getBooking: (detail) =>
      mergeDetail(
        detail,
        changes,
        (staffId) => team?.find(({ id }) => id === staffId)?.name,
      ),
  };
  return new Map<string, (data: never, request: never) => unknown>([
    ...Object.entries(mergers),
    ...QUEUES.map(
      (queue) =>
        [
          QUEUE_LISTS[queue],
          (pages: never) => mergeQueue(pages, changes, queue),
        ] as const,
    ),
  ]);
}

async function mergeIntoCache(
  { salonId, changes }: Received,
  listener: Listener,
) {
  const mergers = mergersFor(listener.getState(), salonId, changes);
  const entries = (): CacheState['queries'] => listener.getState().api.queries;

  function mergeInto(key: string) {
    const { data, endpointName = '', originalArgs } = entries()[key] ?? {};
    const merge = mergers.get(endpointName);
    const value = data && merge?.(data as never, originalArgs as never);
    if (value === data) return;
    listener.dispatch(
      calendarApi.util.patchQueryData(
        endpointName as never,
        originalArgs as never,
        [{ op: 'replace', path: [], value }],
      ),
    );
  }

  const underWay = new Map<string, string>();
  for (const [key, entry] of Object.entries(entries())) {
    if (!entry || !mergers.has(entry.endpointName ?? '')) continue;
    const request = entry.originalArgs as { salonId?: string };
    if ((request.salonId ?? salonId) !== salonId) continue;
    mergeInto(key);
    if (entry.status === 'pending') underWay.set(key, entry.requestId);
  }

  // A read that is on its way may have been made before these changes.
  const arrived = () =>
    [...underWay].filter(([key, requestId]) => {
      const entry = entries()[key];
      return entry?.status !== 'pending' || entry.requestId !== requestId;
    });
  while (underWay.size > 0) {
    await listener.condition(() => arrived().length > 0);
    for (const [key] of arrived()) {
      underWay.delete(key);
      mergeInto(key);
    }
  }
}

/** A repeated request gets its first answer, which may be old. */
const showDetail = (detail: AppointmentDetail) =>
  calendarApi.util.updateQueryData(
    'getBooking',
    { appointmentId: detail.id },
    ({ version }) => (version > detail.version ? undefined : detail),
  );

export async function applyChanges(received: Received, listener: Listener) {
  const { salonId, since, changes, detail } = received;
  const { revision, mark } = changes;
  const { position } = listener.getState();
  // This device's own change comes twice: in its answer, and by the long poll.
  const isNews =
    since === NOT_FOLLOWING ||
    (position?.salonId === salonId &&
      (since === position.revision || revision > position.revision));
  if (detail) listener.dispatch(showDetail(detail));
  if (!isNews) return;
  listener.dispatch(positionReached({ salonId, revision, mark }));
  await Promise.all([
    mergeIntoCache(received, listener),
    since === NOT_FOLLOWING
      ? refetchEarlierReads(revision, listener)
      : refetchWhatFollows(received, listener),
  ]);
}
