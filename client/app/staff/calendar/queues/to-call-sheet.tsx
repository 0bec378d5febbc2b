import type { ListedAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/call-button';
import { Row, Stack } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { StatusTag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useTextMessage } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { shownPhone } from '@/i18n/shown-phone';
import { QueueRow } from './queue-row';
import { QueueSheet, type QueueSheetProps } from './queue-sheet';
import { useQueue } from './use-queue';

/** Whether a change to this booking puts it on the to-call list. */
export const needsCall = (booking: ListedAppointment) =>
  booking.clientProfileId !== null && !booking.clientReachable;

/** The start stays when only the barber changed, or when a mail was refused. */
function newsOf({ status, startAt, previousStartAt }: ListedAppointment) {
  if (status === 'cancelled') return 'cancelled';
  return previousStartAt === startAt ? 'kept' : 'moved';
}

/** The clients whose bookings changed, and whom no message could reach. */
export function ToCallSheet({ onOpen, onClose }: QueueSheetProps) {
  const { t } = useTranslation('calendar');
  const salon = useSalon();
  const format = useFormat(salon);
  const online = useOnline();
  const sendText = useTextMessage();
  const queue = useQueue('toCall');
  // Never "today": the client may read the message tomorrow.
  const dated = (instant: string) =>
    `${format.date(format.dateOf(instant))} ${format.time(instant)}`;

  function renderRow(booking: ListedAppointment) {
    const { clientName: name, clientPhone: phone, startAt } = booking;
    const news = newsOf(booking);
    const factsAs = (show: (instant: string) => string) => ({
      salon: salon.name,
      barber: booking.staffName,
      from: show(booking.previousStartAt ?? startAt),
      to: show(startAt),
    });
    return (
      <QueueRow
        key={booking.id}
        {...{ booking, onOpen }}
        tag={news === 'cancelled' && <StatusTag status="cancelled" />}
      >
        {(news !== 'cancelled' || booking.previousStartAt !== startAt) && (
          <Text variant="label">
            {t(`queues.toCall.news.${news}`, factsAs(format.moment))}
          </Text>
        )}
        <Row gap="xs">
          <Stack grow>
            <Text selectable>
              {shownPhone(phone) ?? t('queues.toCall.noNumber')}
            </Text>
          </Stack>
          <CallButton name={name} phone={phone} />
          {phone && (
            <RoundButton
              icon="message-circle"
              label={t('queues.toCall.text', { name })}
              onPress={() =>
                sendText(
                  phone,
                  t(`queues.toCall.message.${news}`, factsAs(dated)),
                )
              }
            />
          )}
          <RoundButton
            icon="check"
            kind="filled"
            label={t('queues.toCall.tick', { name })}
            disabled={!online || queue.isBusy(booking)}
            onPress={() => queue.actOn(booking, { action: 'called' })}
          />
        </Row>
      </QueueRow>
    );
  }

  return <QueueSheet name="toCall" {...{ queue, renderRow, onClose }} />;
}
