import type { Range, StaffMember } from '@barbershop/core';
import { useCallback, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useCalendarT } from '../booking-label';
import { requestsIn, type Column } from '../data/columns';
import { useMinutesPassed } from '../data/gaps';
import { useServices } from '../data/use-team';
import { GridHeads, type Head } from '../grid/grid-heads';
import { useColumnScroll } from '../grid/use-column-scroll';
import { formsOfName, useTextScale } from '../text-fit';
import { percentFull } from './day-load';
import { LoadCell } from './load-cell';
import { ROW_HEIGHT, styles } from './team-week-styles';

interface Props {
  columns: Column[];
  dates: string[];
  barbers: StaffMember[];
  hours: Range;
  /** The width that the barbers' columns show in. */
  room: number;
  page: string;
  corner: ReactNode;
  onOpenDay: (date: string, staffId?: string) => void;
}

/** A column for each barber and a row for each day. */
export function TeamWeek(props: Props) {
  const { columns, barbers, hours, room, page, onOpenDay } = props;
  const t = useCalendarT();
  const format = useFormat(useSalon());
  const services = useServices();
  const textScale = useTextScale();
  const passedOn = useMinutesPassed();
  const count = barbers.length;
  const { sideways, sidewaysProps } = useColumnScroll({ count, room, page });
  const width = sideways.columnWidth;
  const openColumn = useCallback(
    ({ date, barber }: Column) => onOpenDay(date, barber.id),
    [onOpenDay],
  );

  const days = props.dates.map((date) => ({
    date,
    dayName: format.date(date, 'EEEE d MMMM'),
    style: [
      styles.row,
      { minHeight: ROW_HEIGHT * textScale },
      date === format.today && styles.today,
    ],
  }));

  function headOf({ id, name }: StaffMember): Head {
    const own = columns.filter(({ barber }) => barber.id === id);
    return {
      titles: formsOfName(name),
      subtitles: [t('week.full', { percent: percentFull(own) })],
      requests: own.flatMap(requestsIn).length,
    };
  }

  return (
    <View style={styles.frame}>
      <GridHeads
        heads={barbers.map(headOf)}
        sideways={sideways}
        corner={props.corner}
      />
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.table}
      >
        <View>
          {days.map(({ date, dayName, style }) => (
            <Touchable
              key={date}
              aria-label={dayName}
              onPress={() => onOpenDay(date)}
              style={[style, styles.dayLabel]}
            >
              <Text variant="caption" maxFontSizeMultiplier={1.2}>
                {format.date(date, 'EEE')}
              </Text>
              <Text variant="name" maxFontSizeMultiplier={1.2}>
                {format.date(date, 'd')}
              </Text>
            </Touchable>
          ))}
        </View>
        <Animated.ScrollView {...sidewaysProps} style={styles.frame}>
          <View style={{ width: width * count }}>
            {days.map(({ date, dayName, style }) => (
              <View key={date} style={style}>
                {columns
                  .filter((column) => column.date === date)
                  .map(
                    (column, index) =>
                      sideways.isNear(index) &&
                      !sideways.canWait(index) && (
                        <LoadCell
                          key={column.key}
                          {...{
                            column,
                            dayName,
                            width,
                            services,
                            textScale,
                            t,
                          }}
                          firstHour={hours.start}
                          lastHour={hours.end}
                          left={index * width}
                          passed={passedOn(date)}
                          onPress={openColumn}
                        />
                      ),
                  )}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}
