import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radius, shadow, size, space, tones } from '@/theme/tokens';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  actions?: { label: string; onPress: () => void }[];
}

function ToastCard({ text, isError, actions = [] }: ToastMessage) {
  return (
    <Row
      role="status"
      gap="none"
      style={[styles.card, isError && styles.error]}
    >
      <Text color={colors.onAccent} style={styles.text}>
        {text}
      </Text>
      {actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          style={styles.action}
          onPress={() => {
            Toast.hide();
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

// Gone once hidden, so that its buttons cannot be reached by keyboard.
const config: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

const TAB_BAR_CLEARANCE = 76;

/** Each modal needs one of its own, as it covers the app's. */
export function ToastOutlet({
  position = 'bottom',
}: {
  position?: 'top' | 'bottom';
}) {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position={position}
      topOffset={insets.top + space.md}
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const ToastContext = createContext<(message: ToastMessage) => void>(() => {});

export const useToast = () => use(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<ToastMessage>();

  // In an effect, so that a sheet closed by the same action does not take the toast with it.
  useEffect(() => {
    if (!message) return;
    const lingers = message.isError || message.actions?.length;
    Toast.show({
      type: 'message',
      props: message,
      visibilityTime: lingers ? 8000 : 3500,
    });
    AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      <ToastOutlet />
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    maxWidth: 520,
    marginHorizontal: space.lg,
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
