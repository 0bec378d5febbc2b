import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size, space } from '@/theme/tokens';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  language: { justifyContent: 'flex-end' },
  hero: { alignItems: 'center', paddingBottom: space.lg },
  logo: { width: 80, height: 80, marginBottom: space.sm },
  appName: { fontSize: 32, lineHeight: 40 },
  tagline: { fontFamily: fonts.regular },
  role: { paddingVertical: space.lg, borderWidth: 0 },
  roleIcon: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  glassButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  glassLabel: { flexShrink: 1 },
  framed: { borderWidth: 1, borderColor: colors.glassEdge },
  main: { minHeight: size.control },
  shared: { flexGrow: 1, flexBasis: 90 },
  demo: {
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.glass,
  },
});
