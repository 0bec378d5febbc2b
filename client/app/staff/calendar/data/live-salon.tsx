import { QUEUES, endpoints, shiftDate, type Queue } from '@barbershop/core';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useSalon } from '@/hooks/use-account';
import { useLongPoll } from '@/hooks/use-long-poll';
import { useToday } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useAppSelector, type RootState } from '@/store';
import { api } from '@/store/api/base';
import { nextPoll, pollAnswered } from '@/store/live/position';
import { useCalendarWeek } from './use-calendar';
import { useQueueList } from './use-queue-list';
import { useServices, useTeam } from './use-team';

/** Has a week at hand before it is asked for. It draws nothing. */
export function KeptWeek({ date }: { date: string }) {
  useCalendarWeek(date);
  return null;
}

function KeptQueue({ queue }: { queue: Queue }) {
  useQueueList(queue);
  return null;
}

/** Keeps the staff screens current, and what is read offline at hand. It draws nothing. */
export function LiveSalon() {
  const { dispatch, getState } = useStore<RootState>();
  const salon = useSalon();
  const today = useToday(salon.timeZone);
  const isFollowing = useAppSelector(
    ({ position }) => position?.salonId === salon.id,
  );
  useServices();
  useTeam();
  useLongPoll(
    endpoints.waitForChanges,
    () => nextPoll(salon.id, getState().position),
    (changes, _previous, request) => {
      if ('mark' in changes) dispatch(pollAnswered(request, changes));
    },
    ({ code }) => {
      // A barber who was deactivated no longer finds the salon.
      if (code === 'not_found') dispatch(api.util.invalidateTags(['Salon']));
    },
  );

  // What is read before following begins has to be read again. Offline, copies that are not in use would be dropped.
  const online = useOnline();
  const [keeps, setKeeps] = useState(false);
  if (!keeps && (isFollowing || !online)) setKeeps(true);
  if (!keeps) return null;
  return (
    <>
      <KeptWeek date={today} />
      <KeptWeek date={shiftDate(today, 7)} />
      {QUEUES.map((queue) => (
        <KeptQueue key={queue} queue={queue} />
      ))}
    </>
  );
}
