import {
  MINUTE,
  rangeOf,
  type AppointmentDetail,
  type CalendarAppointment,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/call-button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { LastAttended } from '@/components/last-attended';
import { Row, Stack } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { shownPhone } from '@/i18n/shown-phone';
import { colors, tones } from '@/theme/tokens';
import { useTeam } from '../data/use-team';

/** All that the calendar itself knows, so it shows at once and offline. */
export function VisitCard({ booking }: { booking: CalendarAppointment }) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const { start, end } = rangeOf(booking);
  const when = `${format.day(format.dateOf(start))}, ${format.span(booking)}`;
  return (
    <Card>
      <Row>
        <Stack grow>
          <Text variant="name">
            {booking.serviceName} ·{' '}
            {t('common:minutes', { count: (end - start) / MINUTE })}
          </Text>
        </Stack>
        <Text variant="label" color={tones.staff.strong}>
          {format.price(booking.priceMinor)}
        </Text>
      </Row>
      <Row>
        <Icon name="calendar" size={16} />
        <Stack grow>
          <Text>
            {t('withBarber', { when, barber: nameOf(booking.staffId) })}
          </Text>
        </Stack>
      </Row>
      {booking.cancelledBy && (
        <Text color={tones.danger.strong}>
          {[
            t(`detail.cancelledBy.${booking.cancelledBy}`),
            booking.cancelReason,
          ]
            .filter(Boolean)
            .join(': ')}
        </Text>
      )}
    </Card>
  );
}

export function MembershipCard({
  detail: { membership, visitState },
}: {
  detail: AppointmentDetail;
}) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat(useSalon());
  if (!membership || !visitState) return null;
  const ends =
    membership.expiresAt &&
    t('detail.membershipEnds', {
      date: format.shortDate(membership.expiresAt),
    });
  return (
    <Card tone="accent">
      <Row>
        <Icon name="award" size={16} color={tones.staff.strong} />
        <Stack grow>
          <Text variant="label">{membership.planSnapshot.name}</Text>
        </Stack>
        <Text variant="label">
          {t('common:visitsLeft', {
            left: membership.visitsLeft,
            total: membership.visitsTotal,
          })}
        </Text>
      </Row>
      <Text variant="caption" color={colors.muted}>
        {[t(`detail.visit.${visitState}`), ends].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

/** "14 visits · 1 no-show". */
export function useTrackRecord() {
  const { t } = useTranslation(['calendar', 'common']);
  return (visits: number, noShows: number) =>
    [
      visits > 0
        ? t('common:visits', { count: visits })
        : t('detail.firstVisit'),
      noShows > 0 && t('common:noShows', { count: noShows }),
    ]
      .filter(Boolean)
      .join(' · ');
}

export function ClientSummary({
  detail: { client },
  onOpenCard,
}: {
  detail: AppointmentDetail;
  onOpenCard: () => void;
}) {
  const { t } = useTranslation('calendar');
  const trackRecord = useTrackRecord();
  if (!client) return null;
  const contact = [
    shownPhone(client.phone),
    client.userId === null && t('untold.noAccount'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <Row gap="xs">
        <Stack gap="none" grow>
          <Text variant="label">
            {trackRecord(client.visits, client.noShows)}
          </Text>
          <LastAttended booking={client.lastVisit} />
          {contact ? <Text variant="caption">{contact}</Text> : null}
        </Stack>
        <CallButton name={client.name} phone={client.phone} />
        <RoundButton
          icon="user"
          label={t('detail.openClient')}
          onPress={onOpenCard}
        />
      </Row>
      {client.notes ? <Text>{client.notes}</Text> : null}
    </Card>
  );
}
