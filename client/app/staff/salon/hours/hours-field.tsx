import {
  WEEKDAYS,
  field,
  fieldMessages,
  type HoursRange,
} from '@barbershop/core';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-frame';
import { Stack } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Toggle } from '@/components/toggle';
import type { FieldBinding } from '@/hooks/use-api-form';
import { useLocale } from '@/i18n';
import { styles } from './hours-styles';
import { ShiftRow } from './shift-row';
import {
  copyToAllDays,
  nextShift,
  openDay,
  shiftsOn,
  weekdayName,
  withDay,
} from './week';

interface DayProps {
  weekday: number;
  hours: HoursRange[];
  /** By path, such as `2.close`. */
  errors: Record<string, string>;
  offLabel: string;
  onChange: (hours: HoursRange[]) => void;
}

function Day({ weekday, hours, errors, offLabel, onChange }: DayProps) {
  const { t } = useTranslation('salon');
  const day = weekdayName(weekday, useLocale());
  const shifts = shiftsOn(hours, weekday);
  const next = nextShift(shifts);
  const setShifts = (changed: HoursRange[]) =>
    onChange(withDay(hours, weekday, changed));
  const nameOf = (index: number) =>
    index === 0 ? day : t('hours.shift', { day, number: index + 1 });

  const addButton = (
    <RoundButton
      icon="plus"
      label={t('hours.addShift', { day })}
      disabled={!next}
      onPress={() => next && setShifts([...shifts, next])}
    />
  );
  const removeButton = (index: number) => (
    <RoundButton
      icon="x"
      tone="neutral"
      label={t('hours.removeShift', { name: nameOf(index) })}
      onPress={() => setShifts(shifts.filter((_, other) => other !== index))}
    />
  );

  return (
    <Stack gap="xs" style={[styles.day, weekday > 1 && styles.divided]}>
      <Toggle
        label={day}
        hint={shifts.length === 0 ? offLabel : undefined}
        value={shifts.length > 0}
        onChange={(on) =>
          on ? onChange(openDay(hours, weekday)) : setShifts([])
        }
      />
      {shifts.map((shift, index) => (
        <ShiftRow
          key={index}
          name={nameOf(index)}
          shift={shift}
          errorOn={(end) => errors[`${hours.indexOf(shift)}.${end}`]}
          onChange={(changed) =>
            setShifts(shifts.map((old) => (old === shift ? changed : old)))
          }
          button={index === 0 ? addButton : removeButton(index)}
        />
      ))}
      {weekday ===
        WEEKDAYS.find((other) => shiftsOn(hours, other).length > 0) && (
        <Button
          label={t('hours.copy')}
          icon="copy"
          kind="plain"
          compact
          style={styles.copy}
          onPress={() => onChange(copyToAllDays(shifts))}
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

/** A week of hours, the salon's or a barber's. A mistake shows as soon as it is made. */
export function HoursField<Values extends FieldValues, Output>({
  control,
  name,
  offLabel,
}: Props<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const issues = field.weeklyHours.safeParse(value).error?.issues ?? [];
  const errors = fieldMessages(issues, useLocale());
  return (
    <View>
      <FieldError message={fieldState.error?.message} />
      {WEEKDAYS.map((weekday) => (
        <Day
          key={weekday}
          hours={value}
          {...{ weekday, errors, offLabel, onChange }}
        />
      ))}
    </View>
  );
}
