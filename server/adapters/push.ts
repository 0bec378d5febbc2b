import type { Notification } from '@barbershop/core';

export interface Push extends Pick<
  Notification,
  'kind' | 'refId' | 'title' | 'body'
> {
  userId: string;
  tokens: string[];
}

export interface PushTransport {
  /** Rejects when the message was not taken. Never call it inside a transaction. */
  send(push: Push): Promise<void>;
}
