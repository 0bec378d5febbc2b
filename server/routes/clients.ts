import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import { createClient, updateClient } from '../services/clients/save-client';

export const clientRoutes: Route[] = [
  route(endpoints.createClient, ({ context, place, body }) =>
    createClient(context, place.salonId, body),
  ),
  route(endpoints.updateClient, ({ context, params, body }) =>
    updateClient(context, params, body),
  ),
];
