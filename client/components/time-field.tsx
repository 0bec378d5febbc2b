import {
  MINUTES_PER_DAY,
  clockOfMinute,
  minuteOfClock,
} from '@barbershop/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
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
  const [dialogOpen, setDialogOpen] = useState(false);
  // A fixed winter day on the device's clock, which is the one that the picker shows.
  const shown = new Date(
    2001,
    0,
    15,
    0,
    minuteOfClock(value) % MINUTES_PER_DAY,
  );

  const picker = (
    <DateTimePicker
      mode="time"
      value={shown}
      is24Hour
      minuteInterval={5}
      accessibilityLabel={frame.label}
      onDismiss={() => setDialogOpen(false)}
      onValueChange={(_, picked) => {
        setDialogOpen(false);
        const minute = picked.getHours() * 60 + picked.getMinutes();
        onChange(
          clockOfMinute(isEnd && minute === 0 ? MINUTES_PER_DAY : minute),
        );
      }}
    />
  );

  // iOS draws its picker in place; Android opens a dialog for as long as one is mounted.
  if (Platform.OS === 'ios')
    return <FieldFrame {...frame}>{picker}</FieldFrame>;
  return (
    <FieldFrame {...frame} focused={dialogOpen}>
      <Touchable
        aria-label={`${frame.label}, ${value}`}
        onPress={() => setDialogOpen(true)}
        style={styles.button}
      >
        <Text style={inputText}>{value}</Text>
      </Touchable>
      {dialogOpen && picker}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
