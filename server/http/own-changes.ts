/** Adds the salon's changes to a write's answer, so that the device that made it needs no other request. */
import {
  CHANGES_HEADER,
  changesQuery,
  salonChanges,
  type SalonChanges,
} from '@barbershop/core';
import type { Response } from 'express';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { actorIn, type Caller } from '../services/access';
import { waitForChanges } from '../services/live/changes';
import { validate } from './input';

interface Write {
  context: Context;
  caller: Caller | undefined;
  response: Response;
}

async function readChanges(
  context: Context,
  caller: Caller,
  header: string,
): Promise<SalonChanges | undefined> {
  const [id = '', since, mark] = header.split(':');
  try {
    const { salonId } = actorIn(caller, id);
    const asked = { salonId, ...validate(changesQuery, { since, mark }) };
    return salonChanges.parse(
      await waitForChanges(context, caller, asked, AbortSignal.abort()),
    );
  } catch (err) {
    // The write's own result must get through, and the long poll brings the changes.
    if (!(err instanceof Refusal))
      context.log.warn({ err }, 'Could not add the changes to an answer');
    return undefined;
  }
}

/** A refusal gets them too, since it often means that the device was behind. */
export async function withOwnChanges(
  { context, caller, response }: Write,
  handle: () => unknown,
): Promise<unknown> {
  const header = response.req.get(CHANGES_HEADER);
  if (!caller || !header || response.req.method === 'GET') return handle();
  const addChanges = async () => {
    response.locals.salonChanges = await readChanges(context, caller, header);
  };
  try {
    const result = await handle();
    await addChanges();
    return result;
  } catch (failure) {
    if (failure instanceof Refusal) await addChanges();
    throw failure;
  }
}
