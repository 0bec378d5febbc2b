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
import { useToast } from '@/components/toast';
import { useLocale } from '@/i18n';
import { shownName } from '@/i18n/shown-name';
import { asApiError } from '@/services/http';
import { useAppDispatch } from '@/store';
import { itemsOf } from '@/store/api/base';
import { changeBooking, useBookingAction } from '../data/use-booking-action';

/** Acting on a list of bookings, one at a time or all that are shown. */
export function useQueue(
  data: { pages: Page<ListedAppointment>[] } | undefined,
) {
  const { t } = useTranslation(['calendar', 'common']);
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const toast = useToast();
  const act = useBookingAction();
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const [problem, setProblem] = useState<{
    message: string;
    detail?: string;
  }>();
  const bookings = itemsOf(data);
  const batch = bookings.slice(0, LIMITS.batch);

  async function whileBusy<Result>(
    ids: string[],
    work: Promise<Result>,
  ): Promise<Result> {
    setBusyIds((others) => [...others, ...ids]);
    const result = await work;
    setBusyIds((all) => all.filter((id) => !ids.includes(id)));
    return result;
  }

  async function undoAll(changed: ListedAppointment[]) {
    const outcomes = await Promise.all(
      // The batch raised each version by one.
      changed.map(({ id, version }) =>
        dispatch(
          changeBooking({ id, version: version + 1 }, { action: 'undo' }),
        ),
      ),
    );
    const [done, total] = [
      outcomes.filter(({ data }) => data).length,
      changed.length,
    ];
    toast({ text: t('queues.undone', { done, total }), isError: done < total });
  }

  return {
    bookings,
    problem,
    batchSize: batch.length,
    isBusy: (booking?: ListedAppointment) =>
      booking ? busyIds.includes(booking.id) : busyIds.length > 0,

    async actOn(booking: ListedAppointment, change: AppointmentChange) {
      const { error } = await whileBusy([booking.id], act(booking, change));
      setProblem(
        error && {
          message: shownName(booking.clientName),
          detail: error.message,
        },
      );
    },

    /** True when nothing was skipped. */
    async actOnAll(
      send: (
        body: Batch,
      ) => Promise<{ data?: { skipped: Skipped }; error?: unknown }>,
      done: (count: number) => string,
      { undoable = false } = {},
    ) {
      const ids = batch.map(({ id }) => id);
      const versions = Object.fromEntries(
        batch.map(({ id, version }) => [id, version]),
      );
      const { data: result, error } = await whileBusy(
        ids,
        send({ ids, versions }),
      );
      if (!result) {
        setProblem({ message: asApiError(error).message });
        return false;
      }
      const { skipped } = result;
      const lines = skipped.map(
        ({ id, code }) =>
          `${shownName(batch.find((booking) => booking.id === id)?.clientName ?? '')}: ${errorMessage(code, locale)}`,
      );
      setProblem(
        lines.length > 0
          ? {
              message: t('queues.skipped', { count: lines.length }),
              detail: lines.join('\n'),
            }
          : undefined,
      );
      const changed = batch.filter(
        ({ id }) => !skipped.some((one) => one.id === id),
      );
      const undo = {
        label: t('common:actions.undo'),
        onPress: () => void undoAll(changed),
      };
      toast({
        text: done(changed.length),
        actions: undoable && changed.length > 0 ? [undo] : [],
      });
      return skipped.length === 0;
    },
  };
}
