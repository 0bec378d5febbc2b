import { totalLength, type Range, type Service } from '@barbershop/core';
import { memo } from 'react';
import { Icon } from '@/components/icon';
import { statusLooks } from '@/theme/status-looks';
import { colors, tones } from '@/theme/tokens';
import { absenceLabel, lengthLabel, type CalendarT } from '../booking-label';
import { offeredIn, requestsIn, type Column } from '../data/columns';
import { gapsBetweenCards } from '../data/gaps';
import { Hatch } from '../hatch';
import { FittedText } from '../fitted-text';
import { PlainButton, PlainText, PlainView } from '../plain';
import { SMALLEST_FONT, formsOfNote, widthOf } from '../text-fit';
import { hourMarksOf, stretchesOf } from './day-load';
import { CELL_EDGES, styles } from './team-week-styles';

interface Props {
  column: Column;
  dayName: string;
  /** The hours that the bar spans. */
  firstHour: number;
  lastHour: number;
  left: number;
  width: number;
  /** The minutes of the column's date that are over. */
  passed: number;
  services: Service[];
  textScale: number;
  t: CalendarT;
  onPress: (column: Column) => void;
}

/** One barber's day in the team's week. */
export const LoadCell = memo(function LoadCell(props: Props) {
  const { column, firstHour, lastHour, left, width, passed, t } = props;
  const count = column.bookings.length;
  const requests = requestsIn(column).length;
  const stranded = column.bookings.some(({ record }) => record.needsAttention);
  const absence = absenceLabel(t, column);
  const booked = t('grid.booked', { count });
  const free = totalLength(gapsBetweenCards(column, passed, props.services));
  const freeLength = free > 0 && lengthLabel(t, free, 60);
  const freeText = freeLength && t('glance:free', { length: freeLength });
  const isOver = column.working.every(({ end }) => end <= passed);

  const room = width - CELL_EDGES;
  const xOf = (minute: number) =>
    ((minute / 60 - firstHour) / (lastHour - firstHour)) * room;
  const stretch = ({ start, end }: Range, backgroundColor: string) => (
    <PlainView
      key={backgroundColor + start}
      look={styles.stretch}
      inline={{
        left: xOf(start),
        width: xOf(end) - xOf(start),
        backgroundColor,
      }}
    />
  );

  const line = (wordings: string[], look: object, taken = 0) => (
    <FittedText
      {...{ wordings, look }}
      room={(room - taken) / props.textScale}
      fontSize={room > 90 ? 12 : 11}
    />
  );

  const button = {
    label: [
      column.barber.name,
      props.dayName,
      absence,
      (count > 0 || !absence) && booked,
      requests > 0 && t('glance:requests', { count: requests }),
      freeText,
      stranded && t('needsAttention'),
    ]
      .filter(Boolean)
      .join(', '),
    inline: { left, width },
    onPress: () => props.onPress(column),
  };

  if (absence && count === 0)
    return (
      <PlainButton {...button} look={styles.offCell}>
        {column.working.length > 0 && <Hatch />}
        {line(formsOfNote(absence), styles.absence)}
      </PlainButton>
    );

  const hasRoomFor = (text: string) =>
    widthOf(text) * SMALLEST_FONT * props.textScale < room - 2;
  const noRoom = absence ?? (isOver ? ' ' : t('glance:head.full'));
  return (
    <PlainButton {...button} look={styles.cell}>
      <PlainView look={styles.counts}>
        {line(
          [booked, String(count)],
          styles.count,
          (requests > 0 ? 20 : 0) + (stranded ? 14 : 0) + 10,
        )}
        {stranded && (
          <Icon name="alert-triangle" size={12} color={tones.danger.strong} />
        )}
        {requests > 0 && (
          <PlainText look={styles.requests}>{requests}</PlainText>
        )}
      </PlainView>
      <PlainView look={styles.bar}>
        {offeredIn(column).map((range) => stretch(range, colors.surface))}
        {stretchesOf(column).map((range) =>
          stretch(range, statusLooks[range.status].solid),
        )}
      </PlainView>
      <PlainView look={styles.hourMarks}>
        {hourMarksOf(firstHour, lastHour, room / props.textScale).map(
          (hour) => (
            <PlainText
              key={hour}
              fitted
              look={styles.hourMark}
              inline={{ left: xOf(hour * 60) }}
            >
              {hour}
            </PlainText>
          ),
        )}
      </PlainView>
      {freeText
        ? line([hasRoomFor(freeText) ? freeText : freeLength], styles.free)
        : line(formsOfNote(noRoom), styles.noRoom)}
    </PlainButton>
  );
});
