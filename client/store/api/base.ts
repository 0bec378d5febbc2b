import {
  endpoints,
  type Endpoint,
  type Page,
  type RequestOf,
  type ResponseOf,
} from '@barbershop/core';
import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointBuilder,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import {
  asApiError,
  offlineError,
  refusalIn,
  send,
  type ApiCall,
  type ApiError,
} from '@/services/http';
import { serverClock } from '@/services/server-clock';
import { serverLost, serverReached } from '../connection';
import { takeOwnChanges, type Meta } from '../live/own-changes';
import type { Position } from '../live/position';
import { sessionClosed, type sessionSlice } from '../session';

const sessionIn = (state: unknown) =>
  (state as { session: ReturnType<typeof sessionSlice.reducer> }).session;
const tokenIn = (state: unknown) => sessionIn(state).credentials?.token;

type Caller = Pick<BaseQueryApi, 'dispatch' | 'getState' | 'signal'>;

const LEAVES_DOUBT: ApiError['code'][] = ['offline', 'unavailable', 'internal'];

const mayBeSaved = ({ endpoint }: ApiCall, { code }: ApiError) =>
  endpoint.method !== 'GET' &&
  endpoint.access !== 'public' &&
  LEAVES_DOUBT.includes(code);

/** A deletion whose first answer was lost finds its record, or its own account, gone. */
const isDeletedAlready = ({ endpoint, request }: ApiCall, { code }: ApiError) =>
  endpoint.method === 'DELETE' &&
  request.isRepeat &&
  code === (endpoint === endpoints.deleteMe ? 'unauthenticated' : 'not_found');

/** Sends a request, and keeps the session and the connection in step with its answer. */
export async function baseQuery(
  call: ApiCall,
  { dispatch, getState, signal }: Caller,
): Promise<({ data: unknown } | { error: ApiError }) & { meta?: Meta }> {
  const token = tokenIn(getState());
  const fail = (error: ApiError) => {
    if (isDeletedAlready(call, error)) return { data: null };
    if (error.code === 'offline' && !signal.aborted) dispatch(serverLost());
    const isThisSession =
      call.endpoint.access !== 'public' &&
      token &&
      token === tokenIn(getState());
    const awaitsDeletion =
      sessionIn(getState()).isDeleting && call.endpoint !== endpoints.deleteMe;
    if (error.code === 'unauthenticated' && isThisSession && !awaitsDeletion)
      dispatch(sessionClosed({ expired: true }));
    return { error: { ...error, mayBeSaved: mayBeSaved(call, error) } };
  };
  const { position } = getState() as { position: Position | null };
  const followedTo = call.endpoint.method === 'GET' ? null : position;
  const takeChanges = (answer: unknown) =>
    takeOwnChanges(call, followedTo, answer, dispatch);
  try {
    const { data, serverTime } = await send(
      { ...call, followedTo },
      token,
      signal,
    );
    if (serverTime === undefined) return fail(offlineError());
    serverClock.sync(serverTime);
    dispatch(serverReached(serverTime));
    return takeChanges(data);
  } catch (failure) {
    const { meta } = takeChanges(refusalIn(failure));
    return { ...fail(asApiError(failure)), meta };
  }
}

/** What a write can put out of date. Each query names one. */
export const TAGS = [
  'Me',
  'Salon',
  'Bookings',
  'Clients',
  'Memberships',
  'Plans',
  'Notifications',
] as const;
type Tag = (typeof TAGS)[number];

/** What is worked out from bookings, and so read again when one changes. */
export const DERIVED = { type: 'Bookings', id: 'derived' } as const;

const providing = (tags: Tag[]) =>
  tags.map((tag) => (tag === DERIVED.type ? DERIVED : tag));

export type CacheState = CombinedState<EndpointDefinitions, Tag, 'api'>;
export const cacheRestored = createAction<CacheState>('cache/restored');

type BaseQuery = BaseQueryFn<ApiCall, unknown, ApiError, object, Meta>;

export const api = createApi({
  baseQuery: baseQuery as BaseQuery,
  tagTypes: TAGS,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  keepUnusedDataFor: 600,
  extractRehydrationInfo: (action): CacheState | undefined =>
    cacheRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});

type Builder = EndpointBuilder<BaseQuery, Tag, 'api'>;

/** A request with nothing required in it can be left out. */
type Arg<E extends Endpoint> =
  object extends RequestOf<E> ? RequestOf<E> | void : RequestOf<E>;

const callOf = (endpoint: Endpoint, request: unknown): ApiCall => ({
  endpoint,
  request: { ...(request ?? {}) },
});

/** Makes RTK Query endpoints from core's table. `Answer` narrows an answer that depends on the caller. */
export function from<E extends Endpoint>(build: Builder, endpoint: E) {
  const query = (request: unknown) => callOf(endpoint, request);
  return {
    read: <Answer = ResponseOf<E>>(...tags: Tag[]) =>
      build.query<NoInfer<Answer>, Arg<E>>({
        query,
        providesTags: providing(tags),
      }),

    /** Invalidates after a refusal too, which often means that the data has changed. */
    write: <Answer = ResponseOf<E>>(...tags: Tag[]) =>
      build.mutation<NoInfer<Answer>, Arg<E>>({
        query,
        invalidatesTags: (_, error, _request, meta) => {
          if (error?.code === 'offline') return [];
          if (error?.code === 'terms_changed') return TAGS;
          return tags.filter(
            (tag) => tag !== 'Bookings' || !meta?.broughtChanges,
          );
        },
      }),

    pages: <
      Answer extends Page<unknown> = Extract<ResponseOf<E>, Page<unknown>>,
    >(
      ...tags: Tag[]
    ) =>
      build.infiniteQuery<NoInfer<Answer>, Arg<E>, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.next,
        },
        query: ({ queryArg, pageParam }) => {
          const { request } = query(queryArg);
          return callOf(endpoint, {
            ...request,
            query: { ...(request.query ?? {}), cursor: pageParam },
          });
        },
        providesTags: providing(tags),
      }),
  };
}

export const itemsOf = <Item>(data: { pages: Page<Item>[] } | undefined) =>
  data?.pages.flatMap((page) => page.items) ?? [];
