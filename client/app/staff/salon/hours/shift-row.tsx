import type { ClockRange } from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { TimeField } from '@/components/time-field';
import { styles } from './hours-styles';

interface Props {
  /** "Monday", or "Monday, shift 2". */
  name: string;
  shift: ClockRange;
  errorOn: (end: 'open' | 'close') => string | undefined;
  onChange: (shift: ClockRange) => void;
  button: ReactNode;
}

export function ShiftRow({ name, shift, errorOn, onChange, button }: Props) {
  const { t } = useTranslation('salon');
  const timeField = (end: 'open' | 'close') => (
    <Stack grow>
      <TimeField
        label={t(`hours.${end}`, { name })}
        hideLabel
        isEnd={end === 'close'}
        value={shift[end]}
        error={errorOn(end)}
        onChange={(clock) => onChange({ ...shift, [end]: clock })}
      />
    </Stack>
  );
  return (
    <Row style={styles.shift}>
      {timeField('open')}
      <Row aria-hidden style={styles.beside}>
        <Text>–</Text>
      </Row>
      {timeField('close')}
      <Row style={styles.beside}>{button}</Row>
    </Row>
  );
}
