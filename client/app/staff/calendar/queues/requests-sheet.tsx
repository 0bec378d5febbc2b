import { isOverdue, type ListedAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Tag } from '@/components/tag';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { calendarApi } from '@/store/api/calendar';
import { QueueRow } from './queue-row';
import { QueueSheet, type QueueSheetProps } from './queue-sheet';
import { useQueue } from './use-queue';

export function RequestsSheet({ onOpen, onClose }: QueueSheetProps) {
  const { t } = useTranslation('calendar');
  const salonId = useSalon().id;
  const now = useNow();
  const queue = useQueue('requests');
  const batch = queue.batchFor('confirm');
  const leavesNone =
    batch.length === queue.bookings.length && !queue.query.hasNextPage;

  const confirmAll = () =>
    queue.actOnAll(
      batch,
      (body, { send }) =>
        send(calendarApi.endpoints.confirmRequests, { salonId, body }),
      {
        done: (count) => t('queues.requests.done', { count }),
        onAllDone: () => leavesNone && onClose(),
      },
    );

  const renderRow = (booking: ListedAppointment) => (
    <QueueRow
      key={booking.id}
      {...{ booking, onOpen }}
      tag={
        isOverdue(booking, now) && (
          <Tag
            tone="danger"
            icon="clock"
            label={t('queues.requests.overdue')}
          />
        )
      }
      buttons={
        <Button
          label={t('actions.confirm')}
          aria-label={`${t('actions.confirm')}: ${booking.clientName}`}
          kind="tinted"
          compact
          needsConnection
          disabled={queue.isBusy(booking)}
          onPress={() => queue.actOn(booking, { action: 'confirm' })}
        />
      }
    />
  );

  return (
    <QueueSheet
      name="requests"
      {...{ queue, renderRow, onClose }}
      forAll={
        batch.length > 0 && (
          <Button
            label={t('queues.requests.all', { count: batch.length })}
            needsConnection
            disabled={queue.isBusy()}
            onPress={confirmAll}
          />
        )
      }
    />
  );
}
