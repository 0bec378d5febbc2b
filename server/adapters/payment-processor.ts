export interface PaymentProcessor {
  cancelIntent(intentId: string): Promise<void>;
}
