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
import { asApiError } from '@/services/http';
import { itemsOf } from '@/store/api/base';
import { useBookingAction } from '../data/use-booking-action';

/** Acting on a list of bookings, one at a time or all that are shown. */
export function useQueue(
  data: { pages: Page<ListedAppointment>[] } | undefined,
) {
  const { t } = useTranslation('calendar');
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

  return {
    bookings,
    problem,
    batchSize: batch.length,
    isBusy: (booking?: ListedAppointment) =>
      booking ? busyIds.includes(booking.id) : busyIds.length > 0,

    async actOn(booking: ListedAppointment, change: AppointmentChange) {
      const { error } = await whileBusy([booking.id], act(booking, change));
      setProblem(
        error && { message: booking.clientName, detail: error.message },
      );
    },

    /** True when nothing was skipped. */
    async actOnAll(
      send: (
        body: Batch,
      ) => Promise<{ data?: { skipped: Skipped }; error?: unknown }>,
      done: (count: number) => string,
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
          `${batch.find((booking) => booking.id === id)?.clientName}: ${errorMessage(code, locale)}`,
      );
      setProblem(
        lines.length > 0
          ? {
              message: t('queues.skipped', { count: lines.length }),
              detail: lines.join('\n'),
            }
          : undefined,
      );
      toast({ text: done(ids.length - skipped.length) });
      return skipped.length === 0;
    },
  };
}
