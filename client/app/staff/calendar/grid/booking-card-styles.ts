import type { AppointmentStatus } from '@barbershop/core';
import { StyleSheet } from 'react-native';
import { statusLooks } from '@/theme/status-looks';
import { colors, fonts, radius, tones } from '@/theme/tokens';

const SOLID_EDGE = { borderLeftWidth: 3, paddingTop: 3 };
const DASHED_EDGE = {
  borderWidth: 1.5,
  borderStyle: 'dashed',
  paddingTop: 2,
} as const;

function stylesFor(status: AppointmentStatus) {
  const { fill, edge, text: color } = statusLooks[status];
  return StyleSheet.create({
    frame: {
      ...(status === 'pending' ? DASHED_EDGE : SOLID_EDGE),
      overflow: 'hidden',
      paddingLeft: 4,
      paddingRight: 1,
      borderRadius: radius.sm,
      backgroundColor: fill,
      borderColor: edge,
    },
    name: {
      color,
      fontFamily: fonts.semibold,
      fontSize: 12,
      lineHeight: 15,
      letterSpacing: -0.2,
      textDecorationLine: status === 'no_show' ? 'line-through' : 'none',
    },
    detail: { color, fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  });
}

// Made ahead for each status, since a day draws a hundred cards and inline styles are slow.
export const statusStyles = {
  pending: stylesFor('pending'),
  confirmed: stylesFor('confirmed'),
  completed: stylesFor('completed'),
  no_show: stylesFor('no_show'),
  cancelled: stylesFor('cancelled'),
};

export const styles = StyleSheet.create({
  narrowFrame: { paddingLeft: 2, paddingRight: 0 },
  narrowText: { fontSize: 10, letterSpacing: -0.3 },
  stranded: {
    borderWidth: 1.5,
    borderColor: tones.danger.strong,
    paddingTop: 2,
  },
  selected: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.title,
    outlineOffset: -1,
  },
});
