import type { StrandedAppointment } from '@barbershop/core';
import { useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { calendarApi } from '@/store/api/calendar';

const isSame = (a: StrandedAppointment, b: StrandedAppointment) =>
  a.id === b.id &&
  a.version === b.version &&
  a.proposal?.startAt === b.proposal?.startAt &&
  a.proposal?.staffId === b.proposal?.staffId;

/** The proposals as the user is reading them. Newer ones wait until they are asked for. */
export function useReadProposals() {
  const query = calendarApi.useListStrandedQuery(
    { salonId: useSalon().id },
    { refetchOnMountOrArgChange: true },
  );
  const latest = query.currentData?.items ?? [];
  const fetchedAt = query.fulfilledTimeStamp ?? 0;
  // What was cached before the sheet opened is about to be replaced.
  const [cachedAt] = useState(fetchedAt);
  const [read, setRead] = useState<StrandedAppointment[]>();
  const [renewedIds, setRenewedIds] = useState<string[]>([]);
  if (!read && fetchedAt > cachedAt) setRead(latest);

  const newer = latest.filter(
    (one) => read && !read.some((seen) => isSame(seen, one)),
  );
  const bookings = read?.filter(({ id }) =>
    latest.some((one) => one.id === id),
  );
  return {
    query: {
      currentData: bookings,
      error: query.error,
      refetch: query.refetch,
    },
    hasNewer: newer.length > 0,
    /** The rows that the last `showNewer` changed. */
    renewedIds,
    showNewer() {
      setRead(latest);
      setRenewedIds(newer.map(({ id }) => id));
    },
  };
}
