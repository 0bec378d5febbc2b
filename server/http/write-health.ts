import { MINUTE, endpoints } from '@barbershop/core';
import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import type { Clock } from '../adapters/clock';
import { storageFailureOf } from '../adapters/database/failures';
import { Refusal } from '../errors';
import { routeOf } from './request-log';

/** A load balancer sends an unhealthy server no write that could clear it. */
const REMEMBERED_MS = 10 * MINUTE;

/**
 * Fails the health check while the database cannot store what users send. A test
 * write would not tell: one table's file can be full while another's has room.
 * So a failure counts until the route that met it succeeds again.
 */
export function watchWrites(clock: Clock) {
  const failedAt = new Map<string, number>();
  const keyOf = (request: Request) => `${request.method} ${routeOf(request)}`;

  const check: RequestHandler = (request, response, next) => {
    for (const [key, at] of failedAt)
      if (clock.now() - at > REMEMBERED_MS) failedAt.delete(key);
    if (failedAt.size === 0) return next();
    if (request.path === endpoints.health.path)
      return next(new Refusal('unavailable'));
    response.once('finish', () => {
      if (response.statusCode < 300) failedAt.delete(keyOf(request));
    });
    next();
  };

  const note: ErrorRequestHandler = (error, request, _response, next) => {
    if (storageFailureOf(error)) failedAt.set(keyOf(request), clock.now());
    next(error);
  };

  return { check, note };
}
