import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size, space, tones } from '@/theme/tokens';

export const styles = StyleSheet.create({
  header: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  padded: { paddingHorizontal: space.md },
  spacer: { flex: 1 },
  titleRoom: { flex: 1, flexDirection: 'row' },
  titleButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: size.touch,
    paddingLeft: space.xs,
    borderRadius: radius.md,
  },
  title: { flexShrink: 1, letterSpacing: -0.6 },

  wideRow: {
    justifyContent: 'space-between',
    paddingRight: space.md,
    paddingLeft: space.xs,
  },
  wideStrip: { flexGrow: 1, flexBasis: 380, maxWidth: 560 },
  arrow: {
    width: 32,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  chips: { gap: 6, alignItems: 'center' },

  tile: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  todayTile: { borderColor: tones.staff.strong },
  selectedTile: {
    borderColor: tones.staff.strong,
    backgroundColor: tones.staff.strong,
  },
  weekday: { fontFamily: fonts.medium, fontSize: 11 },
  dayNumber: { fontFamily: fonts.bold, lineHeight: 20 },
  badge: {
    position: 'absolute',
    top: -10,
    right: -6,
    minWidth: 20,
    paddingHorizontal: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.badge,
  },
  badgeText: {
    fontFamily: fonts.bold,
    fontSize: 10,
    lineHeight: 16,
    color: colors.title,
    textAlign: 'center',
  },

  queue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  firstQueue: { flexGrow: 1 },
  queueText: { flexGrow: 1, flexShrink: 1 },
});
