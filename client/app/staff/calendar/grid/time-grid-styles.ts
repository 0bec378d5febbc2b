import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size, tones } from '@/theme/tokens';
import { GUTTER } from './geometry';

const mark = {
  position: 'absolute',
  pointerEvents: 'none',
  backgroundColor: colors.now,
} as const;

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface, userSelect: 'none' },
  body: { flexDirection: 'row', overflow: 'hidden' },
  columns: { flex: 1, marginLeft: GUTTER },

  heads: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  corner: { width: GUTTER, justifyContent: 'center' },
  headWindow: { flex: 1, overflow: 'hidden' },
  headRow: { flexDirection: 'row' },
  head: {
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  highlightedHead: { backgroundColor: tones.staff.tint },
  headTitle: { maxWidth: '100%', fontSize: 13, lineHeight: 18 },
  headSubtitle: { maxWidth: '100%', fontSize: 11, lineHeight: 14 },
  pager: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },

  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  offHours: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.shade,
  },
  block: {
    position: 'absolute',
    left: 1,
    right: 1,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
  blockNote: { paddingHorizontal: 5, paddingTop: 4 },
  booking: { position: 'absolute', marginLeft: 1 },

  nowLine: { ...mark, height: 2, marginTop: -1 },
  nowDot: {
    ...mark,
    width: 8,
    height: 8,
    marginTop: -4,
    marginLeft: -4,
    borderRadius: radius.full,
  },
  nowLabel: {
    ...mark,
    left: 2,
    width: GUTTER - 2,
    marginTop: -9,
    alignItems: 'center',
    borderRadius: radius.full,
  },
  nowText: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 18 },
});
