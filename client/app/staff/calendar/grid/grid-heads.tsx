import { useMemo, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { colors, tones } from '@/theme/tokens';
import { useCalendarT } from '../booking-label';
import { FittedText } from '../fitted-text';
import { PlainButton, PlainText, PlainView } from '../plain';
import { useTextScale } from '../text-fit';
import { styles } from './grid-heads-styles';
import type { Sideways } from './use-column-scroll';

export interface Head {
  /** From the longest to the shortest, as are `subtitles`. */
  titles: string[];
  subtitles: string[];
  requests: number;
  isFreeNow?: boolean;
  highlighted?: boolean;
  button?: { label: string; onPress: () => void };
}

function HeadCell(props: { head: Head; width: number; room: number }) {
  const { head, width, room } = props;
  const frame = {
    look: head.highlighted ? styles.highlightedHead : styles.head,
    inline: { width },
  };
  const words = (
    <>
      <FittedText
        wordings={head.titles}
        room={room}
        look={styles.title}
        fontSize={13}
      />
      <FittedText
        wordings={head.subtitles}
        room={room}
        look={head.isFreeNow ? styles.freeNow : styles.subtitle}
      />
    </>
  );
  return head.button ? (
    <PlainButton {...frame} {...head.button}>
      {words}
    </PlainButton>
  ) : (
    <PlainView {...frame}>{words}</PlainView>
  );
}

interface PagerProps {
  side: 'left' | 'right';
  /** Those out of view on that side. */
  heads: Head[];
  onPress: () => void;
}

/** Says how many barbers lie to one side, and how many requests they have. */
function Pager({ side, heads, onPress }: PagerProps) {
  const t = useCalendarT();
  const requests = heads.reduce((sum, head) => sum + head.requests, 0);
  const label = [
    t(`glance:beside.${side}`, { count: heads.length }),
    requests > 0 && t('glance:requests', { count: requests }),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      repeatable
      onPress={onPress}
      style={styles.pager}
    >
      <View style={styles.pagerFace}>
        <Icon name={`chevron-${side}`} size={14} color={tones.staff.strong} />
        <PlainText look={styles.pagerCount} inline={{ color: colors.body }}>
          +{heads.length}
        </PlainText>
        {requests > 0 && (
          <PlainText look={styles.pagerRequests}>{requests}</PlainText>
        )}
      </View>
    </Touchable>
  );
}

interface Props {
  heads: Head[];
  sideways: Sideways;
  corner: ReactNode;
}

/** The names above the columns. They follow the columns sideways and stay put as the day scrolls. */
export function GridHeads({ heads, sideways, corner }: Props) {
  const { columnWidth, first, fitting, scrollX, turnPage } = sideways;
  const room = (columnWidth - 4) / useTextScale();
  const toTheRight = heads.slice(first + fitting);
  const following = useMemo(
    () => [
      styles.row,
      { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
    ],
    [scrollX],
  );
  return (
    <View style={styles.heads}>
      <View style={styles.corner}>
        {first > 0 ? (
          <Pager
            side="left"
            heads={heads.slice(0, first)}
            onPress={() => turnPage(-1)}
          />
        ) : (
          corner
        )}
      </View>
      <View style={styles.window}>
        <Animated.View style={following}>
          {heads.map((head, index) => (
            <HeadCell
              key={index}
              // The focus would scroll a head that is out of view away from its column.
              head={
                index >= first && index < first + fitting
                  ? head
                  : { ...head, button: undefined }
              }
              width={columnWidth}
              room={room}
            />
          ))}
        </Animated.View>
      </View>
      {toTheRight.length > 0 && (
        <Pager side="right" heads={toTheRight} onPress={() => turnPage(1)} />
      )}
    </View>
  );
}
