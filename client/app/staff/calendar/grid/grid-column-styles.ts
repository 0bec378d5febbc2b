import { StyleSheet } from 'react-native';
import { colors, fonts } from '@/theme/tokens';

const band = { position: 'absolute', left: 0, right: 0 } as const;
const caption = { fontFamily: fonts.medium, lineHeight: 12 } as const;

export const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  offHours: { ...band, backgroundColor: colors.shade },
  block: {
    ...band,
    right: 1,
    alignItems: 'flex-start',
    padding: 1,
    borderRadius: 2,
    backgroundColor: colors.well,
  },
  blockNote: {
    ...caption,
    position: 'relative',
    paddingHorizontal: 2,
    borderRadius: 3,
    color: colors.muted,
    backgroundColor: colors.well,
  },
  gap: { ...band, alignItems: 'center', justifyContent: 'center' },
  longGap: { ...band, alignItems: 'center', paddingTop: 6 },
  gapLength: {
    ...caption,
    paddingHorizontal: 3,
    color: colors.secondary,
    backgroundColor: colors.surface,
  },
});
