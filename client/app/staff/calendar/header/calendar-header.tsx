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
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat, type Format } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { asApiError } from '@/services/http';
import { tones } from '@/theme/tokens';
import { VIEWS, type CalendarRoute } from '../use-calendar-route';
import { styles } from './calendar-header-styles';
import { DateTitle } from './date-title';
import { QueueBar, type QueueName } from './queue-bar';
import { StaleNotice } from './stale-notice';
import { WeekStrip } from './week-strip';

interface Props {
  route: CalendarRoute;
  week: string[];
  /** There is room for the day's arrows and Today, and for the queues beside the strip. */
  wide: boolean;
  workload: Workload | undefined;
  /** Why the week on screen could not be fetched again. */
  reloadError: unknown;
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

export function CalendarHeader({
  route,
  week,
  wide,
  workload,
  reloadError,
  barberSwitch,
  onToday,
  onPickMonth,
  onAdd,
  onOpenQueue,
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat(useSalon());
  const online = useOnline();
  const { date, view, go } = route;
  const isStale =
    reloadError !== undefined && asApiError(reloadError).code !== 'offline';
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
        <DateTitle title={title} onPress={onPickMonth} />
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
      {(!online || isStale) && (
        <View style={styles.padded}>
          {online ? <StaleNotice error={reloadError} /> : <OfflineNotice />}
        </View>
      )}
    </Stack>
  );
}
