import { StyleSheet } from 'react-native';
import { radius, size, space, type } from '@/theme/tokens';

export const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  heading: { justifyContent: 'space-between' },
  service: { flexShrink: 1 },
  tile: {
    alignItems: 'center',
    minWidth: size.control,
    padding: space.sm,
    borderRadius: radius.md,
  },
  day: {
    fontFamily: type.title.fontFamily,
    fontSize: type.title.fontSize,
    lineHeight: type.title.lineHeight,
  },
});
