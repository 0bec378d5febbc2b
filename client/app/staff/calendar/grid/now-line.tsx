import { clockOfMinute } from '@barbershop/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { colors, fonts, radius } from '@/theme/tokens';
import { PlainView } from '../plain';
import { GUTTER } from './geometry';

/** The present, where the grid shows it. */
export interface Now {
  minute: number;
  top: number;
  /** Of each of today's columns. */
  lefts: number[];
}

/** The time, in the gutter. */
export function NowLabel({ minute, top }: Now) {
  return (
    <View testID="now" style={[styles.label, { top }]}>
      <Text allowFontScaling={false} style={styles.time}>
        {clockOfMinute(minute)}
      </Text>
    </View>
  );
}

/** Drawn under the bookings, so that it never strikes through a name. */
export function NowLine({ top, lefts, width }: Now & { width: number }) {
  return lefts.map((left) => (
    <PlainView key={left} look={styles.line} inline={{ top, left, width }} />
  ));
}

/** Drawn over the bookings at each column's edge, so that a full day still shows the time. */
export function NowDots({ top, lefts }: Now) {
  return lefts.map((left) => (
    <PlainView key={left} look={styles.dot} inline={{ top, left }} />
  ));
}

const mark = {
  position: 'absolute',
  pointerEvents: 'none',
  backgroundColor: colors.now,
} as const;

const styles = StyleSheet.create({
  line: { ...mark, height: 2, marginTop: -1 },
  dot: {
    ...mark,
    width: 9,
    height: 9,
    marginTop: -4.5,
    marginLeft: -4,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.full,
  },
  label: {
    ...mark,
    left: 1,
    width: GUTTER - 5,
    marginTop: -9,
    alignItems: 'center',
    borderRadius: radius.full,
  },
  time: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 18,
    color: colors.onAccent,
  },
});
