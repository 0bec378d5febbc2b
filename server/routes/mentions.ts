import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import {
  dismissMention,
  listMentions,
  rewordMention,
} from '../services/privacy/mention-list';

export const mentionRoutes: Route[] = [
  route(endpoints.listMentions, ({ context, actor, query }) =>
    listMentions(context.db, actor.salonId, query.cursor),
  ),
  route(endpoints.rewordMention, ({ context, params, body }) =>
    rewordMention(context, params, body),
  ),
  route(endpoints.dismissMention, ({ context, params }) =>
    dismissMention(context, params),
  ),
];
