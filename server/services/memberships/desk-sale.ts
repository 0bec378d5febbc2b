import type { PaidMembership } from '@barbershop/core';
import type { Context } from '../../context';
import { toPaidMembership } from '../../models/queries/memberships';
import type { StaffActor } from '../access';
import { changeSalon, type SalonChange } from '../salon-change';
import { activateSale, openSale, planOnSale, type SaleRequest } from './sale';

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

export const sellAtDesk = (
  context: Context,
  owner: StaffActor,
  request: SaleRequest,
) =>
  changeSalon(context, owner.salonId, (change) =>
    recordDeskSale(change, { ...request, recordedBy: owner.staffId }),
  );
