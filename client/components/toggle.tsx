import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, size } from '@/theme/tokens';
import { Row } from './layout';
import { useTapGuard } from './tap-guard/use-tap-guard';
import { Text } from './text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// The web's thumb overhangs its track, where a white one would vanish into the card.
const lookWhenOn = (strong: string) =>
  Platform.OS === 'web'
    ? {
        activeThumbColor: strong,
        trackColor: { true: `${strong}66`, false: colors.faint },
      }
    : { trackColor: { true: strong, false: colors.faint } };

export function Toggle({ label, hint, value, onChange, disabled }: Props) {
  const { strong } = useTone();
  const flip = useTapGuard(() => !disabled && onChange(!value));
  return (
    <Row gap="md">
      {/* A switch is too small for a thumb, so its words take the tap too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        {...flip}
        style={styles.words}
      >
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Pressable>
      <Switch
        {...lookWhenOn(strong)}
        thumbColor={colors.surface}
        aria-label={label}
        value={value}
        onTouchStart={flip.onPressIn}
        onValueChange={() => flip.onPress()}
        disabled={disabled}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
