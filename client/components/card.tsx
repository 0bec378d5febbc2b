import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTone, type ToneName } from '@/theme/accent';
import { colors, radius, space } from '@/theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Pick<
  TouchableProps,
  'onPress' | 'aria-label' | 'testID'
> {
  children: ReactNode;
  /** Makes it a tinted panel. */
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, style, onPress, ...props }: Props) {
  const { tint, edge } = useTone(tone);
  const look = [
    styles.card,
    tone && { backgroundColor: tint, borderColor: edge },
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

export const cardFrame = {
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  borderRadius: radius.md,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.surface,
};

const styles = StyleSheet.create({ card: { ...cardFrame, gap: space.xs } });
