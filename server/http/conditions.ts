import {
  seenVersion,
  takesKey,
  seenVersionInQuery,
  type Endpoint,
} from '@barbershop/core';
import type { Request } from 'express';
import type { Context } from '../context';
import { keyedHash } from '../services/keyed-hash';
import type { Conditions } from '../services/writes/conditions';
import { readIdempotencyKey, validate } from './input';

interface Write {
  endpoint: Endpoint;
  userId: string;
  params: Record<string, string>;
  body: unknown;
}

/** Too short to tell anything about a name or a phone in the request. */
const FINGERPRINT_LENGTH = 6;

function readSeen(request: Request, { endpoint, userId, params, body }: Write) {
  if (!endpoint.edits) return undefined;
  const { version } = endpoint.body
    ? validate(seenVersion, request.body ?? {})
    : validate(seenVersionInQuery, request.query);
  if (version === undefined) return undefined;
  return {
    record: endpoint.edits,
    id: Object.values(params).at(-1) ?? userId,
    version,
    fields: Object.keys(body ?? {}),
  };
}

/** Reads the idempotency key and the version, where the endpoint takes them. */
export function readConditions(
  context: Context,
  request: Request,
  write: Write,
): Conditions {
  const { endpoint, userId, params, body } = write;
  const seen = readSeen(request, write);
  const key = takesKey(endpoint) && readIdempotencyKey(request);
  if (!key) return { seen };
  const text = JSON.stringify([endpoint.method, endpoint.path, params, body]);
  return {
    seen,
    requestKey: {
      key: keyedHash(context, userId, key),
      fingerprint: keyedHash(context, key, text).slice(0, FINGERPRINT_LENGTH),
    },
  };
}
