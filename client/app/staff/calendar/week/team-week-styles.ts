import { StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '@/theme/tokens';
import { GUTTER } from '../grid/geometry';

const ruled = {
  flexDirection: 'row',
  borderBottomWidth: 1,
  borderColor: colors.hairline,
} as const;

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
  table: { flexGrow: 1, flexDirection: 'row' },
  headRow: { ...ruled, height: size.touch + 1 },
  row: { ...ruled, flex: 1, minHeight: 68 },
  today: { backgroundColor: tones.staff.tint },
  dayLabel: {
    width: GUTTER,
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cell: {
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  offCell: { backgroundColor: colors.well },
  counts: { minHeight: 24, justifyContent: 'space-between' },
  bar: {
    height: 20,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
  stretch: { position: 'absolute', top: 0, bottom: 0, borderRadius: 2 },
});
