import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { colors, type Tone } from '@/theme/tokens';
import { styles } from './welcome-styles';

interface RoleCardProps {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function RoleCard({
  title,
  description,
  icon,
  tone,
  onPress,
}: RoleCardProps) {
  return (
    <Card onPress={onPress} style={styles.role}>
      <Row gap="md">
        <View style={[styles.roleIcon, { backgroundColor: tone.tint }]}>
          <Icon name={icon} size={26} color={tone.strong} />
        </View>
        <Stack gap="none" grow>
          <Text variant="name">{title}</Text>
          <Text color={colors.secondary}>{description}</Text>
        </Stack>
        <Icon name="arrow-right" size={20} color={tone.strong} />
      </Row>
    </Card>
  );
}

/** A button in white, for the gradient. */
export function GlassButton({
  label,
  icon,
  style,
  ...props
}: TouchableProps & { label: string; icon?: IconName }) {
  return (
    <Touchable {...props} style={[styles.glassButton, style]}>
      {icon && <Icon name={icon} size={16} color={colors.onAccent} />}
      <Text
        variant="label"
        color={colors.onAccent}
        centered
        style={styles.glassLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}
