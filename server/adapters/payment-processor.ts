import type { IncomingHttpHeaders } from 'node:http';
import type { Locale } from '@barbershop/core';

export type ProcessorEvent =
  | { type: 'payment_succeeded' | 'payment_failed'; intentId: string }
  | { type: 'account_activated'; salonId: string; accountId: string };

export interface OnboardingRequest {
  salonId: string;
  /** Null the first time. */
  accountId: string | null;
  /** The scheme and host by which the owner reached this server. */
  origin: string;
  locale: Locale;
}

export interface IntentRequest {
  paymentId: string;
  accountId: string;
  amountMinor: number;
  currency: string;
}

/** Every call must be safe to repeat. Never make one inside a transaction. */
export interface PaymentProcessor {
  /** One salon has one account, however often it asks. */
  startOnboarding(
    request: OnboardingRequest,
  ): Promise<{ accountId: string; url: string }>;
  /** One payment has one intent, however often it asks. */
  createIntent(
    request: IntentRequest,
  ): Promise<{ intentId: string; clientSecret: string }>;
  /** `paid` means that it was too late to cancel. */
  cancelIntent(intentId: string): Promise<'cancelled' | 'paid'>;
  /** One intent is refunded once, however often it is asked. */
  refund(intentId: string, amountMinor: number): Promise<void>;
  /** Checks the signature on the raw body. `other` is an event of no interest here. */
  readEvent(
    body: Buffer,
    headers: IncomingHttpHeaders,
  ): ProcessorEvent | 'other' | 'unverified';
  /** Asks now for the events that the webhook has not taken. */
  resendEvents(): Promise<void>;
}
