import type { JoinedSalon } from '@barbershop/core';
import { salonsApi } from '@/store/api/salons';

const NONE: JoinedSalon[] = [];

/** Every salon that the account belongs to, as loaded at the start. */
export const useMySalons = () =>
  salonsApi.endpoints.listMySalons.useQueryState().data?.items ?? NONE;

/** For a salon joined on another device, until the list has been reloaded. */
const UNKNOWN = { name: '', timeZone: 'UTC', currency: 'PLN' };

/** The salon of a record, in a list that spans several salons. */
export const useSalonOf = ({ salonId }: { salonId: string }) =>
  useMySalons().find(({ id }) => id === salonId) ?? UNKNOWN;
