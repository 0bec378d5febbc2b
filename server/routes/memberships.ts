import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import { placeIn } from '../services/access';
import { buyMembership } from '../services/memberships/card-purchase';
import { sellAtDesk } from '../services/memberships/desk-sale';
import {
  getMembership,
  listMyMemberships,
  listSalonMemberships,
} from '../services/memberships/read';
import { refundMembership } from '../services/memberships/refund';
import { connectPayouts } from '../services/payments/payouts';
import {
  createPlan,
  deletePlan,
  listPlans,
  updatePlan,
} from '../services/plans/plans';

export const membershipRoutes: Route[] = [
  route(endpoints.listPlans, ({ context, place }) => listPlans(context, place)),
  route(endpoints.createPlan, ({ context, place, body }) =>
    createPlan(context, place.salonId, body),
  ),
  route(endpoints.updatePlan, ({ context, place, params, body }) =>
    updatePlan(context, place.salonId, params.itemId, body),
  ),
  route(endpoints.deletePlan, ({ context, place, params }) =>
    deletePlan(context, place.salonId, params.itemId),
  ),
  route(endpoints.connectPayouts, ({ context, place, caller, origin }) =>
    connectPayouts(context, {
      salonId: place.salonId,
      origin,
      locale: caller.locale,
    }),
  ),
  route(endpoints.listSalonMemberships, ({ context, place, query }) =>
    listSalonMemberships(context, place.salonId, query.cursor),
  ),
  route(endpoints.sellAtDesk, ({ context, place, params, body, requestKey }) =>
    sellAtDesk(context, place, {
      clientProfileId: params.itemId,
      planId: body.planId,
      requestKey,
    }),
  ),
  route(endpoints.buyMembership, ({ context, caller, body, requestKey }) =>
    buyMembership(context, placeIn(caller, body.salonId), {
      planId: body.planId,
      requestKey,
    }),
  ),
  route(endpoints.getMembership, ({ context, caller, params }) =>
    getMembership(context, caller, params.membershipId),
  ),
  route(endpoints.refundMembership, ({ context, caller, params, body }) =>
    refundMembership(context, caller, params.membershipId, body.amountMinor),
  ),
  route(endpoints.listMyMemberships, ({ context, caller, query }) =>
    listMyMemberships(context, caller, query),
  ),
];
