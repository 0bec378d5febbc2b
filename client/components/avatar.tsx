import { StyleSheet, View } from 'react-native';
import { useTone } from '@/theme/accent';
import { radius, size } from '@/theme/tokens';
import { Text } from './text';

const initialsOf = (name: string) =>
  name
    .split(' ')
    .slice(0, 2)
    .map(([first = '']) => first)
    .join('')
    .toUpperCase();

export function Avatar({ name }: { name: string }) {
  const { strong, tint, edge } = useTone();
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: tint, borderColor: edge }]}
    >
      <Text variant="label" color={strong} maxFontSizeMultiplier={1.2}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.round,
    height: size.round,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
