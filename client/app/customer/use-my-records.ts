/** The client's lists span all of their salons, so switching salon needs no connection. */
import { skipToken } from '@reduxjs/toolkit/query';
import { use, useEffect } from 'react';
import type { PagedQuery } from '@/components/paged-list';
import { SalonContext } from '@/hooks/use-account';
import { customerApi } from '@/store/api/customer';
import { membershipsApi } from '@/store/api/memberships';
import { salonsApi } from '@/store/api/salons';

export type When = 'upcoming' | 'past';

export const useMyMemberships = () =>
  membershipsApi.useListMyMembershipsInfiniteQuery();

export const useMyAppointments = (when: When) =>
  customerApi.useListMyAppointmentsInfiniteQuery({ query: { when } });

function useEveryPage(query: PagedQuery<unknown>) {
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage]);
}

/**
 * The device keeps only the answers that are in use, so this holds them all
 * open. Home and Book search the first two, which must therefore be whole.
 */
export function useOfflineCopies() {
  const salon = use(SalonContext);
  const ofSalon = salon ? { salonId: salon.id } : skipToken;
  useEveryPage(useMyMemberships());
  useEveryPage(useMyAppointments('upcoming'));
  useMyAppointments('past');
  salonsApi.useListServicesQuery(ofSalon);
  salonsApi.useListStaffQuery(ofSalon);
}
