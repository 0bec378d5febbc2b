import type { CalendarAppointment } from '@barbershop/core';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { cardFrame } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { serviceNamesOf, useBillWording } from '@/hooks/use-bill-wording';
import { shadow, space } from '@/theme/tokens';
import { clocksOf, useCalendarT } from '../booking-label';
import { BookingTags } from '../booking-tags';
import type { Timed } from '../data/columns';
import { clamp, type Point, type Size } from './geometry';

interface Props {
  booking: Timed<CalendarAppointment>;
  barber: string;
  /** Where the mouse came onto the booking, and the corner of the view, in the grid. */
  point: Point;
  scrolled: Point;
  viewport: Size;
}

const WIDTH = 260;
/** A mouse that only passes over shows nothing. */
const DELAY_MS = 250;

/** All the facts of the booking under the mouse. */
export function HoverCard({ booking, barber, point, ...view }: Props) {
  const t = useCalendarT();
  const bill = useBillWording(useSalon());
  const [isDue, setIsDue] = useState(false);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue) return null;

  const { scrolled, viewport } = view;
  const { record } = booking;
  const fitsRight = point.x + space.xxl + WIDTH < scrolled.x + viewport.width;
  const left = fitsRight ? point.x + space.xxl : point.x - space.xxl - WIDTH;
  const lowest = scrolled.y + viewport.height - height - space.sm;
  const position = {
    left: Math.max(scrolled.x, left),
    top: clamp(point.y, scrolled.y, lowest),
    opacity: height > 0 ? 1 : 0,
  };
  return (
    <Stack
      role="tooltip"
      gap="xs"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.card, position]}
    >
      <Text variant="name">{record.clientName}</Text>
      <Row wrap gap="xs">
        <BookingTags booking={record} />
      </Row>
      <IconLine
        icon="clock"
        text={t('withBarber', { when: clocksOf(booking), barber })}
      />
      <IconLine icon="scissors" text={serviceNamesOf(record)} />
      {record.membershipId && (
        <IconLine icon="award" text={t('onMembership')} />
      )}
      <IconLine icon="credit-card" text={bill.total(record)} />
      <IconLine icon="message-square" text={record.note ?? undefined} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardFrame,
    ...shadow,
    position: 'absolute',
    width: WIDTH,
    pointerEvents: 'none',
  },
});
