import {
  MINUTES_PER_DAY,
  clockOfMinute,
  minuteOfClock,
} from '@barbershop/core';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { FieldFrame, inputText, type FieldProps } from './field-frame';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TimeFieldProps extends FieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (clock: string) => void;
  /** Midnight then means the end of the day, `24:00`. */
  isEnd?: boolean;
}

export function TimeField({
  value,
  onChange,
  isEnd,
  ...frame
}: TimeFieldProps) {
  // Android's dialog outlives the render that opened it.
  const report = useRef(onChange);
  useEffect(() => {
    report.current = onChange;
  });
  // A fixed winter day on the device's clock, which is the one that the picker shows.
  const shown = new Date(
    2001,
    0,
    15,
    0,
    minuteOfClock(value) % MINUTES_PER_DAY,
  );

  const picker = {
    mode: 'time',
    value: shown,
    is24Hour: true,
    minuteInterval: 5,
    onValueChange(_: unknown, picked: Date) {
      const minute = picked.getHours() * 60 + picked.getMinutes();
      report.current(
        clockOfMinute(isEnd && minute === 0 ? MINUTES_PER_DAY : minute),
      );
    },
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <FieldFrame {...frame}>
        <DateTimePicker {...picker} accessibilityLabel={frame.label} />
      </FieldFrame>
    );
  }
  // As a component, Android's dialog would jump back to `value` whenever the form redraws.
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}, ${value}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
        style={styles.button}
      >
        <Text style={inputText}>{value}</Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
