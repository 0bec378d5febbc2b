import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  current: { width: space.xxl },
  count: { marginLeft: space.xs },
});
