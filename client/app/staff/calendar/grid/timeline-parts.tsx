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

export const HOUR_HEIGHT = HOUR_BLOCK_HEIGHT;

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

/** Places ranges of minutes in a column; those that overlap sit side by side. */
export function pack<Item extends Range>(
  items: Item[],
  width: number,
  topHour: number,
): { item: Item; box: Box }[] {
  const events = items.map(({ start, end }) => ({
    title: '',
    start: packerTime(start),
    end: packerTime(end),
  }));
  const options = {
    screenWidth: width,
    dayStart: topHour,
    rightEdgeSpacing: 0,
    overlapEventsSpacing: 0,
  };
  return populateEvents(events, options)
    .sort((a, b) => a.index - b.index)
    .flatMap(({ index, ...box }) => {
      const item = items[index];
      return item
        ? [
            {
              item,
              box: {
                top: box.top,
                left: box.left,
                width: box.width,
                height: box.height,
              },
            },
          ]
        : [];
    });
}

export function shadeBoxes(
  minutes: Range[],
  topHour: number,
  bottomHour: number,
) {
  const hours = minutes.map(({ start, end }) => ({
    start: start / 60,
    end: end / 60,
  }));
  return buildUnavailableHoursBlocks(hours, {
    dayStart: topHour,
    dayEnd: bottomHour,
  }).filter((box) => box !== undefined);
}

interface RulingProps {
  topHour: number;
  /** In hours. */
  hours: Range;
  gutter: number;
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
  topHour,
  hours,
  gutter,
  width,
}: RulingProps) {
  // The library leaves its first hour without a label, and calls midnight "23:59".
  const start = hours.start - 1;
  return (
    <View
      {...untouchable}
      style={[styles.ruling, { top: (start - topHour) * HOUR_HEIGHT }]}
    >
      <TimelineHours
        format24h
        start={start}
        end={Math.min(hours.end, 23)}
        numberOfDays={0}
        width={width}
        timelineLeftInset={gutter + LINE_OVERHANG}
        styles={{
          timeLabel: styles.label,
          line: { ...styles.line, minWidth: width, maxWidth: width },
        }}
      />
    </View>
  );
});

const styles = {
  ruling: { position: 'absolute', left: 0, right: 0 },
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
    backgroundColor: colors.hairline,
  },
} as const;
