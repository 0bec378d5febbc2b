import { WEEKDAYS, type ClockRange, type HoursRange } from '@barbershop/core';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-frame';
import { Stack } from '@/components/layout';
import { Toggle } from '@/components/toggle';
import type { FieldBinding } from '@/hooks/use-api-form';
import { useLocale } from '@/i18n';
import { DayShifts } from './day-shifts';
import { styles } from './hours-styles';
import {
  copyToOpenDays,
  firstDayOf,
  shiftsOn,
  weekdayName,
  withDay,
} from './week';

interface DayProps {
  weekday: number;
  hours: HoursRange[];
  offLabel: string;
  onChange: (hours: HoursRange[]) => void;
}

function Day({ weekday, hours, offLabel, onChange }: DayProps) {
  const { t } = useTranslation('salon');
  const day = weekdayName(weekday, useLocale());
  const shifts = shiftsOn(hours, weekday);
  const setShifts = (changed: ClockRange[]) =>
    onChange(withDay(hours, weekday, changed));

  return (
    <Stack gap="xs" style={[styles.day, weekday > 1 && styles.divided]}>
      <Toggle
        label={day}
        hint={shifts.length === 0 ? offLabel : undefined}
        value={shifts.length > 0}
        onChange={(on) => setShifts(on ? firstDayOf(hours) : [])}
      />
      <DayShifts day={day} shifts={shifts} onChange={setShifts} />
      {weekday ===
        WEEKDAYS.find((other) => shiftsOn(hours, other).length > 0) && (
        <Button
          label={t('hours.copy')}
          icon="copy"
          kind="plain"
          compact
          style={styles.copy}
          onPress={() => onChange(copyToOpenDays(hours, shifts))}
        />
      )}
    </Stack>
  );
}

interface Props<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  /** What a day without hours is called. */
  offLabel: string;
}

/** A week of hours, the salon's or a barber's. */
export function HoursField<Values extends FieldValues, Output>({
  control,
  name,
  offLabel,
}: Props<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <View>
      <FieldError message={fieldState.error?.message} />
      {WEEKDAYS.map((weekday) => (
        <Day key={weekday} hours={value} {...{ weekday, offLabel, onChange }} />
      ))}
    </View>
  );
}
