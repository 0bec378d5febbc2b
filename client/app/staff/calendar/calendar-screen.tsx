import { shiftDate } from '@barbershop/core';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NoData } from '@/components/query-state';
import { useCan } from '@/hooks/use-can';
import { useWide } from '@/hooks/use-wide';
import { useAppSelector } from '@/store';
import { styles } from './calendar-screen-styles';
import { KeptWeek } from './data/live-salon';
import { useCalendarWeek, useWorkload } from './data/use-calendar';
import { EmptyCalendar } from './empty-calendar';
import { GUTTER } from './grid/geometry';
import { HEADS_HEIGHT } from './grid/grid-heads-styles';
import { GridView } from './grid/grid-view';
import { useZoom } from './grid/use-zoom';
import { BarberFilter } from './header/barber-filter';
import { BarberSwitch } from './header/barber-switch';
import { CalendarHeader } from './header/calendar-header';
import { DayList } from './list/day-list';
import { OpenPanel } from './panels';
import { useCalendarPanels } from './use-calendar-panels';
import { useCalendarRoute } from './use-calendar-route';
import { useMeasuredSize } from './use-measured-size';
import { useShownColumns } from './use-shown-columns';
import { TeamWeek } from './week/team-week';

const WIDE_HEADER = 720;

export function CalendarScreen() {
  const route = useCalendarRoute();
  const { date, view, today, go } = route;
  const panels = useCalendarPanels(route);
  const { panel, openers, spotlight } = panels;
  const workload = useWorkload();

  // While another week loads, the last one stays mounted under a cover and keeps the scroll position.
  const query = useCalendarWeek(date);
  const calendar = query.currentData ?? query.data;
  const { week, team, chosen, ...shown } = useShownColumns(route, calendar);
  const page = query.currentData ? shown.dates.join() : 'loading';
  const isTeam = team.length > 1;
  const isTeamWeek = view === 'week' && isTeam && !chosen;

  const [body, measured] = useMeasuredSize();
  const viewport = {
    width: body.width - GUTTER,
    height: body.height - HEADS_HEIGHT,
  };
  const zoom = useZoom(shown.hours, viewport.height);
  // A side panel can leave a tablet no more room than a phone has.
  const wide = useWide() && (body.width === 0 || body.width >= WIDE_HEADER);

  const barberSwitch = isTeam ? (
    <BarberSwitch
      barbers={team}
      selectedId={chosen?.id}
      onSelect={(barber) => go({ barber })}
    />
  ) : null;
  const corner = isTeam && !chosen && (
    <BarberFilter barbers={team} shown={shown.barbers} />
  );

  const setsHours = useCan('manageSalon');
  function openHours(day: { staffId: string; date: string }) {
    const barber = team.find(({ id }) => id === day.staffId);
    if (barber) panels.setPanel({ kind: 'hours', barber, date: day.date });
  }

  function renderView() {
    if (!calendar) return null;
    if (team.length === 0) return <EmptyCalendar />;
    if (view === 'list')
      return (
        <DayList
          key={date}
          {...{ date, barberSwitch, openers }}
          columns={shown.columns}
          isToday={date === today}
        />
      );
    if (body.width === 0) return null;
    if (isTeamWeek)
      return (
        <TeamWeek
          {...shown}
          {...{ page, corner }}
          room={viewport.width}
          onOpenDay={panels.showDay}
        />
      );
    return (
      <GridView
        {...shown}
        {...{
          calendar,
          viewport,
          zoom,
          today,
          page,
          spotlight,
          corner,
          openers,
        }}
        selectedId={panels.selectedId}
        onRunningLate={panels.onRunningLate}
        onOpenHours={setsHours ? openHours : undefined}
      />
    );
  }

  // At start-up, the week on screen has the connection to itself.
  const hasStarted = useAppSelector((state) => state.position !== null);
  const reach = shown.dates.length;
  return (
    <View style={styles.screen}>
      <SafeAreaView role="main" edges={['top']} style={styles.fill}>
        <CalendarHeader
          {...{ route, week, wide, workload, barberSwitch }}
          zoom={view === 'list' || isTeamWeek ? undefined : zoom}
          reloadError={query.currentData && query.error}
          onToday={panels.showToday}
          onAdd={() =>
            panels.setPanel({
              kind: 'new',
              draft: { date, staffId: chosen?.id },
            })
          }
          onOpen={panels.open}
        />
        <View style={styles.fill} {...measured}>
          {renderView()}
          {!query.currentData && (
            <View style={styles.cover}>
              <NoData query={query} />
            </View>
          )}
        </View>
      </SafeAreaView>
      {panel && (
        <OpenPanel
          {...{ panel, route, workload }}
          onChange={panels.setPanel}
          onShow={panels.showBooking}
        />
      )}
      {hasStarted &&
        [-reach, reach].map((days, side) => (
          <KeptWeek key={side} date={shiftDate(date, days)} />
        ))}
    </View>
  );
}
