import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  LOCALES,
  SERVER_TIME_HEADER,
  toIso,
  type Endpoint,
} from '@barbershop/core';
import { stringifyChunked } from '@discoveryjs/json-ext';
import type { Request, Response } from 'express';
import type { Clock } from '../adapters/clock';
import { RawJson } from './route';

export function localeOf(request: Request) {
  const best = request.acceptsLanguages(...LOCALES);
  return LOCALES.find((locale) => locale === best) ?? 'en';
}

async function* inTurns(body: unknown) {
  for (const piece of stringifyChunked(body)) yield await nextTurn(piece);
}

/** Past `response.json`, whose ETag and charset work is wasted on answers that are never cached. */
export function answer(
  response: Response,
  clock: Clock,
  status: number,
  value?: unknown,
  { carriesTable }: Pick<Endpoint, 'carriesTable'> = {},
): void {
  const { salonChanges } = response.locals;
  response.statusCode = salonChanges && status === 204 ? 200 : status;
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader(SERVER_TIME_HEADER, toIso(clock.now()));
  if (response.statusCode === 204) return void response.end();
  const body = salonChanges ? { ...(value ?? {}), salonChanges } : value;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  // Writing megabytes in one go would keep other requests waiting.
  if (carriesTable) return void Readable.from(inTurns(body)).pipe(response);
  const bytes =
    value instanceof RawJson ? value.bytes : Buffer.from(JSON.stringify(body));
  response.setHeader('Content-Length', bytes.length);
  response.end(bytes);
}
