import { StyleSheet } from 'react-native';
import { colors, radius, shadow, size, space, tones } from '@/theme/tokens';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  actions?: { label: string; onPress: () => void }[];
}

export interface ToastCardProps extends ToastMessage {
  clearOnRight: number;
  onHeight: (height: number) => void;
  onDismiss: () => void;
}

export function ToastCard({
  text,
  isError,
  actions = [],
  clearOnRight,
  onHeight,
  onDismiss,
}: ToastCardProps) {
  return (
    <Row
      role="status"
      gap="none"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[
        styles.card,
        isError && styles.error,
        { marginRight: space.lg + clearOnRight },
      ]}
    >
      <Text color={colors.onAccent} style={styles.text}>
        {text}
      </Text>
      {actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          style={styles.action}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        >
          <Text
            variant="label"
            color={isError ? colors.onAccent : colors.toastAction}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    maxWidth: 520,
    marginLeft: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.toast,
  },
  error: { backgroundColor: tones.danger.strong },
  text: { flexShrink: 1, padding: space.md },
  action: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
});
