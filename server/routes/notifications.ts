import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import {
  listNotifications,
  waitForPushes,
} from '../services/notifications/inbox';
import { registerPushToken } from '../services/notifications/push-tokens';
import { markRead } from '../services/notifications/unread';

export const notificationRoutes: Route[] = [
  route(endpoints.listNotifications, ({ context, caller, query }) =>
    listNotifications(context, caller.id, query.cursor),
  ),
  route(endpoints.markNotificationsRead, ({ context, caller, body }) =>
    markRead(context.db, caller.id, body.newestId),
  ),
  route(endpoints.waitForPushes, ({ context, caller, query, signal }) =>
    waitForPushes(context, caller, query, signal),
  ),
  route(endpoints.registerPushToken, ({ context, caller, body }) =>
    registerPushToken(context, caller, body.token),
  ),
];
