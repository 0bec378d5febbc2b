import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import {
  createService,
  listServices,
  updateService,
} from '../services/catalog/services';
import { closeSalon } from '../services/salons/close';
import {
  getSalon,
  listOwnSalons,
  searchSalons,
} from '../services/salons/find-salons';
import { joinSalon } from '../services/salons/join';
import { createSalon, updateSalon } from '../services/salons/set-up';
import { createStaff, listStaff, updateStaff } from '../services/team/staff';

export const salonRoutes: Route[] = [
  route(endpoints.listSalons, ({ context, caller, query }) =>
    query.q === undefined
      ? listOwnSalons(context, caller)
      : searchSalons(context.db, query.q, query.cursor),
  ),
  route(endpoints.createSalon, ({ context, caller, body }) =>
    createSalon(context, caller, body),
  ),
  route(endpoints.joinSalon, ({ context, caller, body }) =>
    joinSalon(context, caller, body),
  ),
  route(endpoints.getSalon, ({ context, place }) =>
    getSalon(context.db, place),
  ),
  route(endpoints.updateSalon, ({ context, place, body }) =>
    updateSalon(context, place, body),
  ),
  route(endpoints.closeSalon, ({ context, place }) =>
    closeSalon(context, place),
  ),
  route(endpoints.listServices, ({ context, place }) =>
    listServices(context.db, place.salonId),
  ),
  route(endpoints.createService, ({ context, place, body }) =>
    createService(context, place.salonId, body),
  ),
  route(endpoints.updateService, ({ context, params, body }) =>
    updateService(context, params, body),
  ),
  route(endpoints.listStaff, ({ context, place }) =>
    listStaff(context.db, place),
  ),
  route(endpoints.createStaff, ({ context, caller, place, body }) =>
    createStaff(context, caller, place.salonId, body),
  ),
  route(endpoints.updateStaff, ({ context, caller, params, body }) =>
    updateStaff(context, caller, params, body),
  ),
];
