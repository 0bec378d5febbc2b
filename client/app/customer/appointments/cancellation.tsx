import { HOUR, type OwnAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { IconLine } from '@/components/icon-line';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { WriteNotice } from '@/components/write-notice';
import { useCancellingUsesVisit } from '@/hooks/use-cancelling-uses-visit';
import { useFormat } from '@/hooks/use-format';
import type { Write } from '@/hooks/use-write';
import { customerApi } from '@/store/api/customer';

export const cutoffOf = (startAt: string, cutoffHours: number) =>
  Date.parse(startAt) - cutoffHours * HOUR;

interface Props {
  appointment: OwnAppointment;
  /** The sheet's, since the question goes as soon as the booking is cancelled. */
  write: Write;
}

/** The server's word counts, for the moments in which its clock or cutoff is ahead of the screen's. */
function useLosesVisit(appointment: OwnAppointment, { error }: Write) {
  const isLate = useCancellingUsesVisit(
    appointment,
    appointment.salon.cancelCutoffHours,
  );
  return error?.code === 'terms_changed'
    ? !error.current?.visitReturns
    : isLate;
}

/** What cancelling now does to the membership visit, if there is one. */
export function CancelConsequence({ appointment, write }: Props) {
  const { t } = useTranslation('customer');
  const { startAt, salon, membershipId } = appointment;
  const format = useFormat(salon);
  const isLate = useLosesVisit(appointment, write);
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
  write,
  onKeep,
  onCancelled,
}: Props & { onKeep: () => void; onCancelled: () => void }) {
  const { t } = useTranslation('customer');
  const { id, version, membershipId } = appointment;
  const visitReturns = !useLosesVisit(appointment, write);
  const terms = membershipId ? { visitReturns } : undefined;
  const cancel = () =>
    write.send(
      customerApi.endpoints.changeMyAppointment,
      { appointmentId: id, body: { action: 'cancel', version, terms } },
      {
        done: ({ visitState }) =>
          t(visitState === 'used' ? 'cancel.doneLate' : 'cancel.done'),
        onDone: onCancelled,
      },
    );

  return (
    <>
      <WriteNotice write={write} />
      <Row wrap>
        <Button
          label={t('cancel.keep')}
          kind="outlined"
          grow
          disabled={write.busy}
          onPress={onKeep}
        />
        <Button
          label={t('cancel.confirm')}
          tone="danger"
          grow
          needsConnection
          busy={write.busy}
          onPress={cancel}
        />
      </Row>
    </>
  );
}
