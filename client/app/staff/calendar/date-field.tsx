import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame, inputText } from '@/components/field-frame';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { MonthPicker } from '@/components/month-picker';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { space } from '@/theme/tokens';

interface Props {
  label: string;
  value: string;
  onChange: (date: string) => void;
  isEnabled?: (date: string) => boolean;
  /** A field that shares its row, such as the time. */
  beside?: ReactNode;
}

/** Opens a month below itself. */
export function DateField({
  label,
  value,
  onChange,
  isEnabled,
  beside,
}: Props) {
  const format = useFormat(useSalon());
  const [open, setOpen] = useState(false);
  const pick = (date: string) => {
    setOpen(false);
    onChange(date);
  };
  return (
    <Stack gap="sm">
      <Row style={styles.row}>
        <Stack style={styles.date}>
          <FieldFrame label={label} focused={open}>
            <Touchable
              aria-label={`${label}, ${format.day(value)}`}
              aria-expanded={open}
              onPress={() => setOpen(!open)}
              style={styles.button}
            >
              <Icon name="calendar" />
              <Text style={inputText}>{format.day(value)}</Text>
            </Touchable>
          </FieldFrame>
        </Stack>
        {beside && <Stack style={styles.beside}>{beside}</Stack>}
      </Row>
      {open && (
        <MonthPicker
          selected={value}
          today={format.today}
          isEnabled={isEnabled}
          onSelect={pick}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flex: 3 },
  beside: { flex: 2 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
  },
});
