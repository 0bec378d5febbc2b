import type { Queue } from '@barbershop/core';
import { useSalon } from '@/hooks/use-account';
import { FOLLOWED, QUEUE_LISTS, calendarApi } from '@/store/api/calendar';

/** The pages of one of the staff's lists, kept current and readable offline. */
export const useQueueList = (queue: Queue) =>
  calendarApi.endpoints[QUEUE_LISTS[queue]].useInfiniteQuery(
    { salonId: useSalon().id },
    FOLLOWED,
  );
