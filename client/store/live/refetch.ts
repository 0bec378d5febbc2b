/** What changes do not carry is read again, if it is in use. */
import {
  REFETCHED,
  type AppointmentDetail,
  type Calendar,
  type Refetched,
  type SalonChanges,
} from '@barbershop/core';
import { DERIVED, api, type CacheState } from '../api/base';
import type { RootState } from '../index';
import { isRestored } from '../offline-cache';
import type { Listener } from './apply-changes';
import { touchedIds } from './merge';
import { changesReceived, type Received } from './position';

type Tag = Parameters<typeof api.util.invalidateTags>[0][number];

const TAGS: Record<Refetched, Tag> = {
  calendar: 'Bookings',
  salon: 'Salon',
  clients: 'Clients',
  memberships: 'Memberships',
  plans: 'Plans',
  notifications: 'Notifications',
};

/** Long enough for the sheet that made the change to close, and to stop asking. */
const CLOSING_MS = 150;

const entriesOf = (state: RootState) =>
  Object.values<CacheState['queries'][string]>(state.api.queries).filter(
    (entry) => entry !== undefined,
  );

function detailsConcerned(state: RootState, changes: SalonChanges) {
  const ids = touchedIds(changes);
  const clientIds = new Set([
    ...changes.clientIds,
    ...changes.appointments.flatMap((one) => one.clientProfileId ?? []),
  ]);
  return entriesOf(state).flatMap(({ endpointName, originalArgs, data }) => {
    if (endpointName !== 'getBooking') return [];
    const id = (originalArgs as { appointmentId: string }).appointmentId;
    const clientId = (data as AppointmentDetail | undefined)?.clientProfileId;
    // One that is still loading may be any client's.
    const isOfClient = data
      ? clientIds.has(clientId ?? '')
      : clientIds.size > 0;
    return ids.has(id) || isOfClient ? [id] : [];
  });
}

/** The booking whose answer is all there is to know: its action was the only change. */
const answeredInFull = ({ since, changes, detail }: Received) =>
  changes.revision - 1 === since &&
  changes.appointments.some(
    ({ id, version }) => id === detail?.id && version === detail.version,
  )
    ? detail?.id
    : undefined;

export async function refetchWhatFollows(
  received: Received,
  { dispatch, getState, take, delay }: Listener,
) {
  const { since, changes } = received;
  if (changes.refetch.length > 0)
    dispatch(api.util.invalidateTags(changes.refetch.map((one) => TAGS[one])));
  if (changes.revision === since || changes.refetch.includes('calendar'))
    return;

  const closed = delay(CLOSING_MS);
  const concerned = detailsConcerned(getState(), changes);
  // The long poll can bring this device's own change ahead of its answer.
  const answer = await take(
    (action): action is ReturnType<typeof changesReceived> =>
      changesReceived.match(action) &&
      action.payload.detail !== undefined &&
      action.payload.changes.revision === changes.revision,
    CLOSING_MS,
  );
  await closed;
  const known = answeredInFull(answer?.[0].payload ?? received);
  const details = concerned
    .filter((id) => id !== known)
    .map((id): Tag => ({ type: 'Bookings', id }));
  dispatch(api.util.invalidateTags([DERIVED, ...details]));
}

/** What was read before following began may have missed a change. A calendar's revision tells. */
export async function refetchEarlierReads(
  revision: number,
  { dispatch, getState, condition }: Listener,
) {
  const earlier = Object.keys(getState().api.queries);
  const entries = () => earlier.map((key) => getState().api.queries[key]);
  const haveArrived = () => entries().every((one) => one?.status !== 'pending');
  if (!haveArrived()) await condition(haveArrived);

  const { provided } = getState().api;
  const doubted = entries().flatMap((entry, index) => {
    if (!entry || entry.endpointName === 'getWorkload') return [];
    // What the device had kept is read again on its first use.
    if (entry.status === 'fulfilled' && isRestored(entry)) return [];
    const readAt = (entry.data as Partial<Calendar> | undefined)?.revision;
    const isCurrent = !isRestored(entry) && (readAt ?? -1) >= revision;
    return isCurrent ? [] : (provided.keys[earlier[index] as never] ?? []);
  });
  dispatch(
    api.util.invalidateTags(
      doubted.filter(({ type }) => REFETCHED.some((one) => TAGS[one] === type)),
    ),
  );
}

/** Back online, changes bring a followed query up to date, unless its own read failed. */
export function refetchFailedReads({ dispatch, getState }: Listener) {
  const { queries, provided } = getState().api;
  const tags = Object.keys(queries)
    .filter((key) => queries[key]?.status === 'rejected')
    .flatMap((key) => provided.keys[key as never] ?? [])
    .filter(({ type, id }) => type === DERIVED.type && id !== DERIVED.id);
  dispatch(api.util.invalidateTags(tags));
}
