import { useMySalons, useSalonOf } from '@/hooks/use-salon-of';

/** The name of a record's salon, for a client who has more than one. */
export function useSalonCaption(record: { salonId: string }) {
  const { name } = useSalonOf(record);
  return useMySalons().length > 1 ? name : undefined;
}
