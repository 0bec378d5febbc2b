import { StyleSheet, View } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, fonts, radius, size, space } from '@/theme/tokens';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  times: {
    clock: string;
    key: string;
    selected: boolean;
    onPress: () => void;
  }[];
}

/** Times of day in even columns, of which one can be chosen. */
export function TimeChoices({ label, times }: Props) {
  const { strong } = useTone();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Row wrap gap="none" role="group" aria-label={label} style={styles.grid}>
        {times.map(({ key, clock, selected, onPress }) => (
          <Touchable
            key={key}
            role="radio"
            aria-checked={selected}
            onPress={onPress}
            style={styles.cell}
          >
            <View
              style={[
                styles.tile,
                selected && { backgroundColor: strong, borderColor: strong },
              ]}
            >
              <Text
                color={selected ? colors.onAccent : colors.title}
                style={styles.clock}
              >
                {clock}
              </Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.xs },
  // Five to a row, and fewer when the text is large.
  cell: { minWidth: '19.99%', padding: space.xs, borderRadius: radius.md },
  tile: {
    minHeight: size.round,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  clock: { fontFamily: fonts.medium, fontVariant: ['tabular-nums'] },
});
