/** Keeps a few of one account's answers on the device, to be read without a connection. */
import { daysBetween, toIso } from '@barbershop/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverClock } from '@/services/server-clock';
import { api, cacheRestored, type CacheState } from './api/base';
import { QUEUE_LISTS } from './api/calendar';
import { lastUpdateRestored } from './connection';
import type { AppDispatch, RootState } from './index';
import { preferencesChanged } from './preferences';

type Queries = CacheState['queries'];
type Entry = NonNullable<Queries[string]>;

const KEPT_ENDPOINTS = new Set([
  'getMe',
  'listMySalons',
  'listServices',
  'listStaff',
  'getWorkload',
  ...Object.values(QUEUE_LISTS),
  'listMyMemberships',
  'listMyAppointments',
]);

/** This week and next, with a day to spare for the salon's zone. */
function isNearWeek({ endpointName, originalArgs }: Entry): boolean {
  if (endpointName !== 'getCalendar') return false;
  const { from } = (originalArgs as { query: { from: string } }).query;
  return (
    Math.abs(daysBetween(toIso(serverClock.now()).slice(0, 10), from)) <= 8
  );
}

/** So long ago that the answer is fetched again on first use. */
const RESTORED_AT = 1;

export const isRestored = (entry: { fulfilledTimeStamp?: number }) =>
  entry.fulfilledTimeStamp === RESTORED_AT;

const isKept = (entry: Entry) =>
  KEPT_ENDPOINTS.has(entry.endpointName ?? '') || isNearWeek(entry);

// Raise the number when a kept answer changes shape: the old rows are then dropped.
const prefixOf = (userId: string) => `cache2/${userId}/`;
const DEVICE_ROW = 'device';

/** What each row was last written from, so that unchanged ones are skipped. */
let written = new Map<string, unknown>();

/** One row for each answer, because Android cannot read a row past 2 MB. */
export async function saveCache(state: RootState): Promise<void> {
  const { credentials } = state.session;
  if (!credentials) return;
  const prefix = prefixOf(credentials.userId);
  const rows: [string, string][] = [
    [
      prefix + DEVICE_ROW,
      JSON.stringify({
        preferences: state.preferences,
        updatedAt: state.connection.updatedAt,
        clockSkew: serverClock.now() - Date.now(),
      }),
    ],
  ];
  const kept = new Map<string, unknown>();
  for (const [key, entry] of Object.entries(state.api.queries)) {
    if (entry?.data === undefined || !isKept(entry)) continue;
    kept.set(prefix + key, entry.data);
    if (written.get(prefix + key) === entry.data) continue;
    rows.push([
      prefix + key,
      JSON.stringify({
        ...entry,
        status: 'fulfilled',
        error: undefined,
        fulfilledTimeStamp: RESTORED_AT,
      }),
    ]);
  }
  const dropped = [...written.keys()].filter((key) => !kept.has(key));
  written = kept;
  await Promise.all([
    ...dropped.map((key) => AsyncStorage.removeItem(key)),
    AsyncStorage.multiSet(rows),
  ]);
}

export async function restoreCache(
  userId: string,
  dispatch: AppDispatch,
): Promise<void> {
  const prefix = prefixOf(userId);
  await wipeCache(prefix);
  const queries: Queries = {};
  for (const [key, text] of await AsyncStorage.multiGet(await cacheKeys())) {
    const row = JSON.parse(text ?? '{}');
    if (key === prefix + DEVICE_ROW) {
      dispatch(preferencesChanged(row.preferences));
      dispatch(lastUpdateRestored(row.updatedAt));
      serverClock.sync(Date.now() + row.clockSkew);
    } else {
      // The store would otherwise walk weeks of bookings to freeze each one.
      Object.freeze(row.data);
      queries[key.slice(prefix.length)] = row;
      written.set(key, row.data);
    }
  }
  const empty = api.reducer(undefined, { type: 'empty' });
  dispatch(cacheRestored({ ...empty, queries }));
}

const cacheKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache'));

export async function wipeCache(exceptPrefix?: string): Promise<void> {
  written = new Map();
  const keys = (await cacheKeys()).filter(
    (key) => !exceptPrefix || !key.startsWith(exceptPrefix),
  );
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
