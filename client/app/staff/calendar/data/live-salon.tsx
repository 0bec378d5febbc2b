import { endpoints, shiftDate } from '@barbershop/core';
import { useSalon } from '@/hooks/use-account';
import { useLongPoll } from '@/hooks/use-long-poll';
import { useToday } from '@/hooks/use-now';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api/base';
import { useCalendarWeek } from './use-calendar';
import { useServices, useTeam } from './use-team';

/** Keeps the staff screens current, and what is read offline at hand. It draws nothing. */
export function LiveSalon() {
  const dispatch = useAppDispatch();
  const salon = useSalon();
  const today = useToday(salon.timeZone);
  useCalendarWeek(today);
  useCalendarWeek(shiftDate(today, 7));
  useServices();
  useTeam();

  useLongPoll(
    endpoints.waitForChanges,
    (previous) => ({ salonId: salon.id, query: { since: previous?.revision } }),
    ({ revision }, previous) => {
      if (revision === previous?.revision) return;
      dispatch(
        api.util.invalidateTags([
          'Bookings',
          'Salon',
          'Clients',
          'Memberships',
        ]),
      );
    },
  );
  return null;
}
