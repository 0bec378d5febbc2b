import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: from(build, endpoints.listNotifications).pages(
      'Notifications',
    ),
    registerPushToken: from(build, endpoints.registerPushToken).write(),
  }),
});
