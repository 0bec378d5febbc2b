import { LONG_POLL_SECONDS, type Endpoint } from '@barbershop/core';
import { Router, type Request, type Response } from 'express';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { actorIn, permitted, type Caller } from '../services/access';
import { authenticate } from '../services/auth/authenticate';
import { onlyAllowed } from './allow-list';
import { answer, localeOf } from './answer';
import { readConditions } from './conditions';
import { readBody, readIds, validate } from './input';
import { withOwnChanges } from './own-changes';
import type { Route } from './route';

export const VERBS = {
  GET: 'get',
  POST: 'post',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

function tokenOf(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  if (!token?.[1]) throw new Refusal('unauthenticated');
  return token[1];
}

function actorFor({ access }: Endpoint, caller?: Caller, salonId?: string) {
  if (!caller || !salonId || access === 'public' || access === 'user')
    return undefined;
  return permitted(actorIn(caller, salonId), access);
}

function longPollSignal(response: Response, stopping: AbortSignal) {
  if (stopping.aborted || response.closed) return AbortSignal.abort();
  const poll = new AbortController();
  const end = () => {
    clearTimeout(timer);
    stopping.removeEventListener('abort', end);
    poll.abort();
  };
  const timer = setTimeout(end, LONG_POLL_SECONDS * 1000);
  stopping.addEventListener('abort', end);
  response.once('close', end);
  return poll.signal;
}

export function successStatus({ response, creates }: Endpoint) {
  if (!response) return 204;
  return creates ? 201 : 200;
}

/** Each request is authenticated, then checked for access, then validated. */
export function createRouter(
  routes: Route[],
  context: Context,
  stopping: AbortSignal,
): Router {
  async function serve(route: Route, request: Request, response: Response) {
    const { endpoint } = route;
    const caller =
      endpoint.access === 'public'
        ? undefined
        : await authenticate(context, tokenOf(request));
    const params = readIds(request);
    const actor = actorFor(endpoint, caller, params.salonId);
    const query = endpoint.query && validate(endpoint.query, request.query);
    const body =
      endpoint.body &&
      (await readBody(endpoint.body, request, response, endpoint.carriesTable));
    const conditions =
      caller &&
      endpoint.method !== 'GET' &&
      readConditions(context, request, {
        endpoint,
        userId: caller.id,
        params,
        body,
      });
    const call = {
      context: conditions ? { ...context, conditions } : context,
      caller,
      actor,
      params,
      query,
      body,
      signal: endpoint.longPoll ? longPollSignal(response, stopping) : stopping,
      // Few routes read these three, so they are worked out on demand.
      get locale() {
        return localeOf(request);
      },
      get address() {
        return request.ip ?? '';
      },
      get origin() {
        return `${request.protocol}://${request.host}`;
      },
    };
    // `route` has checked the handler against the endpoint that shaped this call.
    const handle = () => route.handle(call as never);
    const result = await withOwnChanges({ context, caller, response }, handle);
    const allowed = onlyAllowed(endpoint, caller, result);
    answer(response, context.clock, successStatus(endpoint), allowed, endpoint);
  }

  const router = Router();
  for (const route of routes) {
    const { method, path } = route.endpoint;
    router[VERBS[method]](path, (request, response) =>
      serve(route, request, response),
    );
  }
  return router;
}
