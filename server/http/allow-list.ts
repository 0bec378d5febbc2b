import type { Endpoint } from '@barbershop/core';
import type { Caller } from '../services/access';
import { RawJson } from './route';

/**
 * Keeps the keys that the caller's schema names, so a service may return whole
 * rows. Raw JSON is written from its schema in the first place.
 */
export function onlyAllowed(
  { response, clientResponse = response }: Endpoint,
  caller: Caller | undefined,
  result: unknown,
): unknown {
  if (result instanceof RawJson) return result;
  return (caller?.role === 'client' ? clientResponse : response)?.parse(result);
}
