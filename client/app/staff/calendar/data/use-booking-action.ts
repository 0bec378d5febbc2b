import type { AppointmentChange, AppointmentDetail } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { type ToastMessage } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import {
  useWrite,
  type Sequel,
  type Steps,
  type Write,
} from '@/hooks/use-write';
import { shownPhone } from '@/i18n/shown-phone';
import { calendarApi } from '@/store/api/calendar';

/** The booking as the user saw it. The server refuses the action if it has changed since. */
export interface Seen {
  id: string;
  version: number;
}

export const changeBooking = (
  { send }: Steps,
  { id, version }: Seen,
  change: AppointmentChange,
) =>
  send(calendarApi.endpoints.changeBooking, {
    appointmentId: id,
    body: { ...change, version },
  });

/** Takes an action on a booking, and confirms it in a toast that offers Undo. */
export function useBookingAction({ inline = false } = {}) {
  const { t } = useTranslation(['calendar', 'common']);
  const write = useWrite({ inline });
  // Its own, since Undo is pressed on a toast and answers in one.
  const undoing = useWrite();
  const call = useCall();
  const format = useFormat(useSalon());

  const undo = (seen: Seen) =>
    actWith(undoing)(
      seen,
      { action: 'undo' },
      {
        failed: ({ message }) => t('toasts.notUndone', { reason: message }),
      },
    );

  function confirmation(
    detail: AppointmentDetail,
    action: AppointmentChange['action'],
  ): ToastMessage {
    const phone = detail.client?.phone;
    const text = t(`toasts.${action}`, {
      name: detail.clientName,
      when: format.moment(detail.startAt),
      barber: detail.staffName,
    });
    const actions = detail.undoableUntil
      ? [{ label: t('common:actions.undo'), onPress: () => void undo(detail) }]
      : [];
    const goesUntold =
      detail.previousStartAt &&
      (action === 'reschedule' || action === 'cancel');
    if (!goesUntold) return { text, actions };
    const why = t(
      detail.client?.userId ? 'untold.updatesOff' : 'untold.noAccount',
    );
    if (!phone)
      return { text: `${text}. ${t('untold.noPhone', { why })}`, actions };
    return {
      text: `${text}. ${t('untold.call', { why, phone: shownPhone(phone) ?? phone })}`,
      actions: [
        { label: t('untold.callAction'), onPress: () => call(phone) },
        ...actions,
      ],
    };
  }

  function actWith({ run }: Write) {
    return (
      seen: Seen,
      change: AppointmentChange,
      sequel?: Sequel<AppointmentDetail>,
    ): Promise<void> =>
      run((steps) => changeBooking(steps, seen, change), {
        id: seen.id,
        done: (detail) => confirmation(detail, change.action),
        ...sequel,
      });
  }

  return { ...write, act: actWith(write), undo };
}
