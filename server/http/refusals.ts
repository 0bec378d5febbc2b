import {
  ERROR_STATUS,
  dailyLimitMessage,
  errorMessage,
  fieldMessage,
  fieldMessages,
  type ErrorBody,
  type ErrorCode,
  type Locale,
} from '@barbershop/core';
import type { ErrorRequestHandler } from 'express';
import { isOverlap, isUnreachable } from '../adapters/database/failures';
import type { Context } from '../context';
import { RateLimited, Refusal } from '../errors';
import { answer, localeOf } from './answer';
import { InvalidInput } from './input';
import { routeOf } from './request-log';

type Details = Omit<ErrorBody['error'], 'message'>;

/** Express and its middleware mark the caller's mistakes with a status. */
function codeOfFailure(error: unknown): ErrorCode {
  if (isUnreachable(error)) return 'unavailable';
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return 'too_large';
  if (status === 404 || error instanceof URIError) return 'not_found';
  return status < 500 ? 'invalid' : 'internal';
}

function detailsOf(error: unknown, locale: Locale): Details {
  if (error instanceof InvalidInput)
    return { code: 'invalid', fields: fieldMessages(error.issues, locale) };
  if (isOverlap(error)) return { code: 'slot_taken', alternatives: [] };
  if (!(error instanceof Refusal)) return { code: codeOfFailure(error) };
  const { fields, ...others } = error.details;
  const worded = Object.entries(fields ?? {}).map(([path, problem]) => [
    path,
    fieldMessage(problem, locale),
  ]);
  return {
    code: error.code,
    fields: fields && Object.fromEntries(worded),
    ...others,
  };
}

export const answerErrors =
  ({ clock, log }: Context): ErrorRequestHandler =>
  (err: unknown, request, response, _next) => {
    const locale = localeOf(request);
    const { code, ...details } = detailsOf(err, locale);
    const status = ERROR_STATUS[code];
    if (status >= 500 && !(err instanceof Refusal))
      log.error({ err, route: routeOf(request), status }, 'Request failed');
    if (response.headersSent) return void response.destroy();
    if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    if (err instanceof RateLimited)
      response.setHeader('Retry-After', err.secondsLeft);
    const isForToday = err instanceof RateLimited && err.secondsLeft > 3600;
    const message = isForToday
      ? dailyLimitMessage(locale)
      : errorMessage(code, locale);
    // Set already if a precompressed file was about to be sent.
    response.removeHeader('Content-Encoding');
    answer(response, clock, status, {
      error: { code, message, ...details },
    } satisfies ErrorBody);
  };
