import type { Notification } from '@barbershop/core';

export interface Push extends Omit<Notification, 'sendAt' | 'sentAt'> {
  /** The user's registered devices; there may be none. */
  tokens: string[];
}

export interface PushTransport {
  /** Rejects when the message was not taken. Never call it inside a transaction. */
  send(push: Push): Promise<void>;
}

/**
 * Reaches no device, so it needs no token. An open app gets what was sent from
 * `GET /me/pushes`.
 */
export const localPush = (onSend: (push: Push) => void): PushTransport => ({
  send: async (push) => onSend(push),
});
