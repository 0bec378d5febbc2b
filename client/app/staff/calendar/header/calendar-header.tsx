import { shiftDate, type Queue, type Workload } from '@barbershop/core';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '@/components/layout';
import { OfflineNotice } from '@/components/offline-notice';
import { RoundButton } from '@/components/round-button';
import { useSalon } from '@/hooks/use-account';
import { useFormat, type Format } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useSteadyCallback } from '@/hooks/use-steady-callback';
import { asApiError } from '@/services/http';
import { useCalendarT } from '../booking-label';
import type { Zoom } from '../grid/use-zoom';
import type { CalendarRoute, CalendarView } from '../use-calendar-route';
import { styles } from './calendar-header-styles';
import { DateTitle } from './date-title';
import { HeaderPill } from './header-pill';
import { QueueBar } from './queue-bar';
import { Shortcuts } from './shortcuts';
import { StaleNotice } from './stale-notice';
import { ViewMenu, ViewTabs } from './view-menu';
import { WeekArrow, WeekStrip } from './week-strip';
import { ZoomButtons } from './zoom-buttons';

interface Props {
  route: CalendarRoute;
  week: string[];
  /** There is room for the day's arrows, the views and the zoom, and for the queues beside the strip. */
  wide: boolean;
  workload: Workload | undefined;
  /** Why the week on screen could not be fetched again. */
  reloadError: unknown;
  /** Takes the strip's place in the week view of a team. */
  barberSwitch: ReactNode;
  /** Left out for a view that has no scale. */
  zoom: Zoom | undefined;
  onToday: () => void;
  onAdd: () => void;
  onOpen: (panel: Queue | 'month' | 'search') => void;
}

const SteadyButton = memo(RoundButton);

function weekTitle(week: string[], format: Format): string {
  const [first = '', last = ''] = [week[0], week.at(-1)];
  const sameMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${format.date(first, sameMonth ? 'd' : 'd MMM')}–${format.date(last, 'd MMM')}`;
}

export function CalendarHeader(props: Props) {
  const { week, wide, workload, reloadError, zoom, onOpen } = props;
  const t = useCalendarT();
  const format = useFormat(useSalon());
  const online = useOnline();
  const { date, view, today, go } = props.route;
  const isStale =
    reloadError !== undefined && asApiError(reloadError).code !== 'offline';
  const isWeek = view === 'week';
  const showsToday = isWeek ? week.includes(today) : date === today;
  const title = isWeek ? weekTitle(week, format) : format.date(date);
  const shift = useSteadyCallback((days: number) =>
    go({ date: shiftDate(date, days) }),
  );
  const step = (days: number) => () => shift(days);
  const showView = useSteadyCallback((picked: CalendarView) =>
    go({ view: picked }),
  );
  const search = useSteadyCallback(() => onOpen('search'));
  const onAdd = useSteadyCallback(props.onAdd);
  const onToday = useSteadyCallback(props.onToday);
  const queues = useMemo(
    () => <QueueBar workload={workload} fillsRow={!wide} onOpen={onOpen} />,
    [workload, wide, onOpen],
  );
  const showDate = useSteadyCallback((picked: string) =>
    go({ date: picked, ...(isWeek && { view: 'day' }) }),
  );

  const page = isWeek ? 7 : 1;
  const shortcuts = (
    [
      ['today', 't', 'T', onToday],
      ['previous', 'arrowleft', '←', step(-page)],
      ['next', 'arrowright', '→', step(page)],
      ['search', '/', '/', search],
      ['add', 'n', 'N', online ? onAdd : undefined],
      ['zoomIn', '+', '+', zoom?.zoomIn],
      ['zoomOut', '-', '−', zoom?.zoomOut],
    ] as const
  ).map(([name, key, cap, onPress]) => {
    return { key, cap, onPress, label: t(`glance:keys.${name}`) };
  });

  return (
    <Stack gap="sm" style={styles.header}>
      <Row gap={wide ? 'sm' : 'none'} style={styles.topRow}>
        {wide && !isWeek && (
          <Row gap="none">
            <RoundButton
              repeatable
              icon="chevron-left"
              label={t('header.previousDay')}
              onPress={step(-1)}
            />
            <RoundButton
              repeatable
              icon="chevron-right"
              label={t('header.nextDay')}
              onPress={step(1)}
            />
          </Row>
        )}
        <DateTitle title={title} onPress={() => onOpen('month')} />
        {wide && zoom && <ZoomButtons zoom={zoom} />}
        <Shortcuts shortcuts={shortcuts} listed={wide} />
        {(wide || !showsToday) && (
          <HeaderPill label={t('common:days.today')} onPress={onToday} />
        )}
        {wide ? (
          <ViewTabs view={view} onChange={showView} />
        ) : (
          <ViewMenu view={view} zoom={zoom} onChange={showView} />
        )}
        <SteadyButton
          icon="search"
          label={t('glance:search.title')}
          onPress={search}
        />
        <SteadyButton
          icon="plus"
          kind="filled"
          label={t('new.title')}
          disabled={!online}
          onPress={onAdd}
        />
      </Row>
      <Row wrap={wide} style={wide && styles.wideRow}>
        <Row gap="none" style={wide ? styles.wideStrip : styles.spacer}>
          <WeekArrow direction="previous" onStep={shift} />
          {(isWeek && props.barberSwitch) || (
            <WeekStrip
              dates={week}
              selected={isWeek ? undefined : date}
              requestsByDate={workload?.requestsByDate ?? {}}
              onSelect={showDate}
            />
          )}
          <WeekArrow direction="next" onStep={shift} />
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
