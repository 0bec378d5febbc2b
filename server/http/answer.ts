import { LOCALES, SERVER_TIME_HEADER, toIso } from '@barbershop/core';
import type { Request, Response } from 'express';
import type { Clock } from '../adapters/clock';
import { RawJson } from './route';

export function localeOf(request: Request) {
  const best = request.acceptsLanguages(...LOCALES);
  return LOCALES.find((locale) => locale === best) ?? 'en';
}

/** Past `response.json`, whose ETag and charset work is wasted on answers that are never cached. */
export function answer(
  response: Response,
  clock: Clock,
  status: number,
  value?: unknown,
): void {
  const { salonChanges } = response.locals;
  response.statusCode = salonChanges && status === 204 ? 200 : status;
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader(SERVER_TIME_HEADER, toIso(clock.now()));
  if (response.statusCode === 204) return void response.end();
  const body = salonChanges ? { ...(value ?? {}), salonChanges } : value;
  const bytes =
    value instanceof RawJson ? value.bytes : Buffer.from(JSON.stringify(body));
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', bytes.length);
  response.end(bytes);
}
