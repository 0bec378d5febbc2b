import { z } from 'zod';
import { problem } from '../../messages';
import { LIMITS } from '../../rules/limits';
import { listOf, type Endpoints } from '../endpoint';
import * as field from '../fields';
import { membership, plan } from '../records';
import { planTerms, refundTerms } from '../terms';
import { membershipDetail, paidMembership } from '../views';

const MOST_VISITS = 50;

export const planInput = z.object({
  name: field.name,
  serviceIds: field
    .ids(LIMITS.servicesPerSalon)
    .min(1, problem('services_needed')),
  visits: field.wholeNumber(1, MOST_VISITS, 'visits_range'),
  validityDays: field.wholeNumber(7, 365, 'validity_range'),
  priceMinor: field.priceMinor,
  active: z.boolean().optional(),
});

const amountMinor = z.int().min(0).max(LIMITS.priceMinor).optional();

export const refundInput = z.object({ amountMinor, terms: refundTerms });

/** The last three are the owner's, for a membership that is already running. */
export const deskSaleInput = z.object({
  planId: field.id,
  terms: planTerms,
  visitsLeft: planInput.shape.visits.optional(),
  lastDay: field.date.optional(),
  amountMinor,
});

export const correctionInput = z.object({
  /** Reserved visits come on top. */
  visitsLeft: z.int().min(0).max(MOST_VISITS).optional(),
  lastDay: field.date.optional(),
  reason: field.reason,
});

/** What a refund would propose. */
const unusedMinor = z.int();

export const membershipEndpoints = {
  listPlans: {
    method: 'GET',
    path: '/salons/:salonId/plans',
    summary: 'Lists plans; a client gets those on sale',
    access: 'seeSalon',
    response: listOf(plan),
  },
  createPlan: {
    method: 'POST',
    path: '/salons/:salonId/plans',
    summary: 'Adds a plan',
    access: 'manageSalon',
    body: planInput,
    response: plan,
    creates: true,
  },
  updatePlan: {
    method: 'PATCH',
    path: '/salons/:salonId/plans/:itemId',
    summary: 'Changes a plan; memberships already sold keep their terms',
    access: 'manageSalon',
    body: planInput.partial(),
    response: plan,
    edits: 'plan',
  },
  deletePlan: {
    method: 'DELETE',
    path: '/salons/:salonId/plans/:itemId',
    summary: 'Removes a plan that has no sales',
    access: 'manageSalon',
    edits: 'plan',
  },
  connectPayouts: {
    method: 'POST',
    path: '/salons/:salonId/payouts',
    summary: "Gives the address of the processor's onboarding page",
    access: 'manageSalon',
    response: z.object({ url: z.string() }),
  },
  listSalonMemberships: {
    method: 'GET',
    path: '/salons/:salonId/memberships',
    summary: "Lists the salon's active memberships",
    access: 'manageMemberships',
    query: field.paging,
    response: listOf(membership.extend({ clientName: z.string() })),
  },
  sellAtDesk: {
    method: 'POST',
    path: '/salons/:salonId/clients/:itemId/memberships',
    summary: 'Records a plan as paid at the desk, or as already running',
    access: 'sellAtDesk',
    body: deskSaleInput,
    response: paidMembership,
    creates: true,
  },
  buyMembership: {
    method: 'POST',
    path: '/memberships',
    summary: 'Starts a card purchase',
    access: 'user',
    body: z.object({ salonId: field.id, planId: field.id, terms: planTerms }),
    response: z.object({
      membership: paidMembership,
      clientSecret: z.string(),
    }),
    creates: true,
  },
  getMembership: {
    method: 'GET',
    path: '/memberships/:membershipId',
    summary: 'Reads a membership and its payment',
    access: 'user',
    response: membershipDetail
      .partial({ corrections: true })
      .extend({ unusedMinor }),
    clientResponse: paidMembership.extend({ unusedMinor }),
  },
  correctMembership: {
    method: 'PATCH',
    path: '/memberships/:membershipId',
    summary: "Corrects a membership's visits left or last day; owner only",
    access: 'user',
    body: correctionInput,
    response: membershipDetail,
    edits: 'membership',
  },
  refundMembership: {
    method: 'POST',
    path: '/memberships/:membershipId/refund',
    summary: 'Refunds a membership and cancels its future bookings; owner only',
    access: 'user',
    body: refundInput,
    response: paidMembership,
  },
  listMyMemberships: {
    method: 'GET',
    path: '/me/memberships',
    summary: "Lists a client's memberships, newest first",
    access: 'user',
    query: field.paging.extend({ salonId: field.id.optional() }),
    response: listOf(paidMembership),
  },
} as const satisfies Endpoints;
