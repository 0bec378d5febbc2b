import Feather from '@expo/vector-icons/Feather';
import { StyleSheet } from 'react-native';
import { cardLooks } from '@/theme/status-looks';
import { colors, fonts, radius, tones } from '@/theme/tokens';
import { LINE_HEIGHT } from './card-text';

const STRIPE = 4;
/** What a card's stripe and padding take of its width. */
export const CARD_EDGES = STRIPE + 3;

const card = {
  position: 'absolute',
  overflow: 'hidden',
  paddingLeft: CARD_EDGES - 1,
  borderRadius: radius.sm - 1,
} as const;

const edge = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  borderRadius: card.borderRadius,
} as const;

const name = { fontFamily: fonts.semibold } as const;
const line = { fontFamily: fonts.regular, letterSpacing: -0.2 } as const;

export const styles = StyleSheet.create({
  card: { ...card, paddingTop: 2 },
  lowCard: { ...card, justifyContent: 'center' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE },
  pendingEdge: {
    ...edge,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: cardLooks.pending.text,
  },
  strandedEdge: { ...edge, borderWidth: 2, borderColor: tones.danger.strong },
  selectedEdge: { ...edge, borderWidth: 2, borderColor: colors.title },
  line: { ...line, lineHeight: LINE_HEIGHT },
  name,
  struckName: { ...name, textDecorationLine: 'line-through' },
  marks: { fontFamily: Feather.getFontFamily(), letterSpacing: 1 },
});
