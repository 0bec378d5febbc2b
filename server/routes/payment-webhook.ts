import express, { Router } from 'express';
import type { Context } from '../context';
import { takeProcessorEvent } from '../services/memberships/payment-events';

export const PAYMENT_WEBHOOK_PATH = '/webhooks/payments';

/** Outside the endpoint table, because the signature is on the unparsed body. */
export const paymentWebhook = (context: Context): Router =>
  Router().post(
    PAYMENT_WEBHOOK_PATH,
    express.raw({ type: () => true, limit: '64kb' }),
    async (request, response) => {
      const body: Buffer = request.body ?? Buffer.alloc(0);
      await takeProcessorEvent(context, body, request.headers);
      response.sendStatus(204);
    },
  );
