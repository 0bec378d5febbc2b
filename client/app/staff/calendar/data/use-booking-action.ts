import type { AppointmentChange, AppointmentDetail } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { useToast, type ToastMessage } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { shownName } from '@/i18n/shown-name';
import { shownPhone } from '@/i18n/shown-phone';
import { asApiError, type ApiError } from '@/services/http';
import { useAppDispatch } from '@/store';
import { calendarApi, showChangedBooking } from '@/store/api/calendar';

/** The booking as the user saw it. The server refuses the action if it has changed since. */
export interface Seen {
  id: string;
  version: number;
}

export type Outcome =
  | { detail: AppointmentDetail; error?: undefined }
  | { error: ApiError; detail?: undefined };

export const changeBooking = (
  { id, version }: Seen,
  change: AppointmentChange,
) =>
  calendarApi.endpoints.changeBooking.initiate(
    { appointmentId: id, body: { ...change, version } },
    { track: false },
  );

/** Takes an action on a booking, and confirms it in a toast that offers Undo. */
export function useBookingAction() {
  const { t } = useTranslation(['calendar', 'common']);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const call = useCall();
  const format = useFormat(useSalon());

  async function undo(detail: AppointmentDetail) {
    const { error } = await act(detail, { action: 'undo' });
    if (error)
      toast({
        text: t('toasts.notUndone', { reason: error.message }),
        isError: true,
      });
  }

  function confirmation(
    detail: AppointmentDetail,
    action: AppointmentChange['action'],
  ): ToastMessage {
    const { name, phone, userId } = detail.client;
    const text = t(`toasts.${action}`, {
      name: shownName(name),
      when: format.moment(detail.startAt),
      barber: detail.staffName,
    });
    const actions = detail.undoableUntil
      ? [{ label: t('common:actions.undo'), onPress: () => void undo(detail) }]
      : [];
    const goesUntold =
      userId === null && (action === 'reschedule' || action === 'cancel');
    if (!goesUntold) return { text, actions };
    if (!phone) return { text: `${text}. ${t('untold.noPhone')}`, actions };
    return {
      text: `${text}. ${t('untold.call', { phone: shownPhone(phone) ?? phone })}`,
      actions: [
        { label: t('untold.callAction'), onPress: () => call(phone) },
        ...actions,
      ],
    };
  }

  async function act(seen: Seen, change: AppointmentChange): Promise<Outcome> {
    const { data: detail, error } = await dispatch(changeBooking(seen, change));
    if (!detail) return { error: asApiError(error) };
    dispatch(showChangedBooking(detail));
    toast(confirmation(detail, change.action));
    return { detail };
  }

  return act;
}
