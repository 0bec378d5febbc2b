import type { ListedAppointment } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RoundButton } from '@/components/round-button';
import { useSalon } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { shownName } from '@/i18n/shown-name';
import { calendarApi } from '@/store/api/calendar';
import { QueueRow } from './queue-row';
import { QueueSheet } from './queue-sheet';
import type { QueueSheetProps } from './requests-sheet';
import { useQueue } from './use-queue';

/** Closing the day: confirmed bookings that have ended, whose visits are still reserved. */
export function UnsettledSheet({ onOpen, onClose }: QueueSheetProps) {
  const { t } = useTranslation('calendar');
  const salonId = useSalon().id;
  const online = useOnline();
  const query = calendarApi.useListUnsettledInfiniteQuery(
    { salonId },
    { refetchOnMountOrArgChange: true },
  );
  const queue = useQueue(query.currentData);
  // It goes on every client's record, so it takes a second tap.
  const [noShowsArmed, setNoShowsArmed] = useState(false);
  const count = queue.batchSize;

  function settleAll(action: 'complete' | 'no-show') {
    setNoShowsArmed(false);
    return queue.actOnAll(
      (batch, { send }) =>
        send(calendarApi.endpoints.settleBookings, {
          salonId,
          body: { ...batch, action },
        }),
      {
        done: (settled) => t('queues.unsettled.done', { count: settled }),
        onAllDone: () => query.hasNextPage || onClose(),
        undoable: true,
      },
    );
  }

  const renderRow = (booking: ListedAppointment) => {
    const disabled = !online || queue.isBusy(booking);
    return (
      <QueueRow
        key={booking.id}
        {...{ booking, onOpen }}
        buttons={
          <>
            <RoundButton
              icon="user-x"
              tone="neutral"
              label={`${t('actions.noShow')}: ${shownName(booking.clientName)}`}
              disabled={disabled}
              onPress={() => queue.actOn(booking, { action: 'no-show' })}
            />
            <RoundButton
              icon="check"
              label={`${t('actions.complete')}: ${shownName(booking.clientName)}`}
              disabled={disabled}
              onPress={() => queue.actOn(booking, { action: 'complete' })}
            />
          </>
        }
      />
    );
  };

  const shared = { needsConnection: true, disabled: queue.isBusy() };
  return (
    <QueueSheet
      name="unsettled"
      {...{ query, queue, renderRow, onClose }}
      forAll={
        <>
          <Button
            {...shared}
            icon="check"
            label={t('queues.unsettled.allCompleted', { count })}
            onPress={() => settleAll('complete')}
          />
          <Button
            {...shared}
            compact
            kind={noShowsArmed ? 'tinted' : 'plain'}
            tone={noShowsArmed ? 'danger' : 'neutral'}
            label={t(
              noShowsArmed
                ? 'queues.unsettled.confirmNoShows'
                : 'queues.unsettled.allNoShows',
              { count },
            )}
            onPress={() =>
              noShowsArmed ? settleAll('no-show') : setNoShowsArmed(true)
            }
          />
        </>
      }
    />
  );
}
