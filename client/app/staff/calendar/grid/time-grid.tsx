import type { Range } from '@barbershop/core';
import { useMemo, useState, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '@/theme/tokens';
import { useCalendarT } from '../booking-label';
import type { Column } from '../data/columns';
import { useMinutesPassed } from '../data/gaps';
import { useServiceLooks } from '../data/use-service-looks';
import { useServices } from '../data/use-team';
import { useTextScale } from '../text-fit';
import type { Openers, Spotlight } from '../view-props';
import { DragLayer, type DragLayerProps } from './drag-layer';
import { geometryOf, minuteAtY, yOf, GUTTER, type Size } from './geometry';
import { GridColumn } from './grid-column';
import { GridHeads, type Head } from './grid-heads';
import { NowDots, NowLabel, NowLine } from './now-line';
import { RequestPointer } from './request-pointer';
import { HourRuling } from './timeline-parts';
import { useColumnScroll } from './use-column-scroll';
import { useOpeningScroll } from './use-opening-scroll';
import { usePinch } from './use-pinch';
import { useTimeScroll } from './use-time-scroll';
import type { Zoom } from './use-zoom';

export interface TimeGridProps extends Pick<
  DragLayerProps,
  'calendar' | 'onDrop'
> {
  columns: Column[];
  heads: Head[];
  /** In hours. */
  hours: Range;
  /** The part of the screen that the columns show in. */
  viewport: Size;
  zoom: Zoom;
  today: string;
  isWeek: boolean;
  /** Names the days shown, and changes again when they have loaded. */
  page: string;
  spotlight: Spotlight;
  selectedId: string | undefined;
  corner: ReactNode;
  openers: Openers;
}

export function TimeGrid(props: TimeGridProps) {
  const { columns, viewport, zoom, page, today, openers } = props;
  const t = useCalendarT();
  const services = useServices();
  const lookOf = useServiceLooks();
  const textScale = useTextScale();
  const passedOn = useMinutesPassed();
  const [dragging, setDragging] = useState(false);

  const count = columns.length;
  const { sideways, sidewaysProps } = useColumnScroll({
    count,
    page,
    room: viewport.width,
    fitsAll: props.isWeek,
  });
  const { start, end } = props.hours;
  const geometry = useMemo(
    () =>
      geometryOf({ start, end }, zoom.hourHeight, sideways.columnWidth, count),
    [start, end, zoom.hourHeight, sideways.columnWidth, count],
  );
  const { downwards, downwardsProps } = useTimeScroll(
    geometry,
    viewport.height,
  );
  const pinch = usePinch(zoom, geometry, viewport.height, downwards);
  const frame = { columns, geometry, sideways, downwards };

  const lefts = columns.flatMap(({ date }, index) =>
    date === today ? [index * geometry.columnWidth] : [],
  );
  const minute = passedOn(today);
  const now = { minute, lefts, top: yOf(minute, geometry) };
  const showsNow =
    lefts.length > 0 && now.top >= 0 && now.top <= geometry.height;
  const top = useOpeningScroll({
    ...frame,
    page,
    spotlight: props.spotlight,
    minuteNow: lefts.length > 0 ? minute : undefined,
  });

  const inView = sideways.isPainted
    ? undefined
    : {
        start: minuteAtY(top, geometry),
        end: minuteAtY(top + viewport.height, geometry),
      };

  // In a browser, the drag layer holds the scrolling back.
  const scrollEnabled = Platform.OS === 'web' || !(dragging || pinch.pinching);

  const renderColumn = (column: Column, index: number) =>
    sideways.isNear(index) && (
      <GridColumn
        key={props.isWeek ? index : column.barber.id}
        only={inView}
        waits={sideways.canWait(index)}
        {...{ column, index, geometry, services, lookOf, textScale, t }}
        {...openers}
        passed={passedOn(column.date)}
        selectedId={
          column.bookings.find(({ record }) => record.id === props.selectedId)
            ?.record.id
        }
      />
    );

  return (
    <View style={styles.frame}>
      <GridHeads
        heads={props.heads}
        sideways={sideways}
        corner={props.corner}
      />
      <GestureDetector gesture={pinch.gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.frame}>
          <ScrollView
            {...downwardsProps}
            role="region"
            aria-label={t('grid.label')}
            tabIndex={0}
            scrollEnabled={scrollEnabled}
            contentContainerStyle={styles.clipped}
          >
            <Animated.View style={[pinch.style, { height: geometry.height }]}>
              <HourRuling geometry={geometry} width={viewport.width} />
              <Animated.ScrollView
                {...sidewaysProps}
                scrollEnabled={scrollEnabled}
                style={styles.columns}
              >
                <DragLayer
                  {...frame}
                  {...{ viewport, openers }}
                  calendar={props.calendar}
                  onDrop={props.onDrop}
                  onDraggingChange={setDragging}
                >
                  {showsNow && (
                    <NowLine {...now} width={geometry.columnWidth} />
                  )}
                  {columns.map(renderColumn)}
                  {showsNow && <NowDots {...now} />}
                </DragLayer>
              </Animated.ScrollView>
              {showsNow && <NowLabel {...now} />}
            </Animated.View>
          </ScrollView>
          {(['up', 'down'] as const).map((side) => (
            <RequestPointer
              key={side}
              {...frame}
              side={side}
              viewportHeight={viewport.height}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface, userSelect: 'none' },
  clipped: { overflow: 'hidden' },
  columns: { marginLeft: GUTTER },
});
