import { skipToken } from '@reduxjs/toolkit/query';
import { useSalon } from '@/hooks/use-account';
import { clientsApi } from '@/store/api/clients';

/** Read afresh, since its memberships decide how a booking is paid for. */
export function useClientCard(itemId: string | null | undefined) {
  const salonId = useSalon().id;
  return clientsApi.useGetClientQuery(
    itemId ? { salonId, itemId } : skipToken,
    {
      refetchOnMountOrArgChange: true,
    },
  );
}
