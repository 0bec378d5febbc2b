import type { AppointmentDetail, CalendarAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/components/call-button';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { LastAttended } from '@/components/last-attended';
import { Row } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useTextMessage } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { shownPhone } from '@/i18n/shown-phone';
import { colors, tones } from '@/theme/tokens';
import { useTrackRecord } from '../use-track-record';
import { styles } from './booking-styles';
import type { PageName } from './page-props';

function Attendance({
  client,
  onOpenCard,
}: {
  client: NonNullable<AppointmentDetail['client']>;
  onOpenCard: () => void;
}) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const trackRecord = useTrackRecord();
  const text = useTextMessage();
  const { name, phone, nextBooking } = client;
  const contact = [
    shownPhone(phone),
    client.userId === null && t('detail.noAccount'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={[styles.divided, styles.tall]}>
      <View style={[styles.line, styles.spread]}>
        <View style={styles.words}>
          <Text variant="label">
            {trackRecord(client.visits, client.noShows)}
          </Text>
          {nextBooking ? (
            <Text variant="caption">
              {t('detail.next', { when: format.moment(nextBooking.startAt) })}
            </Text>
          ) : (
            <LastAttended booking={client.lastVisit} />
          )}
          {contact ? <Text variant="caption">{contact}</Text> : null}
        </View>
        <Row gap="none">
          <CallButton name={name} phone={phone} />
          {phone && (
            <RoundButton
              icon="message-circle"
              label={t('detail.text', { name })}
              onPress={() => text(phone)}
            />
          )}
          <RoundButton
            icon="user"
            label={t('detail.openClient')}
            onPress={onOpenCard}
          />
        </Row>
      </View>
      {client.notes ? <Text style={styles.tall}>{client.notes}</Text> : null}
    </View>
  );
}

interface Props {
  booking: CalendarAppointment;
  client: AppointmentDetail['client'] | undefined;
  onOpenPage: (page: PageName) => void;
  onOpenCard: (clientId: string) => void;
}

/** The booking's note, and who the client is. */
export function ClientFacts({
  booking,
  client,
  onOpenPage,
  onOpenCard,
}: Props) {
  const { t } = useTranslation('booking');
  const { note } = booking;
  const invitation = (icon: IconName, label: string) => (
    <>
      <Icon name={icon} size={16} color={tones.staff.strong} />
      <Text variant="label" color={tones.staff.strong}>
        {label}
      </Text>
    </>
  );
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={note ? t('note.change', { note }) : undefined}
        onPress={() => onOpenPage('note')}
        style={[styles.line, styles.tall]}
      >
        {note ? (
          <>
            <Icon name="message-square" size={16} color={colors.body} />
            <Text numberOfLines={3} style={styles.fill}>
              {note}
            </Text>
          </>
        ) : (
          invitation('message-square', t('note.add'))
        )}
      </Touchable>
      {client && (
        <Attendance client={client} onOpenCard={() => onOpenCard(client.id)} />
      )}
      {booking.clientProfileId === null && (
        <Touchable
          onPress={() => onOpenPage('client')}
          style={[styles.line, styles.divided]}
        >
          {invitation('user-plus', t('detail.giveClient'))}
        </Touchable>
      )}
    </Card>
  );
}
