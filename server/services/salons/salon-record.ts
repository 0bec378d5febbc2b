import type { JoinedSalon } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import type { Actor } from '../access';
import type { SalonRow } from '../salon-change';

export const searchTextOf = ({ name, city }: Pick<SalonRow, 'name' | 'city'>) =>
  foldForSearch(`${name} ${city}`);

export function toJoinedSalon(row: SalonRow, actor: Actor): JoinedSalon {
  const { searchText, revision, isSample, ...salon } = row;
  return {
    ...salon,
    payoutAccountId: actor.role === 'owner' ? row.payoutAccountId : null,
    myRole: actor.role,
    myStaffId: actor.role === 'client' ? null : actor.staffId,
    myClientProfileId: actor.role === 'client' ? actor.clientProfileId : null,
  };
}
