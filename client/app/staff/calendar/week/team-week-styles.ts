import { StyleSheet } from 'react-native';
import { colors, fonts, space, tones } from '@/theme/tokens';
import { GUTTER } from '../grid/geometry';
import { requestCount } from '../grid/grid-heads-styles';

/** What a cell's border and padding take of its width. */
export const CELL_EDGES = 2 * space.xs + 1;
export const ROW_HEIGHT = 72;

const cell = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  justifyContent: 'center',
  paddingHorizontal: space.xs,
  borderLeftWidth: 1,
  borderColor: colors.hairline,
} as const;

const words = { fontFamily: fonts.regular, lineHeight: 14 };

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
  table: { flexGrow: 1, flexDirection: 'row' },
  row: { flex: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  today: { backgroundColor: tones.staff.tint },
  dayLabel: { width: GUTTER, alignItems: 'center', justifyContent: 'center' },
  cell,
  offCell: { ...cell, alignItems: 'center', backgroundColor: colors.well },
  absence: {
    ...words,
    position: 'relative',
    color: colors.muted,
    backgroundColor: colors.well,
  },
  counts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  count: { ...words, fontFamily: fonts.semibold, color: colors.title },
  requests: { ...requestCount },
  bar: {
    flexGrow: 1,
    minHeight: 16,
    maxHeight: 24,
    marginTop: 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
  },
  stretch: { position: 'absolute', top: 0, bottom: 0 },
  hourMarks: { height: 14 },
  hourMark: {
    ...words,
    position: 'absolute',
    paddingLeft: 1,
    fontSize: 9,
    lineHeight: 11,
    color: colors.muted,
    borderLeftWidth: 1,
    borderColor: colors.faint,
  },
  free: { ...words, fontFamily: fonts.medium, color: tones.staff.strong },
  noRoom: { ...words, color: colors.muted },
});
