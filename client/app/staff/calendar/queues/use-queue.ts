import {
  LIMITS,
  checkBulkAction,
  errorMessage,
  type AppointmentChange,
  type Batch,
  type ListedAppointment,
  type Queue,
  type Skipped,
  type StatusAction,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/use-now';
import { useWrite, type Steps } from '@/hooks/use-write';
import { useLocale } from '@/i18n';
import { itemsOf } from '@/store/api/base';
import { changeBooking, useBookingAction } from '../data/use-booking-action';
import { useQueueList } from '../data/use-queue-list';

interface BatchSequel {
  done: (count: number) => string;
  /** When nothing was skipped. */
  onAllDone?: () => void;
  undoable?: boolean;
}

/** Acting on a list of bookings, one at a time or all that are shown. */
export function useQueue(name: Queue) {
  const query = useQueueList(name);
  const now = useNow();
  const { t } = useTranslation(['calendar', 'common', 'writes']);
  const locale = useLocale();
  const write = useBookingAction({ inline: true });
  const undoing = useWrite();
  const [problem, setProblem] = useState<{
    message: string;
    detail?: string;
  }>();
  const bookings = itemsOf(query.currentData);

  const undoAll = (changed: ListedAppointment[]) =>
    undoing.run(
      (steps) =>
        Promise.allSettled(
          // The batch raised each version by one.
          changed.map(({ id, version }) =>
            changeBooking(
              steps,
              { id, version: version + 1 },
              { action: 'undo' },
            ),
          ),
        ),
      {
        done(outcomes) {
          const total = outcomes.length;
          const done = outcomes.filter(
            ({ status }) => status === 'fulfilled',
          ).length;
          return {
            text: t('queues.undone', { done, total }),
            isError: done < total,
          };
        },
      },
    );

  const lineOf = ({ id, code }: Skipped[number]) =>
    `${bookings.find((booking) => booking.id === id)?.clientName ?? ''}: ${errorMessage(code, locale)}`;

  return {
    query,
    bookings,
    problem: write.unknown ? { message: t('writes:unknown') } : problem,
    /** The rows that one action on all of them would take. */
    batchFor: (action: StatusAction) =>
      bookings
        .filter((booking) => !checkBulkAction(booking, action, now))
        .slice(0, LIMITS.batch),
    isBusy: (booking?: ListedAppointment) =>
      booking ? write.isBusy(booking.id) || write.isBusy('all') : write.busy,

    actOn(booking: ListedAppointment, change: AppointmentChange) {
      setProblem(undefined);
      return write.act(booking, change, {
        onRefused: ({ message: detail }) =>
          setProblem({ message: booking.clientName, detail }),
      });
    },

    actOnAll(
      batch: ListedAppointment[],
      send: (body: Batch, steps: Steps) => Promise<{ skipped: Skipped }>,
      { done, onAllDone, undoable }: BatchSequel,
    ) {
      const ids = batch.map(({ id }) => id);
      const versions = Object.fromEntries(
        batch.map(({ id, version }) => [id, version]),
      );
      setProblem(undefined);
      return write.run((steps) => send({ ids, versions }, steps), {
        id: 'all',
        done({ skipped }) {
          const changed = batch.filter(
            ({ id }) => !skipped.some((one) => one.id === id),
          );
          const undo = {
            label: t('common:actions.undo'),
            onPress: () => void undoAll(changed),
          };
          return {
            text: done(changed.length),
            actions: undoable && changed.length > 0 ? [undo] : [],
          };
        },
        onDone({ skipped }) {
          if (skipped.length === 0) return onAllDone?.();
          setProblem({
            message: t('queues.skipped', { count: skipped.length }),
            detail: skipped.map(lineOf).join('\n'),
          });
        },
        onRefused: ({ message }) => setProblem({ message }),
      });
    },
  };
}
