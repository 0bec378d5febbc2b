import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { type } from '@/theme/tokens';
import { clamp } from '../grid/geometry';
import { styles } from './calendar-header-styles';

const CHEVRON_ROOM = 22;
/** A character of a date in Inter Bold, as a share of the font's size. */
const CHARACTER_WIDTH = 0.58;
const SMALLEST = 16;

/** Shrinks to the room that the buttons leave, and past that takes two lines. */
export function DateTitle({
  title,
  onPress,
}: {
  title: string;
  onPress: () => void;
}) {
  const { t } = useTranslation('calendar');
  const [room, setRoom] = useState(Infinity);
  const fitting = (room - CHEVRON_ROOM) / (title.length * CHARACTER_WIDTH);
  const fontSize = clamp(Math.floor(fitting), SMALLEST, type.title.fontSize);
  return (
    <View
      style={styles.titleRoom}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <Touchable
        aria-label={t('header.pickDate', { date: title })}
        onPress={onPress}
        style={styles.titleButton}
      >
        <Text
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={[styles.title, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {/* A day's number stays with its month. */}
          {title.replace(/(\d) /g, '$1\u00a0')}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </View>
  );
}
