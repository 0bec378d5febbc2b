import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import {
  getClientCard,
  listClientAppointments,
} from '../services/clients/client-card';
import {
  dismissDuplicate,
  listDuplicates,
} from '../services/clients/duplicates';
import { createClient } from '../services/clients/save-client';
import { searchClients } from '../services/clients/search-clients';
import { eraseClient } from '../services/privacy/erase-client';
import { exportClient } from '../services/privacy/export';
import { mergeClients, updateClient } from '../services/salons/update-client';

export const clientRoutes: Route[] = [
  route(endpoints.listClients, ({ context, actor, query }) =>
    searchClients(context.db, actor.salonId, query),
  ),
  route(endpoints.createClient, ({ context, actor, body }) =>
    createClient(context, actor.salonId, body),
  ),
  route(endpoints.getClient, ({ context, actor, params }) =>
    getClientCard(context, actor, params.itemId),
  ),
  route(endpoints.listClientAppointments, ({ context, actor, params, query }) =>
    listClientAppointments(context.db, actor, params.itemId, query.cursor),
  ),
  route(endpoints.updateClient, ({ context, actor, params, body }) =>
    updateClient(context, actor, params.itemId, body),
  ),
  route(endpoints.mergeClients, ({ context, actor, params, body, locale }) =>
    mergeClients(context, actor, { itemId: params.itemId, ...body }, locale),
  ),
  route(endpoints.listDuplicates, ({ context, actor, query }) =>
    listDuplicates(context.db, actor.salonId, query),
  ),
  route(endpoints.dismissDuplicate, ({ context, params }) =>
    dismissDuplicate(context, params),
  ),
  route(endpoints.eraseClient, ({ context, actor, params }) =>
    eraseClient(context, actor, params.itemId),
  ),
  route(endpoints.exportClient, ({ context, params }) =>
    exportClient(context, params),
  ),
];
