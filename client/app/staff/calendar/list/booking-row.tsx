import { clockOfMinute, type CalendarAppointment } from '@barbershop/core';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { cardFrame } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { Row, Stack } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { statusLooks } from '@/theme/status-looks';
import { radius, space } from '@/theme/tokens';
import {
  bookingLabel,
  clocksOf,
  hasArrived,
  useCalendarT,
} from '../booking-label';
import { BookingTags } from '../booking-tags';
import type { useBookingAction } from '../data/use-booking-action';
import type { BookingEntry } from './day-entries';

interface Props {
  entry: BookingEntry;
  stripe: string;
  namesBarber: boolean;
  isToday: boolean;
  action: ReturnType<typeof useBookingAction>;
  onOpen: (booking: CalendarAppointment) => void;
}

function nextStepOf(booking: CalendarAppointment, isToday: boolean) {
  if (booking.status === 'pending') return 'confirm';
  const isExpected = booking.status === 'confirmed' && !hasArrived(booking);
  return isToday && isExpected ? 'arrive' : undefined;
}

/** A booking in the list, with its next step beside it. */
export function BookingRow({ entry, action, ...props }: Props) {
  const t = useCalendarT();
  const booking = entry.record;
  const barber = entry.column.barber.name;
  const step = nextStepOf(booking, props.isToday);
  const stepLabel = t(
    step === 'confirm' ? 'actions.confirm' : 'glance:arrived',
  );
  // Most rows are simply confirmed, and a tag on each would hide the others.
  const isUsual =
    booking.status === 'confirmed' &&
    !hasArrived(booking) &&
    !booking.needsAttention;

  return (
    <Row
      wrap
      gap="none"
      style={[styles.card, booking.status === 'pending' && styles.pending]}
    >
      <Touchable
        aria-label={bookingLabel(t, booking, clocksOf(entry), barber)}
        onPress={() => props.onOpen(booking)}
        style={styles.facts}
      >
        <View style={styles.times}>
          <Text variant="name">{clockOfMinute(entry.start)}</Text>
          <Text variant="caption">{clockOfMinute(entry.end)}</Text>
        </View>
        <View style={[styles.stripe, { backgroundColor: props.stripe }]} />
        <Stack gap="none" grow>
          <Text variant="name">{booking.clientName}</Text>
          <Text>
            {serviceNamesOf(booking)}
            {props.namesBarber && ` · ${barber}`}
          </Text>
          <IconLine icon="message-square" text={booking.note ?? undefined} />
          <Row wrap gap="xs">
            {!isUsual && <BookingTags booking={booking} />}
            {booking.membershipId && (
              <Tag tone="neutral" icon="award" label={t('onMembership')} />
            )}
          </Row>
        </Stack>
      </Touchable>
      {step && (
        <Button
          compact
          needsConnection
          kind={step === 'confirm' ? 'filled' : 'outlined'}
          label={stepLabel}
          aria-label={t('glance:list.action', {
            action: stepLabel,
            name: booking.clientName,
          })}
          busy={action.isBusy(booking.id)}
          onPress={() => void action.act(booking, { action: step })}
          style={styles.step}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardFrame,
    justifyContent: 'flex-end',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  pending: { borderStyle: 'dashed', borderColor: statusLooks.pending.edge },
  facts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  times: { minWidth: 46 },
  stripe: { width: 4, borderRadius: radius.full },
  step: { margin: space.sm, marginLeft: 0 },
});
