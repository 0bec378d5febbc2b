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
import { getInvite, joinSalon } from '../services/salons/join';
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
  route(endpoints.getInvite, ({ context, query }) =>
    getInvite(context.db, query.code),
  ),
  route(endpoints.joinSalon, ({ context, caller, body }) =>
    joinSalon(context, caller, body),
  ),
  route(endpoints.getSalon, ({ context, actor }) =>
    getSalon(context.db, actor),
  ),
  route(endpoints.updateSalon, ({ context, actor, body }) =>
    updateSalon(context, actor, body),
  ),
  route(endpoints.closeSalon, ({ context, actor }) =>
    closeSalon(context, actor),
  ),
  route(endpoints.listServices, ({ context, actor }) =>
    listServices(context.db, actor.salonId),
  ),
  route(endpoints.createService, ({ context, actor, body }) =>
    createService(context, actor.salonId, body),
  ),
  route(endpoints.updateService, ({ context, params, body }) =>
    updateService(context, params, body),
  ),
  route(endpoints.listStaff, ({ context, actor }) =>
    listStaff(context.db, actor),
  ),
  route(endpoints.createStaff, ({ context, caller, actor, body }) =>
    createStaff(context, caller, actor.salonId, body),
  ),
  route(endpoints.updateStaff, ({ context, caller, params, body }) =>
    updateStaff(context, caller, params, body),
  ),
];
