/** What only the stand-in has: `/api/_test`, and the faults that it switches on. */
import { field } from '@barbershop/core';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { StoppableClock } from '../adapters/clock';
import type { Mail } from '../adapters/mail';
import type { Push } from '../adapters/push';
import { Refusal } from '../errors';
import { answer } from './answer';
import { readBody, validate } from './input';

const SLOW_MS = 3000;

const clockInput = z.object({ now: field.instant.nullable() });
const faultInput = z.object({
  mode: z.enum(['slow', 'unreachable', 'refusing', 'off']),
});
const mailQuery = z.object({ to: z.string().trim().toLowerCase().optional() });
const pushQuery = z.object({ userId: z.string().optional() });

type Fault = z.infer<typeof faultInput>['mode'];

interface Controlled {
  clock: StoppableClock;
  mails: Mail[];
  pushes: Push[];
  runJobs(): Promise<void>;
  wakeCalendars(): Promise<void>;
}

export function createControls({
  clock,
  mails,
  pushes,
  runJobs,
  wakeCalendars,
}: Controlled) {
  let fault: Fault = 'off';
  const underWay = new Set<Response>();

  const control =
    (act: (request: Request, response: Response) => Promise<object> | object) =>
    async (request: Request, response: Response) =>
      answer(response, clock, 200, await act(request, response));

  const controls = Router()
    .post(
      '/clock',
      control(async (request, response) => {
        const { now } = await readBody(clockInput, request, response);
        clock.stopAt(now === null ? null : Date.parse(now));
        await wakeCalendars();
        return { now };
      }),
    )
    .post(
      '/jobs',
      control(async () => {
        await runJobs();
        return {};
      }),
    )
    .get(
      '/mail',
      control((request) => {
        const { to } = validate(mailQuery, request.query);
        return { items: mails.filter((mail) => !to || mail.to === to) };
      }),
    )
    .get(
      '/push',
      control((request) => {
        const { userId } = validate(pushQuery, request.query);
        const items = pushes
          .filter((push) => !userId || push.userId === userId)
          .map(({ kind, refId, title, body }) => ({
            kind,
            refId,
            title,
            body,
          }));
        return { items };
      }),
    )
    .post(
      '/fault',
      control(async (request, response) => {
        fault = (await readBody(faultInput, request, response)).mode;
        // A server that cannot be reached does not keep its long polls either.
        if (fault === 'unreachable') underWay.forEach((held) => held.destroy());
        return { mode: fault };
      }),
    );

  return Router()
    .use('/api/_test', controls)
    .use(['/api', '/processor'], (_request, response, next) => {
      if (fault === 'unreachable') return void response.destroy();
      if (fault === 'refusing') return next(new Refusal('unavailable'));
      underWay.add(response);
      response.once('close', () => underWay.delete(response));
      if (fault === 'slow') setTimeout(next, SLOW_MS);
      else next();
    });
}
