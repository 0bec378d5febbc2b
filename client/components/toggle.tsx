import { StyleSheet, Switch } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, size } from '@/theme/tokens';
import { Row, Stack } from './layout';
import { Text } from './text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// react-native-web colours the thumb of a switch that is on by a prop of its own.
const thumb = { thumbColor: colors.surface, activeThumbColor: colors.surface };

export function Toggle({ label, hint, value, onChange, disabled }: Props) {
  const { strong } = useTone();
  return (
    <Row gap="md" style={styles.row}>
      <Stack gap="none" grow>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <Switch
        {...thumb}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: strong, false: colors.faint }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.touch } });
