import {
  MINUTES_PER_DAY,
  subtractRanges,
  type Block,
  type CalendarAppointment,
} from '@barbershop/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { bookingLabel, clocksOf } from '../booking-label';
import type { Column } from '../data/columns';
import { Hatch } from '../hatch';
import { BookingCard } from './booking-card';
import { bandOf, type Geometry } from './geometry';
import { styles } from './time-grid-styles';
import { pack, shadeBoxes } from './timeline-parts';

interface Props {
  column: Column;
  index: number;
  geometry: Geometry;
  /** Set only for a booking in this column. */
  selectedId: string | undefined;
  onOpenBooking: (booking: CalendarAppointment) => void;
  onOpenBlock: (block: Block) => void;
}

const WHOLE_DAY = [{ start: 0, end: MINUTES_PER_DAY }];
/** Keeps a card clear of the column's edge and of its neighbours. */
const GAP = 2;

function GridColumnView({
  column,
  index,
  geometry,
  selectedId,
  onOpenBooking,
  onOpenBlock,
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const { topHour, bottomHour, columnWidth } = geometry;
  const barber = column.barber.name;
  const offHours = shadeBoxes(
    subtractRanges(WHOLE_DAY, column.working),
    topHour,
    bottomHour,
  );

  return (
    <View
      testID={`column ${column.date} ${barber}`}
      style={[styles.column, { left: index * columnWidth, width: columnWidth }]}
    >
      {offHours.map(
        (box) =>
          box.height > 0 && (
            <View
              key={box.top}
              testID="off hours"
              style={[styles.offHours, box]}
            />
          ),
      )}
      {column.blocks.map((block) => {
        const note = block.record.note ?? t('block.blocked');
        return (
          <Touchable
            key={block.record.id}
            aria-label={t('block.label', {
              note,
              when: clocksOf(block),
              barber,
            })}
            onPress={() => onOpenBlock(block.record)}
            style={[styles.block, bandOf(block, geometry)]}
          >
            <Hatch />
            <Text
              variant="tag"
              numberOfLines={2}
              maxFontSizeMultiplier={1.1}
              style={styles.blockNote}
            >
              {note}
            </Text>
          </Touchable>
        );
      })}
      {pack(column.bookings, columnWidth - 1, topHour).map(({ item, box }) => {
        const size = { width: box.width - GAP, height: box.height - GAP };
        return (
          <BookingCard
            key={item.record.id}
            booking={item.record}
            startMinute={item.start}
            {...size}
            selected={item.record.id === selectedId}
            aria-label={bookingLabel(t, item.record, clocksOf(item), barber)}
            onPress={() => onOpenBooking(item.record)}
            style={[styles.booking, { ...box, ...size }]}
          />
        );
      })}
    </View>
  );
}

/** Every reload makes new objects, so a column is compared by what it holds. */
const contentOf = ({ key, barber, working, bookings, blocks }: Column) =>
  JSON.stringify([key, barber.name, working, bookings, blocks]);

export const GridColumn = memo(
  GridColumnView,
  (a, b) =>
    a.index === b.index &&
    a.geometry === b.geometry &&
    a.selectedId === b.selectedId &&
    a.onOpenBooking === b.onOpenBooking &&
    a.onOpenBlock === b.onOpenBlock &&
    (a.column === b.column || contentOf(a.column) === contentOf(b.column)),
);
