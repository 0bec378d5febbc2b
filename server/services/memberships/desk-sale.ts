import {
  countsLeaving,
  type Api,
  type BodyOf,
  type PaidMembership,
} from '@barbershop/core';
import type { Context } from '../../context';
import { toPaidMembership } from '../../models/queries/memberships';
import { permitted, type StaffActor } from '../access';
import { changeSalon, type SalonChange } from '../salon-change';
import { expiryOn } from './correct';
import {
  activateSale,
  openSale,
  planFor,
  planOnSale,
  type SaleRequest,
} from './sale';

export async function recordDeskSale(
  change: SalonChange,
  request: SaleRequest & { recordedBy: string },
): Promise<PaidMembership> {
  const plan = await planOnSale(change, request);
  const sale = await openSale(change, plan, request, {
    method: 'desk',
    recordedBy: request.recordedBy,
  });
  return toPaidMembership(await activateSale(change, sale), change.now);
}

type DeskSale = SaleRequest & BodyOf<Api['sellAtDesk']>;

/** It was sold before the salon moved in, so its plan need not be on sale. */
async function enterRunning(
  change: SalonChange,
  request: DeskSale,
  recordedBy: string,
): Promise<PaidMembership> {
  const plan = await planFor(change, request);
  const {
    visitsLeft = plan.visits,
    amountMinor = plan.priceMinor,
    lastDay,
  } = request;
  const sale = await openSale(
    change,
    { ...plan, priceMinor: amountMinor },
    request,
    { method: 'desk', recordedBy },
  );
  const started = await activateSale(change, sale, {
    ...countsLeaving(sale.membership, visitsLeft),
    ...(lastDay && { expiresAt: expiryOn(change, lastDay) }),
  });
  return toPaidMembership(started, change.now);
}

export function sellAtDesk(
  context: Context,
  actor: StaffActor,
  request: DeskSale,
) {
  const { visitsLeft, lastDay, amountMinor } = request;
  const isRunning = (visitsLeft ?? lastDay ?? amountMinor) !== undefined;
  if (isRunning) permitted(actor, 'manageMemberships');
  return changeSalon(context, actor.salonId, (change) =>
    isRunning
      ? enterRunning(change, request, actor.staffId)
      : recordDeskSale(change, { ...request, recordedBy: actor.staffId }),
  );
}
