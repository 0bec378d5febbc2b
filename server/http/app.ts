import compression from 'compression';
import express, { type RequestHandler } from 'express';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { routes } from '../routes';
import { paymentWebhook } from '../routes/payment-webhook';
import { stopMailPage } from '../routes/stop-mail';
import { isLoopback } from '../services/auth/rate-limits';
import { allowOrigins, floodLimit, securityHeaders } from './guards';
import { openApiRouter } from './openapi';
import { answerErrors } from './refusals';
import { logRequests } from './request-log';
import { createRouter } from './router';
import { webApp } from './web-app';
import { watchWrites } from './write-health';

export interface AppOptions {
  /** Web apps on other origins that may call the API. */
  origins: (string | RegExp)[];
  /** A count of proxies, or their addresses. By default, only one on this machine is believed. */
  trustProxy?: number | string;
  sentryDsn?: string;
  webFolder?: string;
  /** The stand-in's controls, which come before everything that they can break. */
  controls?: RequestHandler;
  processor?: RequestHandler;
}

/** Over loopback, compressing costs more time than it saves. */
function compressForNetwork(): RequestHandler {
  const compress = compression({ level: 1 });
  return (request, response, next) =>
    isLoopback(request.ip) ? next() : compress(request, response, next);
}

const notFound: RequestHandler = (_request, _response, next) =>
  next(new Refusal('not_found'));

export function createApp(
  context: Context,
  stopping: AbortSignal,
  options: AppOptions,
) {
  const app = express();
  const writes = watchWrites(context.clock);
  app.disable('x-powered-by');
  app.set('trust proxy', options.trustProxy ?? 'loopback');
  if (context.log.isLevelEnabled('info')) app.use(logRequests(context.log));
  app.use(securityHeaders(options.sentryDsn), allowOrigins(options.origins));
  if (options.controls) app.use(options.controls);
  // Ahead of the limit: a processor's events are signed, and come in bursts.
  app.use(paymentWebhook(context));
  if (context.rateLimits) app.use(floodLimit());
  app.use(
    '/api',
    compressForNetwork(),
    writes.check,
    createRouter(routes, context, stopping),
    writes.note,
    openApiRouter(context),
    notFound,
  );
  app.use(stopMailPage(context));
  if (options.processor) app.use(options.processor);
  app.use('/processor', notFound);
  if (options.webFolder) app.use(webApp(options.webFolder));
  app.use(notFound, answerErrors(context));
  return app;
}
