import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const membershipsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPlans: from(build, endpoints.listPlans).read('Plans', 'Salon'),
    createPlan: from(build, endpoints.createPlan).write('Plans'),
    updatePlan: from(build, endpoints.updatePlan).write('Plans'),
    deletePlan: from(build, endpoints.deletePlan).write('Plans'),
    connectPayouts: from(build, endpoints.connectPayouts).write('Salon'),
    listSalonMemberships: from(build, endpoints.listSalonMemberships).pages(
      'Memberships',
    ),
    listMyMemberships: from(build, endpoints.listMyMemberships).pages(
      'Memberships',
    ),
    // Never kept: a refund and a payment both need the membership as it is now.
    getMembership: {
      ...from(build, endpoints.getMembership).read(),
      keepUnusedDataFor: 0,
    },
    buyMembership: from(build, endpoints.buyMembership).write(
      'Memberships',
      'Plans',
    ),
    sellAtDesk: from(build, endpoints.sellAtDesk).write('Memberships', 'Plans'),
    correctMembership: from(build, endpoints.correctMembership).write(
      'Memberships',
    ),
    refundMembership: from(build, endpoints.refundMembership).write(
      'Memberships',
      'Bookings',
    ),
  }),
});
