import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { cardLooks } from '@/theme/status-looks';
import { radius, size } from '@/theme/tokens';
import { useCalendarT } from '../booking-label';
import { requestsIn, type Column } from '../data/columns';
import { GUTTER, yOf, type Geometry } from './geometry';
import type { Sideways } from './use-column-scroll';
import type { Downwards } from './use-time-scroll';

interface Props {
  side: 'up' | 'down';
  columns: Column[];
  geometry: Geometry;
  viewportHeight: number;
  sideways: Sideways;
  downwards: Downwards;
}

/** A request counts as out of view when less of it shows than this. */
const GLIMPSE = 8;
const { fill, text } = cardLooks.pending;

/** Points to the requests above or below the view. It sits among the hours, where it covers no booking. */
export function RequestPointer(props: Props) {
  const { side, columns, geometry, viewportHeight, downwards } = props;
  const { scrollY } = downwards;
  const t = useCalendarT();
  const requests = columns.flatMap((column, index) =>
    requestsIn(column).map(({ start, end }) => ({
      index,
      top: yOf(start, geometry),
      bottom: yOf(end, geometry),
    })),
  );
  const outOfView = () =>
    requests.filter(({ top, bottom }) =>
      side === 'up'
        ? bottom < downwards.offset() + GLIMPSE
        : top > downwards.offset() + viewportHeight - GLIMPSE,
    );
  const onScroll = useCallback(
    (onChange: () => void) => {
      const listener = scrollY.addListener(onChange);
      return () => scrollY.removeListener(listener);
    },
    [scrollY],
  );
  const count = useSyncExternalStore(onScroll, () => outOfView().length);
  if (count === 0) return null;

  function showNearest() {
    const nearest = outOfView()
      .sort((a, b) => a.top - b.top)
      .at(side === 'up' ? -1 : 0);
    if (!nearest) return;
    props.sideways.reveal(nearest.index);
    downwards.scrollTo(nearest.top - viewportHeight / 2, true);
  }

  return (
    <Touchable
      aria-label={t(`glance:pointer.${side}`, { count })}
      onPress={showNearest}
      style={[styles.pointer, styles[side]]}
    >
      <View style={styles.pill}>
        <Icon name={`arrow-${side}`} size={13} color={text} />
        <Text variant="tag" color={text} allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    left: 0,
    width: GUTTER,
    height: size.touch,
    padding: 3,
  },
  up: { top: 0 },
  down: { bottom: 0, justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: 24,
    borderRadius: radius.full,
    backgroundColor: fill,
  },
});
