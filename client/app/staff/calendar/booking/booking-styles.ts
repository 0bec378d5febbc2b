import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch + space.xs,
    paddingVertical: 2,
  },
  tall: { paddingVertical: space.xs },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  divided: { borderTopWidth: 1, borderColor: colors.well },
  /** Words that push the controls beside them onto a line of their own before they get too narrow. */
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  stretched: { alignSelf: 'stretch' },
  fill: { flex: 1 },
  stripe: { width: 4, height: 22, borderRadius: radius.full },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
  },
  length: { minWidth: 54, fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
