import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '@/hooks/use-online';
import { useTone, type ToneName } from '@/theme/accent';
import { colors, radius, size, space, type Tone } from '@/theme/tokens';
import { ShowFirstErrorContext } from './errors-in-view';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonKind = 'filled' | 'tinted' | 'outlined' | 'plain';

export function buttonLook(kind: ButtonKind, { strong, tint, edge }: Tone) {
  return {
    filled: {
      color: colors.onAccent,
      backgroundColor: strong,
      borderColor: strong,
    },
    tinted: { color: strong, backgroundColor: tint, borderColor: edge },
    outlined: {
      color: colors.body,
      backgroundColor: colors.surface,
      borderColor: colors.hairline,
    },
    plain: {
      color: strong,
      backgroundColor: 'transparent',
      borderColor: 'transparent',
    },
  }[kind];
}

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: ButtonKind;
  tone?: ToneName;
  compact?: boolean;
  /** Shares a row evenly with its siblings. */
  grow?: boolean;
  busy?: boolean;
  /** Disabled while the app is offline. */
  needsConnection?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'filled',
  tone,
  compact,
  grow,
  busy,
  needsConnection,
  disabled,
  style,
  onPress,
  ...props
}: Props) {
  const { color, ...frame } = buttonLook(kind, useTone(tone));
  const online = useOnline();
  const showFirstError = use(ShowFirstErrorContext);
  return (
    <Touchable
      {...props}
      disabled={disabled || busy || (needsConnection && !online)}
      aria-busy={busy}
      onPress={() => {
        onPress?.();
        showFirstError?.();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        frame,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={compact ? 16 : 18} />
      )}
      <Text
        variant={compact ? 'label' : 'name'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, gap: 6 },
  grow: { flexGrow: 1, flexBasis: 130 },
  label: { flexShrink: 1 },
});
