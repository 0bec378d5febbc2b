import type { JoinedSalon } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import type { Place } from '../access';
import type { SalonRow } from '../salon-change';

export const searchTextOf = ({ name, city }: Pick<SalonRow, 'name' | 'city'>) =>
  foldForSearch(`${name} ${city}`);

export function toJoinedSalon(row: SalonRow, place: Place): JoinedSalon {
  const { searchText, revision, isSample, ...salon } = row;
  return {
    ...salon,
    payoutAccountId: place.role === 'owner' ? row.payoutAccountId : null,
    myRole: place.role,
    myStaffId: place.role === 'client' ? null : place.staffId,
    myClientProfileId: place.role === 'client' ? place.clientProfileId : null,
  };
}
