import { Pressable, StyleSheet, Switch } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, size } from '@/theme/tokens';
import { Row } from './layout';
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
    <Row gap="md">
      {/* A switch is too small for a thumb, so its words take the tap too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={styles.words}
      >
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Pressable>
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

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
