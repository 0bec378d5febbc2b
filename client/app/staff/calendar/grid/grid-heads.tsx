import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { styles } from './time-grid-styles';

export interface Head {
  title: string;
  subtitle: string;
  highlighted?: boolean;
}

export function HeadCell({ head, width }: { head: Head; width: number }) {
  return (
    <View
      style={[
        styles.head,
        head.highlighted && styles.highlightedHead,
        { width },
      ]}
    >
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.headTitle}
      >
        {head.title}
      </Text>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.headSubtitle}
      >
        {head.subtitle}
      </Text>
    </View>
  );
}

interface Props {
  heads: Head[];
  columnWidth: number;
  scrollX: Animated.Value;
  corner: ReactNode;
  /** For a mouse, which cannot swipe. Each is set while there are columns that way. */
  onEarlier?: () => void;
  onLater?: () => void;
}

/** The names above the columns. They follow the grid sideways and stay put as it scrolls down. */
export function GridHeads({
  heads,
  columnWidth,
  scrollX,
  corner,
  onEarlier,
  onLater,
}: Props) {
  const { t } = useTranslation('calendar');
  return (
    <View style={styles.heads}>
      <View style={styles.corner}>{corner}</View>
      <View style={styles.headWindow}>
        <Animated.View
          style={[
            styles.headRow,
            { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
          ]}
        >
          {heads.map((head, index) => (
            <HeadCell key={index} head={head} width={columnWidth} />
          ))}
        </Animated.View>
        {onEarlier && (
          <Touchable
            aria-label={t('grid.earlierColumns')}
            onPress={onEarlier}
            style={[styles.pager, { left: 0 }]}
          >
            <Icon name="chevron-left" />
          </Touchable>
        )}
        {onLater && (
          <Touchable
            aria-label={t('grid.laterColumns')}
            onPress={onLater}
            style={[styles.pager, { right: 0 }]}
          >
            <Icon name="chevron-right" />
          </Touchable>
        )}
      </View>
    </View>
  );
}
