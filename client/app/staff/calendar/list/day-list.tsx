import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Segmented } from '@/components/segmented';
import { Text } from '@/components/text';
import { useAppDispatch, useAppSelector } from '@/store';
import { LIST_ORDERS, preferencesChanged } from '@/store/preferences';
import { colors, size, space, tones } from '@/theme/tokens';
import {
  absenceLabel,
  blockLabel,
  blockNote,
  clocksOf,
  lengthLabel,
  useCalendarT,
} from '../booking-label';
import type { Column } from '../data/columns';
import { useMinutesPassed } from '../data/gaps';
import { useBookingAction } from '../data/use-booking-action';
import { useServiceLooks } from '../data/use-service-looks';
import { useServices } from '../data/use-team';
import { Hatch } from '../hatch';
import type { Openers } from '../view-props';
import { BookingRow } from './booking-row';
import {
  entriesByTime,
  entriesOfBarber,
  isStillToCome,
  type DayEntry,
} from './day-entries';

interface Props {
  columns: Column[];
  date: string;
  isToday: boolean;
  barberSwitch: ReactElement | null;
  openers: Openers;
}

/** The day as text: it follows the text size, and needs no gesture but a tap. */
export function DayList({ columns, isToday, openers, ...props }: Props) {
  const t = useCalendarT();
  const dispatch = useAppDispatch();
  const services = useServices();
  const lookOf = useServiceLooks();
  const action = useBookingAction();
  const passed = useMinutesPassed()(props.date);
  const order = useAppSelector((state) => state.preferences.listOrder);
  const [showsEarlier, setShowsEarlier] = useState(!isToday);

  const isTeam = columns.length > 1;
  const isByTime = isTeam && order === 'time';
  const bookings = isByTime ? entriesByTime(columns) : [];
  const fromNow = bookings.filter(
    (entry) => showsEarlier || isStillToCome(entry, passed),
  );
  const earlier = bookings.length - fromNow.length;
  const entries: DayEntry[] = isByTime
    ? fromNow
    : columns.flatMap((column) => entriesOfBarber(column, passed, services));

  function renderEntry(entry: DayEntry) {
    const { column } = entry;
    const barber = column.barber.name;
    switch (entry.kind) {
      case 'barber':
        return (
          <Stack gap="xs" style={styles.section}>
            <Text variant="section">{barber}</Text>
            {entry.isEmpty && (
              <Text color={colors.secondary}>
                {absenceLabel(t, column) ?? t('list.nothing')}
              </Text>
            )}
          </Stack>
        );
      case 'gap':
        return (
          <Card
            aria-label={t('list.bookGap', { when: clocksOf(entry), barber })}
            onPress={() => openers.onCreateAt(column, entry.firstStart)}
            style={styles.gap}
          >
            <Row>
              <Icon name="plus" color={tones.staff.strong} />
              <Text
                variant="label"
                color={tones.staff.strong}
                style={styles.fill}
              >
                {clocksOf(entry)} ·{' '}
                {t('glance:free', {
                  length: lengthLabel(t, entry.end - entry.start),
                })}
              </Text>
            </Row>
          </Card>
        );
      case 'block':
        return (
          <Card
            tone="neutral"
            aria-label={blockLabel(t, entry, barber)}
            onPress={() => openers.onOpenBlock(entry.record)}
            style={styles.block}
          >
            <Hatch />
            <Text variant="label">
              {clocksOf(entry)} · {blockNote(t, entry.record)}
            </Text>
          </Card>
        );
      case 'booking':
        return (
          <BookingRow
            {...{ entry, isToday, action }}
            stripe={lookOf(entry.record.serviceId).color}
            namesBarber={isByTime}
            onOpen={openers.onOpenBooking}
          />
        );
    }
  }

  const header = (
    <Stack gap="xs">
      {props.barberSwitch}
      {isTeam && (
        <Segmented
          label={t('glance:list.order')}
          options={LIST_ORDERS.map((value) => ({
            value,
            label: t(`glance:list.${value}`),
          }))}
          value={order}
          onChange={(listOrder) => dispatch(preferencesChanged({ listOrder }))}
        />
      )}
      {earlier > 0 && (
        <Button
          compact
          kind="plain"
          icon="chevron-up"
          label={t('glance:list.earlier', { count: earlier })}
          onPress={() => setShowsEarlier(true)}
        />
      )}
    </Stack>
  );

  return (
    <FlatList
      data={entries}
      initialNumToRender={20}
      tabIndex={0}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="calendar"
          title={t(earlier > 0 ? 'glance:list.noMore' : 'list.nothing')}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: 2 * size.touch,
  },
  section: { paddingTop: space.sm },
  fill: { flex: 1 },
  gap: {
    borderStyle: 'dashed',
    borderColor: colors.faint,
    backgroundColor: 'transparent',
  },
  block: { overflow: 'hidden' },
});
