import { isOverdue, type ListedAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Tag } from '@/components/tag';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { shownName } from '@/i18n/shown-name';
import { calendarApi } from '@/store/api/calendar';
import { QueueRow } from './queue-row';
import { QueueSheet } from './queue-sheet';
import { useQueue } from './use-queue';

export interface QueueSheetProps {
  onOpen: (booking: ListedAppointment) => void;
  onClose: () => void;
}

export function RequestsSheet({ onOpen, onClose }: QueueSheetProps) {
  const { t } = useTranslation('calendar');
  const salonId = useSalon().id;
  const now = useNow();
  const query = calendarApi.useListRequestsInfiniteQuery({ salonId });
  const queue = useQueue(query.currentData);

  const confirmAll = () =>
    queue.actOnAll(
      (body, { send }) =>
        send(calendarApi.endpoints.confirmRequests, { salonId, body }),
      {
        done: (count) => t('queues.requests.done', { count }),
        onAllDone: () => query.hasNextPage || onClose(),
      },
    );

  const renderRow = (booking: ListedAppointment) => (
    <QueueRow
      key={booking.id}
      {...{ booking, onOpen }}
      tag={
        <>
          {isOverdue(booking, now) && (
            <Tag
              tone="danger"
              icon="clock"
              label={t('queues.requests.overdue')}
            />
          )}
          {booking.needsAttention && (
            <Tag
              tone="danger"
              icon="alert-triangle"
              label={t('needsAttention')}
            />
          )}
        </>
      }
      buttons={
        <Button
          label={t('actions.confirm')}
          aria-label={`${t('actions.confirm')}: ${shownName(booking.clientName)}`}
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
      {...{ query, queue, renderRow, onClose }}
      forAll={
        <Button
          label={t('queues.requests.all', { count: queue.batchSize })}
          needsConnection
          disabled={queue.isBusy()}
          onPress={confirmAll}
        />
      }
    />
  );
}
