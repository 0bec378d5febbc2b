import { z } from 'zod';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';
import { notification } from '../records';

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: "Lists the caller's notifications, newest first",
    access: 'user',
    query: field.paging,
    response: listOf(notification.extend({ unread: z.boolean() })),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Marks a notification and all before it as read',
    access: 'user',
    body: z.object({ newestId: field.id }),
    repeatable: true,
  },
  waitForPushes: {
    method: 'GET',
    path: '/me/pushes',
    summary:
      "Waits for pushes sent after `since`, or for a client's records to differ from `stamp`; without `since`, answers at once",
    access: 'user',
    query: z.object({
      since: z.coerce.number<number>().int().min(0).optional(),
      stamp: field.opaqueText(64).optional(),
    }),
    response: z.object({
      position: z.int(),
      items: z.array(notification),
      stamp: z.string().optional(),
    }),
    longPoll: true,
  },
  registerPushToken: {
    method: 'POST',
    path: '/me/push-tokens',
    summary: "Registers a device's push token",
    access: 'user',
    body: z.object({ token: field.opaqueText(512) }),
  },
} as const satisfies Endpoints;
