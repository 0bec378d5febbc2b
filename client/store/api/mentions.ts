import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const mentionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMentions: from(build, endpoints.listMentions).pages('Clients'),
    rewordMention: from(build, endpoints.rewordMention).write('Clients'),
    dismissMention: from(build, endpoints.dismissMention).write('Clients'),
  }),
});
