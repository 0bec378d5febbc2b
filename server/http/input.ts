import { TABLE_BYTES, field } from '@barbershop/core';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { Refusal, invalidField, tableTooLarge } from '../errors';

const MAX_BODY = '256kb';
/** JSON spells a tab, a quote or a line end with two characters. */
const MAX_TABLE_BODY = 2 * TABLE_BYTES;
const MAX_DEPTH = 8;

/** Input that failed its schema. The error handler words the issues. */
export class InvalidInput extends Error {
  constructor(readonly issues: z.core.$ZodIssue[]) {
    super('Invalid input');
  }
}

export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new InvalidInput(result.error.issues);
  return result.data;
}

// Whatever its type says: a body that was ignored would count as `{}`.
const jsonUpTo = (limit: number | string) =>
  express.json({ limit, type: () => true });
const parseJson = jsonUpTo(MAX_BODY);
const parseTableJson = jsonUpTo(MAX_TABLE_BODY);

const isDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some((inner) => isDeeperThan(inner, depth - 1)));

export async function readBody<Schema extends z.ZodType>(
  schema: Schema,
  request: Request,
  response: Response,
  carriesTable = false,
): Promise<z.output<Schema>> {
  const failure = await new Promise<{ status?: number } | undefined>((done) =>
    (carriesTable ? parseTableJson : parseJson)(request, response, done),
  );
  if (failure?.status === 413)
    throw carriesTable ? tableTooLarge() : new Refusal('too_large');
  if (failure || isDeeperThan(request.body, MAX_DEPTH))
    throw invalidField('body', 'invalid');
  return validate(schema, request.body ?? {});
}

/** A malformed id names no record, like any other unknown id. */
export function readIds(request: Request): Record<string, string> {
  const ids: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params)) {
    const { data } = field.id.safeParse(value);
    if (data === undefined) throw new Refusal('not_found');
    ids[name] = data;
  }
  return ids;
}

export function readIdempotencyKey(request: Request): string | undefined {
  const key = request.get('Idempotency-Key');
  if (key && !/^[\x20-\x7e]{1,255}$/.test(key))
    throw invalidField('Idempotency-Key', 'invalid');
  return key || undefined;
}
