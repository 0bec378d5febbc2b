import type { CalendarAppointment } from '@barbershop/core';
import Feather from '@expo/vector-icons/Feather';
import type { IconName } from '@/components/icon';
import { cardLooks, statusLooks } from '@/theme/status-looks';
import { clocksOf, hasArrived, servicesOf } from '../booking-label';
import type { Timed } from '../data/columns';
import type { LookOf } from '../data/use-service-looks';
import { PlainButton, PlainSpan, PlainText, PlainView } from '../plain';
import { CARD_EDGES, styles } from './booking-card-styles';
import { LINE_HEIGHT, cardLines, type CardFacts } from './card-text';
import type { Box } from './timeline-parts';

interface Props {
  booking: Timed<CalendarAppointment>;
  box: Box;
  lookOf: LookOf;
  textScale: number;
  selected?: boolean;
  /** Left out for the copy that a drag carries. */
  button?: { label: string; onPress: () => void };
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
    services: [servicesOf(booking), serviceName + more, label + more],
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

/** A booking's face: its status as the fill, its service as the stripe, and as many words as fit. */
export function BookingCard(props: Props) {
  const { box, textScale, selected, button } = props;
  const booking = props.booking.record;
  const { status } = booking;
  const service = props.lookOf(booking.serviceId);
  const isInSalon = status === 'confirmed' && hasArrived(booking);
  const { fill, text: color } = cardLooks[isInSalon ? 'arrived' : status];
  const lines = cardLines(
    factsOf(props.booking, service.label),
    (box.width - CARD_EDGES) / textScale,
    box.height / textScale,
  );
  const isLow =
    lines.length === 1 ||
    box.height < (lines.length * LINE_HEIGHT + 6) * textScale;
  const frame = {
    look: isLow ? styles.lowCard : styles.card,
    place: { ...box, backgroundColor: fill },
  };

  const face = (
    <>
      {status === 'pending' && <PlainView look={styles.pendingEdge} />}
      <PlainView
        testID="stripe"
        look={styles.stripe}
        place={{ backgroundColor: service.color }}
      />
      {lines.map(({ name, detail, marks, fontSize }, row) => (
        <PlainText key={row} look={styles.line} place={{ color, fontSize }}>
          {name ? (
            <PlainSpan
              look={status === 'no_show' ? styles.struckName : styles.name}
            >
              {name}
            </PlainSpan>
          ) : null}
          {(name && detail ? ` ${detail}` : (detail ?? '')) +
            (marks?.length && (name || detail) ? '\u2009' : '')}
          {marks?.length ? (
            <PlainSpan look={styles.marks}>
              {marks.map(glyphOf).join('')}
            </PlainSpan>
          ) : null}
        </PlainText>
      ))}
      {booking.needsAttention && <PlainView look={styles.strandedEdge} />}
      {selected && <PlainView testID="selected" look={styles.selectedEdge} />}
    </>
  );

  return button ? (
    <PlainButton {...frame} {...button}>
      {face}
    </PlainButton>
  ) : (
    <PlainView {...frame}>{face}</PlainView>
  );
}
