import { mondayOf, shiftDate, weekOf } from '@barbershop/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { NoData } from '@/components/query-state';
import { useWide } from '@/hooks/use-wide';
import { useAppSelector } from '@/store';
import { styles } from './calendar-screen-styles';
import { barbersIn } from './data/columns';
import { useCalendarWeek, useWorkload } from './data/use-calendar';
import { EmptyCalendar } from './empty-calendar';
import { GridView } from './grid/grid-view';
import { BarberFilter } from './header/barber-filter';
import { BarberSwitch } from './header/barber-switch';
import { CalendarHeader } from './header/calendar-header';
import { DayList } from './list/day-list';
import { OpenPanel } from './panels';
import { useCalendarPanels } from './use-calendar-panels';
import { useCalendarRoute } from './use-calendar-route';
import { TeamWeek } from './week/team-week';

const WIDE_HEADER = 640;

/** Fetches a neighbouring week before it is asked for. It draws nothing. */
function FetchAhead({ date }: { date: string }) {
  useCalendarWeek(date);
  return null;
}

export function CalendarScreen() {
  const { t } = useTranslation();
  // A side panel can leave a tablet no more room than a phone has.
  const [wide, setWide] = useState(useWide());
  const route = useCalendarRoute();
  const { date, view, today, go } = route;
  const { panel, setPanel, spotlight, showToday, showBooking, ...handlers } =
    useCalendarPanels(route);
  const workload = useWorkload();
  const hiddenIds = useAppSelector((state) => state.preferences.hiddenStaffIds);

  // While another week loads, the last one stays mounted under a cover and keeps the scroll position.
  const query = useCalendarWeek(date);
  const calendar = query.currentData ?? query.data;

  const monday = mondayOf(date);
  const week = useMemo(() => weekOf(monday), [monday]);
  const day = useMemo(() => [date], [date]);
  const team = useMemo(() => (calendar ? barbersIn(calendar) : []), [calendar]);
  const isTeam = team.length > 1;
  const chosen =
    view === 'day' ? undefined : team.find(({ id }) => id === route.barberId);
  const barbers = useMemo(() => {
    const shown = chosen
      ? [chosen]
      : team.filter(({ id }) => view === 'list' || !hiddenIds.includes(id));
    return shown.length > 0 ? shown : team;
  }, [team, chosen, view, hiddenIds]);

  const barberSwitch = isTeam ? (
    <BarberSwitch
      barbers={team}
      selectedId={chosen?.id}
      onSelect={(barber) => go({ barber })}
    />
  ) : null;
  const corner = isTeam && !chosen && (
    <BarberFilter barbers={team} shown={barbers} />
  );
  const reach = view === 'week' ? 7 : 1;
  const showsToday = view === 'week' ? week.includes(today) : date === today;

  function renderView() {
    if (!calendar) return null;
    if (team.length === 0) return <EmptyCalendar />;
    if (view === 'list')
      return (
        <DayList
          {...handlers}
          {...{ calendar, date, barbers }}
          header={barberSwitch}
        />
      );
    if (view === 'week' && isTeam && !chosen) {
      return (
        <TeamWeek
          {...{ calendar, barbers, corner }}
          dates={week}
          onOpenDay={(picked) => go({ date: picked, view: 'day' })}
        />
      );
    }
    const selectedId = panel?.kind === 'booking' ? panel.id : undefined;
    return (
      <GridView
        {...handlers}
        {...{ calendar, barbers, spotlight, selectedId, corner }}
        dates={view === 'week' ? week : day}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <SafeAreaView
        role="main"
        edges={['top']}
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWide(layout.width >= WIDE_HEADER)
        }
      >
        <CalendarHeader
          {...{ route, week, wide, workload, barberSwitch }}
          reloadError={query.currentData && query.error}
          onToday={showToday}
          onPickMonth={() => setPanel({ kind: 'month' })}
          onAdd={() => handlers.onCreate({ date })}
          onOpenQueue={(kind) => setPanel({ kind })}
        />
        <View style={styles.fill}>
          {renderView()}
          {!query.currentData && (
            <View style={styles.cover}>
              <NoData query={query} />
            </View>
          )}
          {!wide && !showsToday && (
            <Button
              label={t('days.today')}
              icon="calendar"
              kind="tinted"
              compact
              onPress={showToday}
              style={styles.today}
            />
          )}
        </View>
      </SafeAreaView>
      {panel && (
        <OpenPanel
          {...{ panel, route, workload }}
          onChange={setPanel}
          onShow={showBooking}
        />
      )}
      <FetchAhead date={shiftDate(date, -reach)} />
      <FetchAhead date={shiftDate(date, reach)} />
    </View>
  );
}
