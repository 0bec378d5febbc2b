import { StyleSheet } from 'react-native';
import { cardLooks } from '@/theme/status-looks';
import { colors, fonts, radius, size, tones } from '@/theme/tokens';
import { GUTTER, PEEK } from './geometry';

export const HEADS_HEIGHT = size.touch + 1;

const centered = { alignItems: 'center', justifyContent: 'center' } as const;
const head = { ...centered, height: size.touch };
const count = { fontFamily: fonts.bold, fontSize: 10, lineHeight: 13 };

export const requestCount = {
  ...count,
  minWidth: 16,
  overflow: 'hidden',
  textAlign: 'center',
  borderRadius: radius.full,
  color: cardLooks.pending.text,
  backgroundColor: cardLooks.pending.fill,
} as const;

export const styles = StyleSheet.create({
  heads: {
    flexDirection: 'row',
    height: HEADS_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  corner: { width: GUTTER, justifyContent: 'center' },
  window: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  head,
  highlightedHead: {
    ...head,
    borderBottomWidth: 2,
    borderColor: tones.staff.strong,
    backgroundColor: tones.staff.tint,
  },
  title: { fontFamily: fonts.semibold, lineHeight: 17, color: colors.title },
  subtitle: {
    fontFamily: fonts.regular,
    lineHeight: 14,
    color: colors.secondary,
  },
  freeNow: {
    fontFamily: fonts.semibold,
    lineHeight: 14,
    color: tones.staff.strong,
  },

  pager: {
    position: 'absolute',
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
  },
  pagerFace: { ...head, width: PEEK, backgroundColor: colors.well },
  pagerCount: count,
  pagerRequests: requestCount,
});
