import {
  MINUTES_PER_DAY,
  instantAt,
  minuteAt,
  type Block,
  type Calendar,
  type CalendarAppointment,
  type StaffMember,
} from '@barbershop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { StatusTag, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { shownName } from '@/i18n/shown-name';
import { colors, size, space, tones } from '@/theme/tokens';
import { absenceLabel, bookingLabel, clocksOf } from '../booking-label';
import { columnsOn } from '../data/columns';
import { quarterOf } from '../grid/geometry';
import { Hatch } from '../hatch';
import type { Draft } from '../panels';
import { entriesOf, type DayEntry } from './day-entries';

interface Props {
  calendar: Calendar;
  date: string;
  barbers: StaffMember[];
  header: ReactElement | null;
  onOpenBooking: (booking: CalendarAppointment) => void;
  onOpenBlock: (block: Block) => void;
  onCreate: (draft: Draft) => void;
}

/** The day as text: it follows the text size, and needs no gesture but a tap. */
export function DayList({
  calendar,
  date,
  barbers,
  header,
  onOpenBooking,
  onOpenBlock,
  onCreate,
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const salon = useSalon();
  const { today } = useFormat(salon);
  const now = useNow();
  const wholeDay = date < today ? MINUTES_PER_DAY : 0;
  const fromMinute =
    date === today ? quarterOf(minuteAt(now, salon.timeZone)) : wholeDay;
  const sections = columnsOn(date, barbers, calendar, salon).map((column) => ({
    key: column.key,
    column,
    data: entriesOf(column, fromMinute),
  }));

  function renderEntry(entry: DayEntry) {
    const { barber } = entry.column;
    const when = clocksOf(entry);
    if (entry.kind === 'gap') {
      const place = {
        start: instantAt(date, entry.start, salon.timeZone),
        staffId: barber.id,
      };
      return (
        <Card
          aria-label={t('list.bookGap', { when, barber: barber.name })}
          onPress={() => onCreate({ date, place })}
          style={styles.gap}
        >
          <Row>
            <Icon name="plus" color={tones.staff.strong} />
            <Text
              variant="label"
              color={tones.staff.strong}
              style={styles.fill}
            >
              {when} · {t('list.free', { count: entry.end - entry.start })}
            </Text>
          </Row>
        </Card>
      );
    }
    if (entry.kind === 'block') {
      const note = entry.record.note ?? t('block.blocked');
      return (
        <Card
          tone="neutral"
          aria-label={t('block.label', { note, when, barber: barber.name })}
          onPress={() => onOpenBlock(entry.record)}
          style={styles.block}
        >
          <Hatch />
          <Text variant="label">
            {when} · {note}
          </Text>
        </Card>
      );
    }
    const booking = entry.record;
    return (
      <Card
        aria-label={bookingLabel(t, booking, when, barber.name)}
        onPress={() => onOpenBooking(booking)}
      >
        <Row wrap>
          <Stack gap="none" style={styles.names}>
            <Text variant="name">{shownName(booking.clientName)}</Text>
            <Text>
              {when} · {booking.serviceName}
            </Text>
          </Stack>
          {booking.needsAttention && (
            <Tag
              tone="danger"
              icon="alert-triangle"
              label={t('needsAttention')}
            />
          )}
          <StatusTag status={booking.status} />
        </Row>
      </Card>
    );
  }

  return (
    <SectionList
      sections={sections}
      initialNumToRender={30}
      stickySectionHeadersEnabled={false}
      tabIndex={0}
      keyExtractor={(entry) =>
        entry.kind === 'gap' ? `gap ${entry.start}` : entry.record.id
      }
      renderItem={({ item }) => renderEntry(item)}
      renderSectionHeader={({ section }) => (
        <Stack gap="xs" style={styles.section}>
          <Text variant="section">{section.column.barber.name}</Text>
          {section.data.length === 0 && (
            <Text color={colors.secondary}>
              {absenceLabel(t, section.column) ?? t('list.nothing')}
            </Text>
          )}
        </Stack>
      )}
      ListHeaderComponent={header}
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
  names: { flexGrow: 1, flexBasis: 160 },
  gap: {
    borderStyle: 'dashed',
    borderColor: colors.faint,
    backgroundColor: 'transparent',
  },
  block: { overflow: 'hidden' },
});
