import { field } from '@barbershop/core';
import express, { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { Db } from '../context';
import { invalidField } from '../errors';
import { sendPage } from '../plain-page';
import {
  finishOnboarding,
  ONBOARDING_PATH,
  onboardingStatus,
} from './accounts';
import { confirmIntent } from './intents';
import { onboardingPage } from './onboarding-page';

/** What is malformed becomes an empty text, which matches no record and no card. */
const token = field.opaqueText(200).catch('');
const confirmation = z
  .object({ secret: token, cardNumber: z.string().catch('') })
  .catch({ secret: '', cardNumber: '' });
const language = field.locale.catch('en');

export function processorRouter(db: Db, onEvent: () => void): Router {
  async function confirm(request: Request, response: Response) {
    const { secret, cardNumber } = confirmation.parse(request.body);
    if (!secret) throw invalidField('secret', 'required');
    response.json({ status: await confirmIntent(db, secret, cardNumber) });
    onEvent();
  }

  async function showPage(request: Request, response: Response) {
    const status = await onboardingStatus(
      db,
      token.parse(request.params.token),
    );
    sendPage(
      response.status(status === 'unknown' ? 404 : 200),
      onboardingPage(status, language.parse(request.query.lang)),
    );
  }

  async function finish(request: Request, response: Response) {
    await finishOnboarding(db, token.parse(request.params.token));
    onEvent();
    await showPage(request, response);
  }

  return Router()
    .post('/processor/confirm', express.json({ limit: '2kb' }), confirm)
    .get(`${ONBOARDING_PATH}/:token`, showPage)
    .post(`${ONBOARDING_PATH}/:token`, finish);
}
