import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** The pattern and never the URL, whose query can hold a client's name. */
export const routeOf = (request: Request) =>
  `${request.method} ${request.route?.path ?? '(no route)'}`;

export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.once('finish', () => {
      const ms = Math.round(performance.now() - start);
      const status = response.statusCode;
      log.info({ route: routeOf(request), status, ms }, 'Request');
    });
    next();
  };
