import type { ListedAppointment } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RoundButton } from '@/components/round-button';
import { useSalon } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { calendarApi } from '@/store/api/calendar';
import { DayTotals } from './day-totals';
import { QueueRow } from './queue-row';
import { QueueSheet, type QueueSheetProps } from './queue-sheet';
import { useQueue } from './use-queue';

/** Closing the day: the confirmed bookings that have ended, and the count for `date`. */
export function UnsettledSheet({
  date,
  onOpen,
  onClose,
}: QueueSheetProps & { date: string }) {
  const { t } = useTranslation('calendar');
  const salonId = useSalon().id;
  const online = useOnline();
  const queue = useQueue('unsettled');
  const batch = queue.batchFor('complete');
  // It goes on every client's record, so it takes a second tap.
  const [noShowsArmed, setNoShowsArmed] = useState(false);
  const count = batch.length;

  function settleAll(action: 'complete' | 'no-show') {
    setNoShowsArmed(false);
    return queue.actOnAll(
      batch,
      (named, { send }) =>
        send(calendarApi.endpoints.settleBookings, {
          salonId,
          body: { ...named, action },
        }),
      {
        done: (settled) => t('queues.unsettled.done', { count: settled }),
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
              label={`${t('actions.noShow')}: ${booking.clientName}`}
              disabled={disabled}
              onPress={() => queue.actOn(booking, { action: 'no-show' })}
            />
            <RoundButton
              icon="check"
              label={`${t('actions.complete')}: ${booking.clientName}`}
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
      {...{ queue, renderRow, onClose }}
      summary={<DayTotals date={date} />}
      forAll={
        count > 0 && (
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
        )
      }
    />
  );
}
