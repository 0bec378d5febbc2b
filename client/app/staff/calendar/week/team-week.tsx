import type { Calendar, StaffMember } from '@barbershop/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { columnsOn, hoursShown } from '../data/columns';
import { columnWidthFor } from '../grid/geometry';
import { HeadCell } from '../grid/grid-heads';
import { percentFull } from './day-load';
import { LoadCell } from './load-cell';
import { styles } from './team-week-styles';

interface Props {
  calendar: Calendar;
  dates: string[];
  barbers: StaffMember[];
  corner: ReactNode;
  onOpenDay: (date: string) => void;
}

/** A column for each barber and a row for each day. */
export function TeamWeek({
  calendar,
  dates,
  barbers,
  corner,
  onOpenDay,
}: Props) {
  const { t } = useTranslation('calendar');
  const salon = useSalon();
  const format = useFormat(salon);
  const [available, setAvailable] = useState(0);
  const days = useMemo(
    () =>
      dates.map((date) => ({
        date,
        columns: columnsOn(date, barbers, calendar, salon),
      })),
    [dates, barbers, calendar, salon],
  );
  const all = days.flatMap(({ columns }) => columns);
  const hours = hoursShown(salon, all);
  const width = columnWidthFor(barbers.length, available);
  const rowStyle = (date: string) => [
    styles.row,
    date === format.today && styles.today,
  ];

  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.table}>
      <View>
        <View style={styles.headRow}>{corner}</View>
        {dates.map((date) => (
          <Touchable
            key={date}
            aria-label={format.date(date, 'EEEE d MMMM')}
            onPress={() => onOpenDay(date)}
            style={[rowStyle(date), styles.dayLabel]}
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
      <ScrollView
        horizontal
        style={styles.frame}
        onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.width)}
      >
        {available > 0 && (
          <View>
            <View style={styles.headRow}>
              {barbers.map(({ id, name }) => {
                const percent = percentFull(
                  all.filter(({ barber }) => barber.id === id),
                );
                return (
                  <HeadCell
                    key={id}
                    width={width}
                    head={{
                      title: name,
                      subtitle: t('week.full', { percent }),
                    }}
                  />
                );
              })}
            </View>
            {days.map(({ date, columns }) => (
              <View key={date} style={rowStyle(date)}>
                {columns.map((column) => (
                  <LoadCell
                    key={column.key}
                    {...{ column, hours, width }}
                    dayName={format.date(date, 'EEEE d MMMM')}
                    onPress={() => onOpenDay(date)}
                  />
                ))}
              </View>
            ))}
          </View>
        )}
      </ScrollView>
    </ScrollView>
  );
}
