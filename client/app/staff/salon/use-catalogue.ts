import type { Service, StaffMember } from '@barbershop/core';
import type { QueryLike } from '@/components/query-state';
import { useSalon } from '@/hooks/use-account';
import { salonsApi } from '@/store/api/salons';

export interface Catalogue {
  services: Service[];
  staff: StaffMember[];
}

/** Services and team as one query, since the screen of each edits its links to the other. */
export function useCatalogue(): QueryLike<Catalogue> {
  const salonId = useSalon().id;
  const services = salonsApi.useListServicesQuery({ salonId });
  const staff = salonsApi.useListStaffQuery({ salonId });
  return {
    currentData: services.currentData &&
      staff.currentData && {
        services: services.currentData.items,
        staff: staff.currentData.items,
      },
    error: services.error ?? staff.error,
    refetch: () => [services.refetch(), staff.refetch()],
  };
}

/** Someone who performs nothing has no column, unless there is nothing to perform yet. */
export const takesClients = (member: StaffMember, services: Service[]) =>
  member.serviceIds.length > 0 || services.length === 0;
