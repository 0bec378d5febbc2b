import { StyleSheet, View } from 'react-native';
import { useTone, type ToneName } from '@/theme/accent';
import { radius, size } from '@/theme/tokens';
import { buttonLook, type ButtonKind } from './button';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read out, since the button shows only its icon. */
  label: string;
  kind?: ButtonKind;
  tone?: ToneName;
}

export function RoundButton({
  icon,
  label,
  kind = 'tinted',
  tone,
  ...props
}: Props) {
  const { color, ...frame } = buttonLook(kind, useTone(tone));
  return (
    <Touchable {...props} aria-label={label} style={styles.hitArea}>
      <View style={[styles.circle, frame]}>
        <Icon name={icon} color={color} size={20} />
      </View>
    </Touchable>
  );
}

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.full,
} as const;

const styles = StyleSheet.create({
  hitArea: { ...centered, width: size.touch, height: size.touch },
  circle: {
    ...centered,
    width: size.round,
    height: size.round,
    borderWidth: 1,
  },
});
