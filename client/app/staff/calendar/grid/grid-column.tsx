import {
  MINUTES_PER_DAY,
  subtractRanges,
  type Service,
} from '@barbershop/core';
import { memo } from 'react';
import {
  blockLabel,
  blockNote,
  bookingLabel,
  clocksOf,
  lengthLabel,
  type CalendarT,
} from '../booking-label';
import type { Column } from '../data/columns';
import { gapsBetweenCards, type Gap } from '../data/gaps';
import type { LookOf } from '../data/use-service-looks';
import { Hatch } from '../hatch';
import { PlainButton, PlainText, PlainView } from '../plain';
import { fitText, formsOfNote } from '../text-fit';
import type { Openers } from '../view-props';
import { BookingCard } from './booking-card';
import { startUnder } from './drag';
import { bandOf, minuteAtY, type Geometry } from './geometry';
import { styles } from './grid-column-styles';
import { pack, shadeBoxes } from './timeline-parts';

interface Props extends Openers {
  column: Column;
  index: number;
  geometry: Geometry;
  /** The minutes of the column's date that are over. */
  passed: number;
  /** Set only for a booking in this column. */
  selectedId: string | undefined;
  services: Service[];
  lookOf: LookOf;
  textScale: number;
  t: CalendarT;
}

const WHOLE_DAY = [{ start: 0, end: MINUTES_PER_DAY }];
/** A tap books a gap up to this long from its start, which keeps the day packed. */
const SHORT_GAP_MIN = 90;
const SMALL_TEXT = { largest: 11, smallest: 9 };

export const GridColumn = memo(function GridColumn(props: Props) {
  const { column, geometry, lookOf, textScale, t } = props;
  const { columnWidth } = geometry;
  const barber = column.barber.name;

  function caption(wordings: string[], height: number, look: object) {
    const room = (columnWidth - 9) / textScale;
    const { text, fontSize } = fitText(wordings, room, SMALL_TEXT);
    return (
      height >= fontSize * textScale && (
        <PlainText look={look} place={{ fontSize }}>
          {text}
        </PlainText>
      )
    );
  }

  function renderGap(gap: Gap) {
    const band = bandOf(gap, geometry);
    const isShort = gap.end - gap.start <= SHORT_GAP_MIN;
    const startAt = (y: number) =>
      isShort ? 0 : startUnder(minuteAtY(band.top + y, geometry), column);
    return (
      <PlainButton
        key={gap.end}
        label={t('list.bookGap', { when: clocksOf(gap), barber })}
        look={isShort ? styles.gap : styles.longGap}
        place={band}
        onPress={(y) =>
          props.onCreateAt(column, Math.max(gap.firstStart, startAt(y)))
        }
      >
        {caption(
          [lengthLabel(t, gap.end - gap.start)],
          band.height,
          styles.gapLength,
        )}
      </PlainButton>
    );
  }

  const blocks = column.blocks.map((block) => {
    const band = bandOf(block, geometry);
    const note = blockNote(t, block.record);
    if (band.height <= 0) return null;
    return (
      <PlainButton
        key={block.record.id}
        label={blockLabel(t, block, barber)}
        look={styles.block}
        place={{ top: band.top, height: band.height - 1 }}
        onPress={() => props.onOpenBlock(block.record)}
      >
        <Hatch />
        {caption(formsOfNote(note), band.height - 2, styles.blockNote)}
      </PlainButton>
    );
  });

  const gaps = gapsBetweenCards(column, props.passed, props.services).map(
    (gap) => ({ start: gap.start, element: renderGap(gap) }),
  );

  const cards = pack(column.bookings, geometry).map(({ item, box }) => ({
    start: item.start,
    element: (
      <BookingCard
        key={item.record.id}
        booking={item}
        box={box}
        lookOf={lookOf}
        textScale={textScale}
        selected={item.record.id === props.selectedId}
        button={{
          label: bookingLabel(t, item.record, clocksOf(item), barber),
          onPress: () => props.onOpenBooking(item.record),
        }}
      />
    ),
  }));

  return (
    <PlainView
      testID={`column ${column.date} ${barber}`}
      look={styles.column}
      place={{ left: props.index * columnWidth, width: columnWidth }}
    >
      {shadeBoxes(subtractRanges(WHOLE_DAY, column.working), geometry).map(
        (box, index) => (
          <PlainView
            key={index}
            testID="off hours"
            look={styles.offHours}
            place={box}
          />
        ),
      )}
      {blocks}
      {/* In time order, which is how a screen reader and the Tab key go. */}
      {[...gaps, ...cards]
        .sort((a, b) => a.start - b.start)
        .map(({ element }) => element)}
    </PlainView>
  );
});
