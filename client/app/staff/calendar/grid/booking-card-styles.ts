import Feather from '@expo/vector-icons/Feather';
import { StyleSheet } from 'react-native';
import { cardLooks } from '@/theme/status-looks';
import { colors, fonts, radius, tones } from '@/theme/tokens';
import { LINE_HEIGHT } from './card-text';

const STRIPE = 4;
/** What a card's stripe and padding take of its width. */
export const CARD_EDGES = STRIPE + 3;

const CORNER = radius.sm - 2;

function stylesFor(status: keyof typeof cardLooks) {
  const { fill, text: color } = cardLooks[status];
  const card = {
    position: 'absolute',
    paddingLeft: 2,
    borderLeftWidth: STRIPE,
    borderRadius: CORNER,
    backgroundColor: fill,
  } as const;
  const line = { color, lineHeight: LINE_HEIGHT, letterSpacing: -0.2 };
  return StyleSheet.create({
    card: { ...card, paddingTop: 2 },
    lowCard: { ...card, justifyContent: 'center' },
    name: {
      ...line,
      fontFamily: fonts.semibold,
      textDecorationLine: status === 'no_show' ? 'line-through' : 'none',
    },
    detail: { ...line, fontFamily: fonts.regular },
  });
}

// Made ahead for each status, since a day draws a hundred cards and inline styles are slow.
export const statusStyles = {
  pending: stylesFor('pending'),
  confirmed: stylesFor('confirmed'),
  arrived: stylesFor('arrived'),
  completed: stylesFor('completed'),
  no_show: stylesFor('no_show'),
  cancelled: stylesFor('cancelled'),
};

const edge = {
  position: 'absolute',
  top: -0.5,
  right: 0,
  bottom: -0.5,
  left: -STRIPE,
  borderWidth: 1.5,
  borderRadius: CORNER,
} as const;

export const styles = StyleSheet.create({
  pendingEdge: {
    ...edge,
    borderStyle: 'dashed',
    borderColor: cardLooks.pending.text,
  },
  strandedEdge: { ...edge, borderColor: tones.danger.strong },
  selectedEdge: { ...edge, borderWidth: 2, borderColor: colors.title },
  marks: { fontFamily: Feather.getFontFamily(), letterSpacing: 1 },
});
