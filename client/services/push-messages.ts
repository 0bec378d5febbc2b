/** The part of push that phones and browsers share. */
import type { Notification } from '@barbershop/core';

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type PushHandler = (notification: Notification) => void;

export function createChannel() {
  const handlers = new Set<PushHandler>();
  return {
    listen(handler: PushHandler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (notification: Notification) =>
      handlers.forEach((handler) => handler(notification)),
  };
}

/** The local transport hands each message to `receive`, which fires the `onMessage` handlers. */
export const { listen: onMessage, emit: receive } = createChannel();
