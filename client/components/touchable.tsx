import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTapGuard } from './tap-guard/use-tap-guard';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn'
> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** A stepper: each quick tap counts, for as long as it stays under the finger. */
  repeatable?: boolean;
}

/** The base of every control: a role, a pressed look, a disabled look, and no stray second tap. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  repeatable,
  ...props
}: TouchableProps) {
  const guardedPress = useTapGuard(onPress, repeatable);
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
      {...guardedPress}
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
