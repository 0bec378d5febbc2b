import {
  MINUTES_PER_DAY,
  overlaps,
  subtractRanges,
  type Range,
  type Service,
} from '@barbershop/core';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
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
import { FittedText } from '../fitted-text';
import { PlainButton, PlainView } from '../plain';
import { formsOfNote } from '../text-fit';
import type { Openers } from '../view-props';
import { BookingCard } from './booking-card';
import { startUnder } from './drag';
import { bandOf, minuteAtY, type Geometry } from './geometry';
import { styles } from './grid-column-styles';
import { pack, shadeBoxes } from './timeline-parts';
import { useReusedKeys } from './use-reused-keys';

interface Props extends Openers {
  column: Column;
  index: number;
  /** Leaves what is drawn as it is, for now. */
  waits: boolean;
  /** Leaves out what lies beyond these minutes, for now. */
  only: Range | undefined;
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

function ColumnContents(props: Props) {
  const { column, only, geometry, lookOf, textScale, t } = props;
  const { columnWidth } = geometry;
  const barber = column.barber.name;
  const [cardKey, blockKey, gapKey] = [
    useReusedKeys(),
    useReusedKeys(),
    useReusedKeys(),
  ];
  if (props.waits) return null;
  const isDue = (range: Range) => !only || overlaps(range, only);

  const caption = (wordings: string[], height: number, look: object) =>
    height >= 10 * textScale && (
      <FittedText
        {...{ wordings, look }}
        room={(columnWidth - 9) / textScale}
      />
    );

  function renderGap(gap: Gap) {
    const band = bandOf(gap, geometry);
    const isShort = gap.end - gap.start <= SHORT_GAP_MIN;
    const startAt = (y: number) =>
      isShort ? 0 : startUnder(minuteAtY(band.top + y, geometry), column);
    return (
      <PlainButton
        key={gapKey(column.date, String(gap.end))}
        label={t('list.bookGap', { when: clocksOf(gap), barber })}
        look={isShort ? styles.gap : styles.longGap}
        inline={band}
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

  const blocks = column.blocks.filter(isDue).map((block) => {
    const band = bandOf(block, geometry);
    const note = blockNote(t, block.record);
    if (band.height <= 0) return null;
    return (
      <PlainButton
        key={blockKey(column.date, block.record.id)}
        label={blockLabel(t, block, barber)}
        look={styles.block}
        inline={{ top: band.top, height: band.height - 1 }}
        onPress={() => props.onOpenBlock(block.record)}
      >
        <Hatch />
        {caption(formsOfNote(note), band.height - 2, styles.blockNote)}
      </PlainButton>
    );
  });

  const cards = pack(column.bookings.filter(isDue), geometry).map(
    ({ item, box }) => (
      <BookingCard
        key={cardKey(column.date, item.record.id)}
        booking={item}
        box={box}
        lookOf={lookOf}
        textScale={textScale}
        selected={item.record.id === props.selectedId}
        label={bookingLabel(t, item.record, clocksOf(item), barber)}
        onOpen={props.onOpenBooking}
      />
    ),
  );

  return (
    <PlainView
      testID={`column ${column.date} ${barber}`}
      look={styles.column}
      inline={{ left: props.index * columnWidth, width: columnWidth }}
    >
      {shadeBoxes(subtractRanges(WHOLE_DAY, column.working), geometry).map(
        (box, index) => (
          <PlainView
            key={index}
            testID="off hours"
            look={styles.offHours}
            inline={box}
          />
        ),
      )}
      {blocks}
      {cards}
      {gapsBetweenCards(column, props.passed, props.services)
        .filter(isDue)
        .map(renderGap)}
    </PlainView>
  );
}

export const GridColumn = memo(
  ColumnContents,
  (before, after) => after.waits || shallowEqual(before, after),
);
