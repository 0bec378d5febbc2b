import type { CalendarAppointment } from '@barbershop/core';
import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import type { IconName } from '@/components/icon';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { statusLooks } from '@/theme/status-looks';
import { clocksOf, hasArrived } from '../booking-label';
import type { Timed } from '../data/columns';
import type { LookOf } from '../data/use-service-looks';
import { PlainButton, PlainSpan, PlainText, PlainView } from '../plain';
import { CARD_EDGES, statusStyles, styles } from './booking-card-styles';
import {
  LINE_HEIGHT,
  cardLines,
  type CardFacts,
  type CardLine,
} from './card-text';
import type { Box } from './timeline-parts';

interface Props {
  booking: Timed<CalendarAppointment>;
  box: Box;
  lookOf: LookOf;
  textScale: number;
  selected?: boolean;
  /** Both are left out for the copy that a drag carries. */
  label?: string;
  onOpen?: (booking: CalendarAppointment) => void;
}

const marks = (...names: (IconName | false)[]) =>
  names.filter((name) => name !== false);

const glyphOf = (name: IconName) =>
  String.fromCodePoint(Number(Feather.glyphMap[name]));

function factsOf(timed: Props['booking'], label: string): CardFacts {
  const booking = timed.record;
  const { status, extras, serviceName, note } = booking;
  const more = extras.length > 0 ? ` +${extras.length}` : '';
  return {
    name: booking.clientName,
    services: [serviceNamesOf(booking), serviceName + more, label + more],
    statusMarks: marks(
      booking.needsAttention && 'alert-triangle',
      status !== 'confirmed' && statusLooks[status].icon,
      hasArrived(booking) && 'user-check',
    ),
    otherMarks: marks(
      Boolean(note) && 'message-square',
      booking.membershipId !== null && 'award',
    ),
    times: clocksOf(timed),
    note,
  };
}

function renderLine(
  line: CardLine,
  row: number,
  looks: typeof statusStyles.pending,
) {
  const { name, detail, marks = [], fontSize } = line;
  const glyphs = marks.map(glyphOf).join('');
  return (
    <PlainText
      key={row}
      look={name ? looks.name : looks.detail}
      inline={{ fontSize }}
      fitted={!line.mayOverflow}
    >
      {name ?? detail}
      {name && detail ? (
        <PlainSpan look={looks.detail}>{` ${detail}`}</PlainSpan>
      ) : null}
      {glyphs && (name || detail) ? '\u2009' : null}
      {glyphs ? <PlainSpan look={styles.marks}>{glyphs}</PlainSpan> : null}
    </PlainText>
  );
}

/** A booking's face: its status as the fill, its service as the stripe, and as many words as fit. */
function CardFace(props: Props) {
  const { box, textScale, selected, label, onOpen } = props;
  const booking = props.booking.record;
  const { status } = booking;
  const service = props.lookOf(booking.serviceId);
  const isInSalon = status === 'confirmed' && hasArrived(booking);
  const looks = statusStyles[isInSalon ? 'arrived' : status];
  const lines = cardLines(
    factsOf(props.booking, service.label),
    (box.width - CARD_EDGES) / textScale,
    box.height / textScale,
  );
  const isLow =
    lines.length === 1 ||
    box.height < (lines.length * LINE_HEIGHT + 6) * textScale;
  const frame = {
    look: isLow ? looks.lowCard : looks.card,
    inline: { ...box, borderLeftColor: service.color },
  };

  const face = (
    <>
      {status === 'pending' && <PlainView look={styles.pendingEdge} />}
      {lines.map((line, row) => renderLine(line, row, looks))}
      {booking.needsAttention && <PlainView look={styles.strandedEdge} />}
      {selected && <PlainView testID="selected" look={styles.selectedEdge} />}
    </>
  );

  return label && onOpen ? (
    <PlainButton {...frame} label={label} onPress={() => onOpen(booking)}>
      {face}
    </PlainButton>
  ) : (
    <PlainView {...frame}>{face}</PlainView>
  );
}

const flattened = ({ booking, box, ...others }: Props) => ({
  ...booking,
  ...box,
  ...others,
});

export const BookingCard = memo(CardFace, (before, after) =>
  shallowEqual(flattened(before), flattened(after)),
);
