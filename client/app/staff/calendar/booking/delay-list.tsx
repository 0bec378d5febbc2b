import type { CalendarAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { colors } from '@/theme/tokens';
import { useTeam } from '../data/use-team';
import { styles } from './booking-styles';
import type { DelayPreview } from './use-delay';

interface LineProps {
  name: string;
  caption: string;
  /** Before the times, where they are not starts. */
  prefix?: string;
  from: string;
  to: number;
}

function Line({ name, caption, prefix, from, to }: LineProps) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const times = { from: format.time(from), to: format.time(to) };
  return (
    <View
      accessible
      role="group"
      aria-label={[name, caption, prefix, t('late.change', times)]
        .filter(Boolean)
        .join(', ')}
      style={[styles.line, styles.tall]}
    >
      <Stack gap="none" grow>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Stack>
      {prefix && <Text>{prefix}</Text>}
      {times.from !== times.to && (
        <Text color={colors.secondary} style={styles.struck}>
          {times.from}
        </Text>
      )}
      <Text variant="label">{times.to}</Text>
    </View>
  );
}

function newsFor({
  arrivedAt,
  clientReachable,
  clientProfileId,
}: CalendarAppointment) {
  if (arrivedAt) return 'late.hasArrived';
  if (clientReachable) return 'late.told';
  return clientProfileId ? 'late.toCall' : 'late.untold';
}

/** The late booking's new end, and each client's new start. */
export function DelayList({
  preview: { late, plan, moved, offer, isHandedOver },
  onToggleHandOver,
}: {
  preview: DelayPreview;
  onToggleHandOver: (() => void) | undefined;
}) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const hasStarted = useNow() >= Date.parse(late.startAt);
  return (
    <Card style={styles.card}>
      <Line
        name={late.clientName}
        caption={t(hasStarted ? 'late.inChair' : 'late.runsOver')}
        prefix={t('late.ends')}
        from={late.endAt}
        to={plan.end}
      />
      {moved.map(({ booking, start, staffId }) => (
        <View key={booking.id} style={styles.divided}>
          <Line
            name={booking.clientName}
            caption={
              staffId === late.staffId
                ? t(newsFor(booking))
                : t('late.goesTo', { barber: nameOf(staffId) })
            }
            from={booking.startAt}
            to={start}
          />
          {offer?.booking.id === booking.id && (
            <Row>
              <Chip
                multiple
                icon="corner-down-right"
                label={t('late.handOver', {
                  barber: nameOf(offer.staffId),
                  time: format.time(offer.start),
                })}
                selected={isHandedOver}
                onPress={onToggleHandOver}
              />
            </Row>
          )}
        </View>
      ))}
    </Card>
  );
}
