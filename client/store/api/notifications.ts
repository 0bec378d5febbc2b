import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: from(build, endpoints.listNotifications).pages(
      'Notifications',
    ),
    markNotificationsRead: from(build, endpoints.markNotificationsRead).write(
      'Notifications',
    ),
    registerPushToken: from(build, endpoints.registerPushToken).write(),
  }),
});
