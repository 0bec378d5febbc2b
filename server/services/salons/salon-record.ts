import { can, type JoinedSalon } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import { isClient, type Actor } from '../access';
import type { SalonRow } from '../salon-change';

export const searchTextOf = ({ name, city }: Pick<SalonRow, 'name' | 'city'>) =>
  foldForSearch(`${name} ${city}`);

export function toJoinedSalon(row: SalonRow, actor: Actor): JoinedSalon {
  return {
    ...row,
    payoutAccountId: can(actor.role, 'manageSalon')
      ? row.payoutAccountId
      : null,
    myRole: actor.role,
    myStaffId: isClient(actor) ? null : actor.staffId,
    myClientProfileId: isClient(actor) ? actor.clientProfileId : null,
  };
}
