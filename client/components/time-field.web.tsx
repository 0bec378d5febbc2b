import { MINUTES_PER_DAY, clockOfMinute } from '@barbershop/core';
import { useState } from 'react';
import { FieldFrame, inputText } from './field-frame';
import type { TimeFieldProps } from './time-field';

const STEP = 15;
const STARTS = Array.from({ length: MINUTES_PER_DAY / STEP }, (_, index) =>
  clockOfMinute(index * STEP),
);
const ENDS = [...STARTS.slice(1), clockOfMinute(MINUTES_PER_DAY)];

const look = {
  ...inputText,
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  border: 0,
  background: 'none',
};

/** A list, since the browser's time input has no 24:00 and follows its own language's clock. */
export function TimeField({
  value,
  onChange,
  isEnd,
  ...frame
}: TimeFieldProps) {
  const [focused, setFocused] = useState(false);
  const options = [...new Set([...(isEnd ? ENDS : STARTS), value])].sort();
  return (
    <FieldFrame {...frame} focused={focused}>
      <select
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={look}
      >
        {options.map((clock) => (
          <option key={clock}>{clock}</option>
        ))}
      </select>
    </FieldFrame>
  );
}
