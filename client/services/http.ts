import {
  CHANGES_HEADER,
  LONG_POLL_SECONDS,
  SERVER_TIME_HEADER,
  errorBody,
  type Endpoint,
  type ErrorBody,
} from '@barbershop/core';
import { create, isAxiosError } from 'axios';
import { currentLocale, i18n } from '@/i18n';
import { showNames } from '@/i18n/shown-name';
import type { Position } from '@/store/live/position';
import { serverAddress } from './server-address';

const TIMEOUT_MS = 8000;
const TABLE_TIMEOUT_MS = 180_000;

function timeoutOf({ longPoll, carriesTable }: Endpoint) {
  if (carriesTable) return TABLE_TIMEOUT_MS;
  return TIMEOUT_MS + (longPoll ? LONG_POLL_SECONDS * 1000 : 0);
}

export const http = create({ baseURL: serverAddress, timeout: TIMEOUT_MS });

/** A refusal by the server, or `offline` when it could not be reached. */
export interface ApiError extends Omit<ErrorBody['error'], 'code'> {
  code: ErrorBody['error']['code'] | 'offline' | 'still_saving';
  /** A write that is safe to send again, and that may have taken effect all the same. */
  mayBeSaved?: boolean;
}

export const offlineError = (): ApiError => ({
  code: 'offline',
  message: i18n.t('offline.title'),
});

/** Anything that a request can fail with, in one shape and the user's language. */
export function asApiError(failure: unknown): ApiError {
  if (isAxiosError(failure)) {
    // A proxy or a captive portal answering in the server's place counts as offline.
    return (
      errorBody.safeParse(failure.response?.data).data?.error ?? offlineError()
    );
  }
  const known = failure as Partial<ApiError> | undefined;
  if (known?.code && known.message) return known as ApiError;
  return { code: 'internal', message: i18n.t('states.failed') };
}

/** The body that the server refused a request with, if it did. */
export const refusalIn = (failure: unknown): unknown =>
  isAxiosError(failure) && typeof failure.response?.data === 'object'
    ? showNames(failure.response.data)
    : undefined;

/** The most precise words that a refusal has. */
export const reasonOf = ({ fields = {}, message }: ApiError) =>
  Object.values(fields)[0] ?? message;

export interface ApiCall {
  endpoint: Endpoint;
  /** The path's ids, with `query`, `body`, `version`, `idempotencyKey` and `isRepeat` beside them. */
  request: Record<string, unknown>;
  /** Asks for the salon's changes after this, along with the answer. */
  followedTo?: Position | null;
}

export async function send(
  { endpoint, request, followedTo }: ApiCall,
  token: string | undefined,
  signal?: AbortSignal,
) {
  const { query, body, version } = request;
  const withVersion = (input: unknown) =>
    version === undefined ? input : { ...(input ?? {}), version };
  const response = await http.request<unknown>({
    method: endpoint.method,
    url: `/api${endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(request[name])))}`,
    params: body ? query : withVersion(query),
    data: body && withVersion(body),
    headers: {
      'Accept-Language': currentLocale(),
      Authorization: token && `Bearer ${token}`,
      [CHANGES_HEADER]:
        followedTo &&
        `${followedTo.salonId}:${followedTo.revision}:${followedTo.mark}`,
      'Idempotency-Key': request.idempotencyKey as string | undefined,
    },
    timeout: timeoutOf(endpoint),
    signal,
  });
  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  return {
    data: showNames(response.data || null),
    /** Missing when something other than the server answered. */
    serverTime:
      typeof serverTime === 'string' ? Date.parse(serverTime) : undefined,
  };
}
