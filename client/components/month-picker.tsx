import { datesBetween, formatDate, shiftDate } from '@barbershop/core';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useLocale } from '@/i18n';
import { useTone } from '@/theme/accent';
import { colors, radius, size } from '@/theme/tokens';
import { Row } from './layout';
import { RoundButton } from './round-button';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  selected: string | undefined;
  /** The salon's today: the library's own is the device's. */
  today: string;
  onSelect: (date: string) => void;
  isEnabled?: (date: string) => boolean;
  /** Dates that get a dot. */
  isMarked?: (date: string) => boolean;
}

// The library memoises its days on their props, so ours come by context.
const PickerContext = createContext<Props | null>(null);

const A_WEEK = datesBetween('2024-01-01', '2024-01-07');

function Day({ date: cell }: { date?: { dateString: string; day: number } }) {
  const picker = use(PickerContext);
  const locale = useLocale();
  const { strong } = useTone();
  if (!picker || !cell) return null;
  const date = cell.dateString;
  const selected = date === picker.selected;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={formatDate(date, locale, 'EEEE d MMMM y')}
      disabled={picker.isEnabled?.(date) === false}
      onPress={() => picker.onSelect(date)}
      style={[
        styles.day,
        date === picker.today && { borderColor: strong },
        selected && { backgroundColor: strong },
      ]}
    >
      <Text
        variant={picker.isEnabled?.(date) === false ? 'body' : 'label'}
        color={selected ? colors.onAccent : undefined}
        maxFontSizeMultiplier={1.4}
      >
        {cell.day}
      </Text>
      {picker.isMarked?.(date) && <View style={styles.dot} />}
    </Touchable>
  );
}

const NoHeader = () => null;

const theme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
};

const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`;

export function MonthPicker(props: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [month, setMonth] = useState(
    firstOfMonth(props.selected ?? props.today),
  );
  const turn = (days: number) => setMonth(firstOfMonth(shiftDate(month, days)));
  return (
    <View>
      <Row>
        <RoundButton
          icon="chevron-left"
          kind="plain"
          label={t('months.previous')}
          repeatable
          onPress={() => turn(-1)}
        />
        <Text variant="name" centered aria-live="polite" style={styles.fill}>
          {formatDate(month, locale, 'LLLL y')}
        </Text>
        <RoundButton
          icon="chevron-right"
          kind="plain"
          label={t('months.next')}
          repeatable
          onPress={() => turn(31)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {A_WEEK.map((date) => (
          <Text key={date} variant="caption" centered style={styles.fill}>
            {formatDate(date, locale, 'EEEEEE')}
          </Text>
        ))}
      </Row>
      <PickerContext value={props}>
        <Calendar
          key={month}
          current={month}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={theme}
        />
      </PickerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  day: {
    width: size.touch,
    maxWidth: '100%',
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.badge,
  },
});
