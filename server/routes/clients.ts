import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import {
  getClientCard,
  listClientAppointments,
} from '../services/clients/client-card';
import { createClient, updateClient } from '../services/clients/save-client';
import { searchClients } from '../services/clients/search-clients';
import { eraseClient } from '../services/privacy/erase-client';
import { exportClient } from '../services/privacy/export';

export const clientRoutes: Route[] = [
  route(endpoints.listClients, ({ context, place, query }) =>
    searchClients(context.db, place.salonId, query),
  ),
  route(endpoints.createClient, ({ context, place, body }) =>
    createClient(context, place.salonId, body),
  ),
  route(endpoints.getClient, ({ context, place, params }) =>
    getClientCard(context, place, params.itemId),
  ),
  route(endpoints.listClientAppointments, ({ context, place, params, query }) =>
    listClientAppointments(context.db, place, params.itemId, query.cursor),
  ),
  route(endpoints.updateClient, ({ context, params, body }) =>
    updateClient(context, params, body),
  ),
  route(endpoints.eraseClient, ({ context, place, params }) =>
    eraseClient(context, place, params.itemId),
  ),
  route(endpoints.exportClient, ({ context, params }) =>
    exportClient(context, params),
  ),
];
