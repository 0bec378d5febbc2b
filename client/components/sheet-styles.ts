import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  scrimWide: { alignItems: 'center', justifyContent: 'center' },
  backdrop: { cursor: 'auto' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  dialog: { width: 480, marginBottom: space.xl, borderRadius: radius.lg },
  panel: {
    width: size.panel,
    maxWidth: '47%',
    borderLeftWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  header: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  headerEnd: { flexDirection: 'row-reverse' },
  title: { flex: 1, minWidth: 0 },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
