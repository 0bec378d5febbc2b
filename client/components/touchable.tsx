import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a role, a pressed look and a disabled look. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps) {
  // react-native-web presses only buttons with the space bar.
  const onKeyDown = (event: {
    nativeEvent: { key: string };
    preventDefault(): void;
  }) => {
    if (event.nativeEvent.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
