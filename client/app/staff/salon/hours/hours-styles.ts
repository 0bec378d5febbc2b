import { StyleSheet } from 'react-native';
import { colors, size, space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  day: { paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  shift: { alignItems: 'flex-start' },
  /** Stays level with the fields when an error appears under one. */
  beside: { minHeight: size.control },
  copy: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
