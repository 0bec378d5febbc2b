import { HOUR, isPastCutoff, type OwnAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { IconLine } from '@/components/icon-line';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useToast } from '@/components/toast';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { errorText } from '@/services/http';
import { customerApi } from '@/store/api/customer';

export const cutoffOf = (startAt: string, cutoffHours: number) =>
  Date.parse(startAt) - cutoffHours * HOUR;

/** `useNow` rounds down, and a warning must never come too late. */
export const useIsLate = (startAt: string, cutoffHours: number) =>
  isPastCutoff(startAt, cutoffHours, useNow() + 1);

interface Props {
  appointment: OwnAppointment;
}

/** What cancelling now does to the membership visit, if there is one. */
export function CancelConsequence({ appointment }: Props) {
  const { t } = useTranslation('customer');
  const { startAt, salon, membershipId } = appointment;
  const format = useFormat(salon);
  const isLate = useIsLate(startAt, salon.cancelCutoffHours);
  if (!membershipId) return null;
  if (!isLate) return <IconLine icon="award" text={t('cancel.keepsVisit')} />;
  const when = format.moment(cutoffOf(startAt, salon.cancelCutoffHours));
  return (
    <Notice
      tone="warning"
      message={t('cancel.late')}
      detail={t('cancel.lateHint', { when })}
    />
  );
}

export function CancelButtons({
  appointment,
  onKeep,
  onCancelled,
}: Props & { onKeep: () => void; onCancelled: () => void }) {
  const { t } = useTranslation('customer');
  const toast = useToast();
  const [change, { error, isLoading }] =
    customerApi.useChangeMyAppointmentMutation();

  async function cancel() {
    const { data } = await change({
      appointmentId: appointment.id,
      body: { action: 'cancel', version: appointment.version },
    });
    if (!data) return;
    toast({
      text: t(data.visitState === 'used' ? 'cancel.doneLate' : 'cancel.done'),
    });
    onCancelled();
  }

  return (
    <>
      <Notice message={errorText(error)} />
      <Row wrap>
        <Button
          label={t('cancel.keep')}
          kind="outlined"
          grow
          onPress={onKeep}
        />
        <Button
          label={t('cancel.confirm')}
          tone="danger"
          grow
          needsConnection
          busy={isLoading}
          onPress={cancel}
        />
      </Row>
    </>
  );
}
