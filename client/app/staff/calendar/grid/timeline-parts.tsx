/**
 * The only file that reaches into react-native-calendars' timeline. Its stock
 * `Timeline` has a column for each date, so the grid composes its parts instead.
 */
import { MINUTES_PER_DAY, clockOfMinute, type Range } from '@barbershop/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  HOUR_BLOCK_HEIGHT,
  buildUnavailableHoursBlocks,
  populateEvents,
} from 'react-native-calendars/src/timeline/Packer';
import TimelineHours from 'react-native-calendars/src/timeline/TimelineHours';
import { colors, type } from '@/theme/tokens';
import { GUTTER, bandOf, yOf, type Geometry } from './geometry';

export interface Box {
  top: number;
  left: number;
  width: number;
  height: number;
}

// The packer reads times in the device's zone, so it gets a day on which no zone changes its clocks.
const packerTime = (minute: number) =>
  minute >= MINUTES_PER_DAY
    ? '2001-01-17 00:00:00'
    : `2001-01-16 ${clockOfMinute(minute)}:00`;

/** Keeps a card clear of its neighbours, so that two bookings never read as one. */
const clearance = (size: number) => (size < 16 ? 1 : 2);

/** Places ranges of minutes in a column; those that overlap sit side by side. */
export function pack<Item extends Range>(
  items: Item[],
  geometry: Geometry,
): { item: Item; box: Box }[] {
  const { columnWidth, topHour, hourHeight } = geometry;
  const boxOf = (top: number, left: number, width: number, height: number) => ({
    top,
    left,
    width: width - 1,
    height: height - clearance(height),
  });
  // The packer parses three dates for each item, and most columns have no overlap to resolve.
  if (items.every(({ start }, index) => start >= (items[index - 1]?.end ?? 0)))
    return items.map((item) => {
      const { top, height } = bandOf(item, geometry);
      return { item, box: boxOf(top, 0, columnWidth - 1, height) };
    });
  const events = items.map(({ start, end }) => ({
    title: '',
    start: packerTime(start),
    end: packerTime(end),
  }));
  return populateEvents(events, {
    screenWidth: columnWidth - 1,
    dayStart: topHour,
    hourBlockHeight: hourHeight,
    rightEdgeSpacing: 0,
    overlapEventsSpacing: 0,
  }).flatMap(({ index, top, left, width, height }) => {
    const item = items[index];
    return item ? [{ item, box: boxOf(top, left, width, height) }] : [];
  });
}

/** The library draws at one scale, which the grid stretches to its own. */
const stretchOf = ({ hourHeight }: Geometry) => hourHeight / HOUR_BLOCK_HEIGHT;

export function shadeBoxes(minutes: Range[], geometry: Geometry) {
  const stretch = stretchOf(geometry);
  return buildUnavailableHoursBlocks(
    minutes.map(({ start, end }) => ({ start: start / 60, end: end / 60 })),
    { dayStart: geometry.topHour, dayEnd: geometry.bottomHour },
  ).flatMap((box) =>
    box && box.height > 0
      ? [{ top: box.top * stretch, height: box.height * stretch }]
      : [],
  );
}

interface RulingProps {
  geometry: Geometry;
  width: number;
}

/** The library starts its lines this far left of the inset that it is given. */
const LINE_OVERHANG = 16;

// It also lays a touch target under the hours, which the grid's own gesture replaces.
const untouchable = {
  'aria-hidden': true,
  inert: true,
  pointerEvents: 'none',
} as const;

/** The hour labels, and the lines behind the columns. */
export const HourRuling = memo(function HourRuling({
  geometry,
  width,
}: RulingProps) {
  // The library leaves its first hour without a label, and calls midnight "23:59".
  const start = Math.ceil(geometry.topHour) - 1;
  const top = yOf(start * 60, geometry);
  const stretch = stretchOf(geometry);
  const unstretched = { transform: [{ scaleY: 1 / stretch }] };
  return (
    <View
      {...untouchable}
      style={[styles.ruling, { top, transform: [{ scaleY: stretch }] }]}
    >
      <TimelineHours
        format24h
        start={start}
        end={Math.min(Math.floor(geometry.bottomHour), 23)}
        numberOfDays={0}
        width={width}
        timelineLeftInset={GUTTER + LINE_OVERHANG}
        styles={{
          timeLabel: { ...styles.label, ...unstretched },
          line: {
            ...styles.line,
            ...unstretched,
            minWidth: width,
            maxWidth: width,
          },
        }}
      />
    </View>
  );
});

const styles = {
  ruling: { position: 'absolute', left: 0, right: 0, height: 0 },
  label: {
    ...type.caption,
    position: 'absolute',
    fontSize: 11,
    lineHeight: 12,
    paddingRight: 5,
    textAlign: 'right',
  },
  line: {
    position: 'absolute',
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.ruling,
  },
} as const;
