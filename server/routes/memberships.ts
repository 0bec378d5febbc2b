import { endpoints } from '@barbershop/core';
import { route, type Route } from '../http/route';
import { actorIn } from '../services/access';
import { buyMembership } from '../services/memberships/card-purchase';
import { correctMembership } from '../services/memberships/correct';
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
  route(endpoints.listPlans, ({ context, actor }) => listPlans(context, actor)),
  route(endpoints.createPlan, ({ context, actor, body }) =>
    createPlan(context, actor.salonId, body),
  ),
  route(endpoints.updatePlan, ({ context, actor, params, body }) =>
    updatePlan(context, actor.salonId, params.itemId, body),
  ),
  route(endpoints.deletePlan, ({ context, actor, params }) =>
    deletePlan(context, actor.salonId, params.itemId),
  ),
  route(endpoints.connectPayouts, ({ context, actor, caller, origin }) =>
    connectPayouts(context, {
      salonId: actor.salonId,
      origin,
      locale: caller.locale,
    }),
  ),
  route(endpoints.listSalonMemberships, ({ context, actor, query }) =>
    listSalonMemberships(context, actor.salonId, query.cursor),
  ),
  route(endpoints.sellAtDesk, ({ context, actor, params, body }) =>
    sellAtDesk(context, actor, {
      clientProfileId: params.itemId,
      ...body,
    }),
  ),
  route(endpoints.buyMembership, ({ context, caller, body }) =>
    buyMembership(context, actorIn(caller, body.salonId), body),
  ),
  route(endpoints.getMembership, ({ context, caller, params }) =>
    getMembership(context, caller, params.membershipId),
  ),
  route(endpoints.correctMembership, ({ context, caller, params, body }) =>
    correctMembership(context, caller, params.membershipId, body),
  ),
  route(endpoints.refundMembership, ({ context, caller, params, body }) =>
    refundMembership(context, caller, params.membershipId, body),
  ),
  route(endpoints.listMyMemberships, ({ context, caller, query }) =>
    listMyMemberships(context, caller, query),
  ),
];
