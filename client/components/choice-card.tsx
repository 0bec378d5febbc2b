import { StyleSheet } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, size, space } from '@/theme/tokens';
import { cardFrame } from './card';
import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** At the end of the row, such as a price. */
  value?: string;
  selected: boolean;
  onPress: () => void;
}

/** One option of a `radiogroup`, with more to say than fits a chip. */
export function ChoiceCard({
  title,
  subtitle,
  value,
  selected,
  onPress,
}: Props) {
  const { strong, tint } = useTone();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.card,
        selected && { borderColor: strong, backgroundColor: tint },
      ]}
    >
      <Icon
        name={selected ? 'check-circle' : 'circle'}
        size={20}
        color={selected ? strong : colors.faint}
      />
      <Stack gap="none" grow>
        <Text variant="name">{title}</Text>
        {subtitle ? <Text color={colors.muted}>{subtitle}</Text> : null}
      </Stack>
      {value ? (
        <Text variant="label" color={strong}>
          {value}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardFrame,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
  },
});
