import type {
  BodyOf,
  Endpoint,
  ParamsOf,
  Permission,
  QueryOf,
  ResponseOf,
} from '@barbershop/core';
import type { Context } from '../context';
import type { ActorWho, Caller } from '../services/access';

type Access = { public: unknown; user: { caller: Caller } } & {
  [P in Permission]: { caller: Caller; actor: ActorWho<P> };
};

/** A request that has passed its endpoint's access check and validation. */
type Call<E extends Endpoint> = Access[E['access']] & {
  context: Context;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  /** The language of `Accept-Language`. */
  locale: Caller['locale'];
  /** The caller's network address, for rate limits. */
  address: string;
  /** The scheme and host by which the caller reached this server. */
  origin: string;
  /** Aborts when the server stops; for a long poll, also when the caller leaves or its time is up. */
  signal: AbortSignal;
};

/** JSON that is already written, sent on without parsing. */
export class RawJson {
  constructor(readonly bytes: Buffer) {}
}

export interface Route {
  endpoint: Endpoint;
  handle(call: never): unknown;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResponseOf<E> | RawJson> | ResponseOf<E>,
): Route {
  return { endpoint, handle };
}
