import { endpoints, type ProfileInput } from '@barbershop/core';
import { api, from } from './base';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    health: from(build, endpoints.health).write(),
    getFeatures: from(build, endpoints.getFeatures).read(),
    sendCode: from(build, endpoints.sendCode).write(),
    signUp: from(build, endpoints.signUp).write(),
    signIn: from(build, endpoints.signIn).write(),
    resetPassword: from(build, endpoints.resetPassword).write(),
    signInToDemo: from(build, endpoints.signInToDemo).write(),
    getMe: from(build, endpoints.getMe).read('Me'),
    updateMe: from(build, endpoints.updateMe).write('Me', 'Notifications'),
    deleteMe: from(build, endpoints.deleteMe).write(),
    exportMe: from(build, endpoints.exportMe).write(),
  }),
});

export type PreferenceChange = Pick<ProfileInput, 'locale' | 'notifications'>;

export const showPreferences = (body: PreferenceChange) =>
  accountsApi.util.updateQueryData('getMe', undefined, (user) => {
    user.locale = body.locale ?? user.locale;
    Object.assign(user.notifications, body.notifications);
  });
