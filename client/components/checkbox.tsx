import { StyleSheet } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, size, space } from '@/theme/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props) {
  const { strong } = useTone();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        name={checked ? 'check-square' : 'square'}
        size={24}
        color={checked ? strong : colors.secondary}
      />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
  },
  label: { flex: 1 },
});
