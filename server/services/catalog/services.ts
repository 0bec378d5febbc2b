import {
  LIMITS,
  type Page,
  type Service,
  type ServiceInput,
} from '@barbershop/core';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import { services, staffMembers } from '../../models';
import { ofSalon } from '../../models/queries/of-salon';
import { changeSalon, type SalonChange } from '../salon-change';
import { requireOwnIds, requireRoom } from '../salons/guards';

/** Clients get inactive ones too: a membership may still cover them. */
export async function listServices(
  db: Db,
  salonId: string,
): Promise<Page<Service>> {
  const rows = await db
    .select()
    .from(services)
    .where(eq(services.salonId, salonId))
    .orderBy(services.position);
  return { items: rows };
}

export function createService(
  context: Context,
  salonId: string,
  { staffIds, ...input }: ServiceInput,
): Promise<Service> {
  return changeSalon(context, salonId, async (change) => {
    await requireRoom(change, services, LIMITS.servicesPerSalon);
    const service = found(
      await change.tx
        .insert(services)
        .values({ ...input, salonId })
        .returning(),
    );
    const performs = staffIds
      ? await isAmong(change, staffIds)
      : eq(staffMembers.active, true);
    await assignService(change, service.id, performs);
    return service;
  });
}

export function updateService(
  context: Context,
  { salonId, itemId }: { salonId: string; itemId: string },
  { staffIds, ...input }: Partial<ServiceInput>,
): Promise<Service> {
  return changeSalon(context, salonId, async (change) => {
    const service = found(
      await change.tx
        .update(services)
        // `salonId` keeps the statement valid when the input is empty.
        .set({ ...input, salonId })
        .where(ofSalon(services, salonId, itemId))
        .returning(),
    );
    if (staffIds) {
      await assignService(change, itemId, await isAmong(change, staffIds));
    }
    return service;
  });
}

async function isAmong(change: SalonChange, staffIds: string[]) {
  await requireOwnIds(change, staffMembers, staffIds, 'staffIds');
  return inArray(staffMembers.id, staffIds);
}

/** Gives the service to the staff for whom `performs` holds, and takes it from the rest. */
async function assignService(
  { tx, salon }: SalonChange,
  serviceId: string,
  performs: SQL,
) {
  const { serviceIds } = staffMembers;
  await tx
    .update(staffMembers)
    .set({
      serviceIds: sql`case
        when not (${performs}) then array_remove(${serviceIds}, ${serviceId}::uuid)
        when ${serviceId}::uuid = any(${serviceIds}) then ${serviceIds}
        else array_append(${serviceIds}, ${serviceId}::uuid) end`,
    })
    .where(eq(staffMembers.salonId, salon.id));
}
