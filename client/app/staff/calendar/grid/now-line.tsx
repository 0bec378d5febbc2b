import { clockOfMinute, dateAt, minuteAt } from '@barbershop/core';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { colors } from '@/theme/tokens';
import type { Column } from '../data/columns';
import { yOf, type Geometry } from './geometry';
import { styles } from './time-grid-styles';

interface Props {
  columns: Column[];
  geometry: Geometry;
}

function useNowMark({ columns, geometry }: Props) {
  const { timeZone } = useSalon();
  const now = useNow();
  const today = dateAt(now, timeZone);
  const minute = minuteAt(now, timeZone);
  const top = yOf(minute, geometry);
  const lefts = columns.flatMap(({ date }, index) =>
    date === today ? [index * geometry.columnWidth] : [],
  );
  return {
    minute,
    top,
    lefts: top >= 0 && top <= geometry.height ? lefts : [],
  };
}

/** The time, in the gutter. */
export function NowLabel(props: Props) {
  const { minute, top, lefts } = useNowMark(props);
  if (lefts.length === 0) return null;
  return (
    <View testID="now" style={[styles.nowLabel, { top }]}>
      <Text
        color={colors.onAccent}
        allowFontScaling={false}
        style={styles.nowText}
      >
        {clockOfMinute(minute)}
      </Text>
    </View>
  );
}

/** Drawn under the bookings, so that it never strikes through a name. */
export function NowLine(props: Props) {
  const { top, lefts } = useNowMark(props);
  return lefts.map((left) => (
    <View
      key={left}
      style={[styles.nowLine, { top, left, width: props.geometry.columnWidth }]}
    />
  ));
}

/** Drawn over the bookings at each column's edge, so that a full day still shows the time. */
export function NowDots(props: Props) {
  const { top, lefts } = useNowMark(props);
  return lefts.map((left) => (
    <View key={left} style={[styles.nowDot, { top, left }]} />
  ));
}
