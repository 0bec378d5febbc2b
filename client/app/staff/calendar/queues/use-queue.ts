import {
  LIMITS,
  errorMessage,
  type AppointmentChange,
  type Batch,
  type ListedAppointment,
  type Page,
  type Skipped,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite, type Steps } from '@/hooks/use-write';
import { useLocale } from '@/i18n';
import { shownName } from '@/i18n/shown-name';
import { itemsOf } from '@/store/api/base';
import { changeBooking, useBookingAction } from '../data/use-booking-action';

interface BatchSequel {
  done: (count: number) => string;
  /** When nothing was skipped. */
  onAllDone: () => void;
  undoable?: boolean;
}

/** Acting on a list of bookings, one at a time or all that are shown. */
export function useQueue(
  data: { pages: Page<ListedAppointment>[] } | undefined,
) {
  const { t } = useTranslation(['calendar', 'common', 'writes']);
  const locale = useLocale();
  const write = useBookingAction({ inline: true });
  const undoing = useWrite();
  const [problem, setProblem] = useState<{
    message: string;
    detail?: string;
  }>();
  const bookings = itemsOf(data);
  const batch = bookings.slice(0, LIMITS.batch);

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
    `${shownName(batch.find((booking) => booking.id === id)?.clientName ?? '')}: ${errorMessage(code, locale)}`;

  return {
    bookings,
    problem: write.unknown ? { message: t('writes:unknown') } : problem,
    batchSize: batch.length,
    isBusy: (booking?: ListedAppointment) =>
      booking ? write.isBusy(booking.id) || write.isBusy('all') : write.busy,

    actOn(booking: ListedAppointment, change: AppointmentChange) {
      setProblem(undefined);
      return write.act(booking, change, {
        onRefused: ({ message: detail }) =>
          setProblem({ message: shownName(booking.clientName), detail }),
      });
    },

    actOnAll(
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
          if (skipped.length === 0) return onAllDone();
          setProblem({
            message: t('queues.skipped', { count: skipped.length }),
            detail: skipped.map(lineOf).join('\n'),
          });
        },
        onRefused: setProblem,
      });
    },
  };
}
