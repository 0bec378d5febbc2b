import type { Service, StaffMember } from '@barbershop/core';
import { useSalon } from '@/hooks/use-account';
import { useCanWorkColumn } from '@/hooks/use-can';
import { salonsApi } from '@/store/api/salons';

const NONE: never[] = [];

export function useServices(): Service[] {
  return (
    salonsApi.useListServicesQuery({ salonId: useSalon().id }).data?.items ??
    NONE
  );
}

/** Someone who performs no service, such as a receptionist, cannot be booked. */
export const takesBookings = (member: StaffMember) =>
  member.active && member.serviceIds.length > 0;

export function useTeam() {
  const salon = useSalon();
  const team: StaffMember[] =
    salonsApi.useListStaffQuery({ salonId: salon.id }).data?.items ?? NONE;
  const canWorkColumn = useCanWorkColumn();
  return {
    /** The barbers whose time the user may book and block. */
    barbers: team.filter(
      (member) => takesBookings(member) && canWorkColumn(member.id),
    ),
    nameOf: (staffId: string) =>
      team.find(({ id }) => id === staffId)?.name ?? '',
  };
}
