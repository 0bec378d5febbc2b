import { shiftDate, type Workload } from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { OfflineNotice } from '@/components/offline-notice';
import { RoundButton } from '@/components/round-button';
import { Segmented } from '@/components/segmented';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat, type Format } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useWide } from '@/hooks/use-wide';
import { tones } from '@/theme/tokens';
import { VIEWS, type CalendarRoute } from '../use-calendar-route';
import { styles } from './calendar-header-styles';
import { QueueBar, type QueueName } from './queue-bar';
import { WeekStrip } from './week-strip';

interface Props {
  route: CalendarRoute;
  week: string[];
  workload: Workload | undefined;
  /** Takes the strip's place in the week view of a team. */
  barberSwitch: ReactNode;
  onToday: () => void;
  onPickMonth: () => void;
  onAdd: () => void;
  onOpenQueue: (queue: QueueName) => void;
}

function weekTitle(week: string[], format: Format): string {
  const [first = '', last = ''] = [week[0], week.at(-1)];
  const sameMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${format.date(first, sameMonth ? 'd' : 'd MMM')}–${format.date(last, 'd MMM')}`;
}

const LONG_TITLE = 10;

export function CalendarHeader({
  route,
  week,
  workload,
  barberSwitch,
  onToday,
  onPickMonth,
  onAdd,
  onOpenQueue,
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat(useSalon());
  const wide = useWide();
  const online = useOnline();
  const { date, view, go } = route;
  const isWeek = view === 'week';
  const title = isWeek ? weekTitle(week, format) : format.date(date);
  const step = (days: number) => () => go({ date: shiftDate(date, days) });
  const queues = (
    <QueueBar workload={workload} fillsRow={!wide} onOpen={onOpenQueue} />
  );

  const weekArrow = (direction: 'previous' | 'next') => (
    <Touchable
      aria-label={t(`header.${direction}Week`)}
      onPress={step(direction === 'next' ? 7 : -7)}
      style={styles.arrow}
    >
      <Icon
        name={direction === 'next' ? 'chevron-right' : 'chevron-left'}
        size={22}
        color={tones.staff.strong}
      />
    </Touchable>
  );

  return (
    <Stack gap="sm" style={styles.header}>
      <Row gap={wide ? 'sm' : 'xs'} style={styles.padded}>
        {wide && !isWeek && (
          <Row gap="xs">
            <RoundButton
              icon="chevron-left"
              label={t('header.previousDay')}
              onPress={step(-1)}
            />
            <RoundButton
              icon="chevron-right"
              label={t('header.nextDay')}
              onPress={step(1)}
            />
          </Row>
        )}
        <Touchable
          aria-label={t('header.pickDate', { date: title })}
          onPress={onPickMonth}
          style={styles.titleButton}
        >
          <Text
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={[
              styles.title,
              !wide && title.length > LONG_TITLE && styles.longTitle,
            ]}
          >
            {title}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <View style={styles.spacer} />
        {wide && (
          <Button
            label={t('common:days.today')}
            kind="outlined"
            compact
            onPress={onToday}
          />
        )}
        <Segmented
          label={t('header.view')}
          options={VIEWS.map((value) => ({
            value,
            label: t(`views.${value}`),
          }))}
          value={view}
          onChange={(value) => go({ view: value })}
        />
        <RoundButton
          icon="plus"
          kind="filled"
          label={t('new.title')}
          disabled={!online}
          onPress={onAdd}
        />
      </Row>
      <Row wrap={wide} style={wide && styles.wideRow}>
        <Row gap="none" style={wide ? styles.wideStrip : styles.spacer}>
          {weekArrow('previous')}
          {(isWeek && barberSwitch) || (
            <WeekStrip
              dates={week}
              selected={isWeek ? undefined : date}
              requestsByDate={workload?.requestsByDate ?? {}}
              onSelect={(picked) =>
                go({ date: picked, ...(isWeek && { view: 'day' }) })
              }
            />
          )}
          {weekArrow('next')}
        </Row>
        {wide && queues}
      </Row>
      {!wide && queues}
      {!online && (
        <View style={styles.padded}>
          <OfflineNotice />
        </View>
      )}
    </Stack>
  );
}
