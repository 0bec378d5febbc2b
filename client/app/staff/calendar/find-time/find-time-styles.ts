import { StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '@/theme/tokens';

export const ROWS_SHOWN = 5;
const ROW_HEIGHT = 48;

const frame = {
  borderRadius: radius.md,
  borderWidth: 1,
  borderColor: colors.hairline,
};

export const styles = StyleSheet.create({
  filter: {
    ...frame,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
  },
  filterOpen: { borderColor: tones.staff.strong },
  shrink: { flexShrink: 1 },
  // The room of a full list, so that the chips above stay under the finger as it fills.
  results: { minHeight: (ROWS_SHOWN + 2) * ROW_HEIGHT + space.xl + space.xs },
  prompt: {
    flex: 1,
    alignItems: 'center',
    padding: space.xl,
  },
  list: { ...frame, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderColor: colors.well },
  day: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: tones.staff.tint },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.lg,
  },
  time: { minWidth: 52, fontVariant: ['tabular-nums'] },
  who: { flex: 1 },
  starts: {
    columnGap: 6,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.xs,
  },
  links: { justifyContent: 'space-between' },
});
