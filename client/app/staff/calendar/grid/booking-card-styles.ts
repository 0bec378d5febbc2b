import type { AppointmentStatus } from '@barbershop/core';
import { StyleSheet } from 'react-native';
import { statusLooks } from '@/theme/status-looks';
import { fonts, radius, tones } from '@/theme/tokens';

const frame = (status: AppointmentStatus) => ({
  backgroundColor: statusLooks[status].fill,
  borderColor: statusLooks[status].edge,
  borderLeftWidth: 3,
});

export const statusFrames = StyleSheet.create({
  pending: {
    ...frame('pending'),
    borderWidth: 1.5,
    borderLeftWidth: 1.5,
    borderStyle: 'dashed',
    paddingTop: 2,
  },
  confirmed: frame('confirmed'),
  completed: frame('completed'),
  no_show: frame('no_show'),
  cancelled: frame('cancelled'),
});

export const cardStyles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: 3,
    paddingLeft: 4,
    paddingRight: 1,
    borderRadius: radius.sm,
  },
  narrowCard: { paddingLeft: 2, paddingRight: 0 },
  stranded: {
    borderWidth: 1.5,
    borderColor: tones.danger.strong,
    paddingTop: 2,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: {
    flexShrink: 1,
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 15,
    letterSpacing: -0.2,
  },
  detail: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  narrowText: { fontSize: 10, letterSpacing: -0.3 },
  struck: { textDecorationLine: 'line-through' },
});
