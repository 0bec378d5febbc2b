import { StyleSheet, View } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, fonts, radius, size, space } from '@/theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { strong } = useTone();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.hitArea}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                variant="label"
                color={selected ? strong : colors.body}
                maxFontSizeMultiplier={1.3}
                style={!selected && styles.idle}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  hitArea: {
    flexGrow: 1,
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: 9,
  },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: '0 1px 2px rgba(17, 24, 39, 0.15)',
  },
  idle: { fontFamily: fonts.medium },
});
