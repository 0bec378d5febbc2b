import { checkAction, type OwnAppointment } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { IconLine } from '@/components/icon-line';
import { MembershipCard } from '@/components/membership-card';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { useNow } from '@/hooks/use-now';
import { useMySalons } from '@/hooks/use-salon-of';
import { useWrite } from '@/hooks/use-write';
import { itemsOf } from '@/store/api/base';
import { customerApi } from '@/store/api/customer';
import { SalonContact } from '../salon-contact';
import { useMyAppointments, useMyMemberships } from '../use-my-records';
import { AppointmentCard } from './appointment-card';
import { Bill } from './bill';
import { CancelButtons, CancelConsequence } from './cancellation';

function Details({ appointment }: { appointment: OwnAppointment }) {
  const { t } = useTranslation('customer');
  const { salon, status, visitState, cancelledBy, cancelReason } = appointment;
  const joined = useMySalons().find(({ id }) => id === appointment.salonId);
  const membership = itemsOf(useMyMemberships().currentData).find(
    ({ id }) => id === appointment.membershipId,
  );
  return (
    <>
      {cancelledBy && (
        <Notice
          tone="neutral"
          icon="x-circle"
          message={t(`appointments.cancelledBy.${cancelledBy}`)}
          detail={
            cancelReason
              ? t('appointments.reason', { reason: cancelReason })
              : undefined
          }
        />
      )}
      <Bill appointment={appointment} />
      {membership && <MembershipCard membership={membership} salon={salon} />}
      {visitState && (
        <IconLine icon="award" text={t(`appointments.visit.${visitState}`)} />
      )}
      {status === 'pending' && (
        <IconLine icon="clock" text={t('appointments.waiting')} />
      )}
      {joined && <SalonContact salon={joined} />}
    </>
  );
}

interface LoadedProps {
  appointment: OwnAppointment;
  onClose: () => void;
}

function LoadedSheet({ appointment, onClose }: LoadedProps) {
  const { t } = useTranslation('customer');
  const canCancel = !checkAction(appointment, 'cancel', 'client', useNow());
  const [asked, setAsked] = useState(false);
  const write = useWrite({ inline: true });
  const isAsking = asked && (canCancel || write.busy);
  const answers = (
    <CancelButtons
      appointment={appointment}
      write={write}
      onKeep={() => setAsked(false)}
      onCancelled={onClose}
    />
  );
  const cancelButton = canCancel && (
    <Button
      label={t('cancel.action')}
      icon="x-circle"
      kind="tinted"
      tone="danger"
      needsConnection
      onPress={() => setAsked(true)}
    />
  );

  return (
    <Sheet
      title={t(isAsking ? 'cancel.question' : 'appointments.one')}
      onClose={onClose}
      footer={isAsking ? answers : cancelButton}
    >
      <AppointmentCard appointment={appointment} />
      {isAsking ? (
        <CancelConsequence appointment={appointment} write={write} />
      ) : (
        <Details appointment={appointment} />
      )}
    </Sheet>
  );
}

/** Shows the list's copy at once, and offline, until the server has answered. */
export function AppointmentSheet({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}) {
  const { t } = useTranslation('customer');
  const query = customerApi.useGetMyAppointmentQuery(
    { appointmentId: id },
    { refetchOnMountOrArgChange: true },
  );
  const listed = [
    ...itemsOf(useMyAppointments('upcoming').currentData),
    ...itemsOf(useMyAppointments('past').currentData),
  ].find((appointment) => appointment.id === id);
  const appointment = query.currentData ?? listed;

  return appointment ? (
    <LoadedSheet appointment={appointment} onClose={onClose} />
  ) : (
    <Sheet title={t('appointments.one')} onClose={onClose}>
      <NoData query={query} />
    </Sheet>
  );
}
