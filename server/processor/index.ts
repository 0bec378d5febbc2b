/**
 * A card processor for tests and trials. It keeps its own records, and tells
 * the backend of a payment only by a signed event over HTTP.
 */
import type { Router } from 'express';
import type { PaymentProcessor } from '../adapters/payment-processor';
import { startOnboarding } from './accounts';
import { eventSender, type ProcessorOptions } from './events';
import { cancelIntent, createIntent, refundIntent } from './intents';
import { processorRouter } from './router';
import { isSigned, SIGNATURE_HEADER } from './signature';

interface LocalProcessor extends PaymentProcessor {
  /** Serves `/processor`. */
  router: Router;
  /** Begins sending events, those left from before a restart included. */
  start(webhookUrl: string): void;
  stop(): Promise<void>;
}

export function localProcessor(options: ProcessorOptions): LocalProcessor {
  const { db, signingKey } = options;
  const events = eventSender(options);
  return {
    router: processorRouter(db, events.sendSoon),
    start: events.start,
    stop: events.stop,
    resendEvents: events.sendNow,
    startOnboarding: (request) => startOnboarding(db, request),
    createIntent: (request) => createIntent(db, request),
    cancelIntent: (intentId) => cancelIntent(db, intentId),
    refund: (intentId, amountMinor) => refundIntent(db, intentId, amountMinor),
    readEvent: (body, headers) =>
      isSigned(body, headers[SIGNATURE_HEADER], signingKey)
        ? JSON.parse(body.toString())
        : 'unverified',
  };
}
