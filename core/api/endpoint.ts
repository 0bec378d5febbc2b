import { z } from 'zod';
import type { Permission } from '../rules/permissions';

/**
 * One route of the API. The server's router, the app's queries and the OpenAPI
 * document are all made from these.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Under `/api`. Every `:parameter` is a record's id. */
  path: string;
  summary: string;
  /** Anyone, any signed-in user, or those with a permission in the salon of `:salonId`. */
  access: 'public' | 'user' | Permission;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Only its keys are sent. Without one, the answer is 204. */
  response?: z.ZodType;
  /** The part of `response` that a client gets, where staff get more. */
  clientResponse?: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** Changes the path's last record, or the caller's account, and takes its `version`. */
  edits?: EditedRecord;
  /** Commits in several steps and does no harm when sent again, so it takes no key. */
  repeatable?: true;
  /** Its body may be as large as a table, and its answer may take minutes. */
  carriesTable?: true;
  /** Held for up to `LONG_POLL_SECONDS`, until there is news. */
  longPoll?: true;
}

export type Endpoints = Record<string, Endpoint>;

export type EditedRecord =
  | 'user'
  | 'salon'
  | 'staff'
  | 'service'
  | 'plan'
  | 'client'
  | 'block'
  | 'membership';

/** Beside an edit's fields in the body, or in the query of a deletion. */
export const seenVersion = z.object({ version: z.int32().min(0).optional() });
export const seenVersionInQuery = z.object({
  version: z.coerce.number<number>().int().min(0).optional(),
});

/** Whether a repeat with the same `Idempotency-Key` gets the first result. */
export const takesKey = ({ method, access, repeatable }: Endpoint) =>
  (method === 'POST' || method === 'PATCH') &&
  access !== 'public' &&
  !repeatable;

export const LONG_POLL_SECONDS = 25;

/** Every answer carries the server's clock, so a device's wrong one does no harm. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().optional() });

export interface Page<Item> {
  items: Item[];
  next?: string;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<
  ParamNames<E['path']>,
  string
>;

/** After validation, as a handler gets it. */
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType }
  ? z.output<E['query']>
  : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType }
  ? z.output<E['body']>
  : undefined;
export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

/** As a caller writes it: the path's ids, with `query` and `body` beside them. */
export type RequestOf<E extends Endpoint> = ParamsOf<E> &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown) &
  (E extends { creates: true } ? { idempotencyKey?: string } : unknown) &
  (E extends { edits: string } ? { version?: number } : unknown);
