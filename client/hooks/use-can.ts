import { can, canWorkColumn, type Permission } from '@barbershop/core';
import { useSalon } from './use-account';

/** Whether the user has a permission in the salon that the app is showing. */
export const useCan = (permission: Permission) =>
  can(useSalon().myRole, permission);

/** Tells whether the user may book and block a barber's time, or with null the whole salon's. */
export function useCanWorkColumn() {
  const { myRole: role, myStaffId: staffId } = useSalon();
  return (column: string | null) =>
    staffId !== null && canWorkColumn({ role, staffId }, column);
}
