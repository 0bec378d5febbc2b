import type { ListedAppointment } from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { useFormat } from '@/hooks/use-format';
import { space } from '@/theme/tokens';
import { useTrackRecord } from '../use-track-record';

interface Props {
  booking: ListedAppointment;
  /** Beside the client's name. */
  tag?: ReactNode;
  /** Beside the row. */
  buttons?: ReactNode;
  /** Under the row. */
  children?: ReactNode;
  onOpen?: (booking: ListedAppointment) => void;
}

export function QueueRow({ booking, tag, buttons, children, onOpen }: Props) {
  const { t } = useTranslation(['common', 'calendar']);
  const format = useFormat(useSalon());
  const trackRecord = useTrackRecord();
  const facts = (
    <>
      <Row wrap>
        <Text variant="name" style={styles.name}>
          {booking.clientName}
        </Text>
        {tag}
        {booking.needsAttention && (
          <Tag
            tone="danger"
            icon="alert-triangle"
            label={t('calendar:needsAttention')}
          />
        )}
      </Row>
      <Text>
        {format.moment(booking.startAt)} · {serviceNamesOf(booking)} ·{' '}
        {booking.staffName}
      </Text>
      <Text variant="caption">
        {booking.membershipName ?? t('payInSalon')}
        {booking.clientProfileId &&
          ` · ${trackRecord(booking.clientVisits, booking.clientNoShows)}`}
      </Text>
    </>
  );
  return (
    <Card testID="queue row" style={styles.card}>
      <Row gap="xs">
        {onOpen ? (
          <Touchable onPress={() => onOpen(booking)} style={styles.facts}>
            {facts}
          </Touchable>
        ) : (
          <Stack gap="none" grow>
            {facts}
          </Stack>
        )}
        {buttons}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md },
  facts: { flex: 1 },
  name: { flexShrink: 1 },
});
