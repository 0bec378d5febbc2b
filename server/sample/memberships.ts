import { DAY, type Membership } from '@barbershop/core';
import { plans } from '../models';
import { recordDeskSale } from '../services/memberships/desk-sale';
import { PLANS } from './content';
import { usualService } from './diary';
import { cycle } from './random';
import type { SampleClient, SampleSalon } from './set-up-salon';

/** Adds the plans and sells each member one, about a month ago. By client id. */
export async function sellMemberships(
  shop: SampleSalon,
  members: readonly SampleClient[],
): Promise<Map<string, Membership>> {
  const onSale = await shop.tx
    .insert(plans)
    .values(
      PLANS.map(({ covers, ...plan }) => ({
        ...plan,
        salonId: shop.salon.id,
        serviceIds: shop.menu
          .filter(({ name }) => covers.includes(name))
          .map(({ id }) => id),
      })),
    )
    .returning();
  const sold = new Map<string, Membership>();
  for (const [index, client] of members.entries()) {
    const usual = usualService(shop, shop.clients.indexOf(client));
    const useful = onSale.filter((plan) => plan.serviceIds.includes(usual.id));
    const membership = await recordDeskSale(
      { ...shop, now: shop.now - (25 + (index % 15)) * DAY },
      {
        clientProfileId: client.id,
        planId: cycle(useful, index).id,
        recordedBy: shop.owner.id,
      },
    );
    sold.set(client.id, membership);
  }
  return sold;
}
