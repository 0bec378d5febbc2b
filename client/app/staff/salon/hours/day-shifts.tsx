import { field, fieldMessages, type ClockRange } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/round-button';
import { useLocale } from '@/i18n';
import { ShiftRow } from './shift-row';
import { nextShift } from './week';

interface Props {
  /** The day's name, for the fields' labels. */
  day: string;
  shifts: ClockRange[];
  onChange: (shifts: ClockRange[]) => void;
}

/** One day's shifts. A mistake shows as soon as it is made. */
export function DayShifts({ day, shifts, onChange }: Props) {
  const { t } = useTranslation('salon');
  const issues = field.dayHours.safeParse(shifts).error?.issues ?? [];
  const errors = fieldMessages(issues, useLocale());
  const next = nextShift(shifts);
  const nameOf = (index: number) =>
    index === 0 ? day : t('hours.shift', { day, number: index + 1 });

  const addButton = (
    <RoundButton
      icon="plus"
      label={t('hours.addShift', { day })}
      disabled={!next}
      onPress={() => next && onChange([...shifts, next])}
    />
  );
  const removeButton = (index: number) => (
    <RoundButton
      icon="x"
      tone="neutral"
      label={t('hours.removeShift', { name: nameOf(index) })}
      onPress={() => onChange(shifts.filter((_, other) => other !== index))}
    />
  );

  return shifts.map((shift, index) => (
    <ShiftRow
      key={index}
      name={nameOf(index)}
      shift={shift}
      errorOn={(end) => errors[`${index}.${end}`]}
      onChange={(changed) =>
        onChange(shifts.map((old) => (old === shift ? changed : old)))
      }
      button={index === 0 ? addButton : removeButton(index)}
    />
  ));
}
