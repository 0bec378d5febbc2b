import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Stack } from './layout';

/** Keeps choices from changing after they have been sent. */
export function Frozen({
  when: frozen = false,
  children,
}: {
  when?: boolean;
  children: ReactNode;
}) {
  useEffect(() => {
    if (frozen) Keyboard.dismiss();
  }, [frozen]);
  return (
    <Stack
      // Browsers only: it shuts the keyboard out as well as the pointer.
      {...{ inert: frozen }}
      collapsable={false}
      style={[styles.content, frozen && styles.frozen]}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  frozen: { pointerEvents: 'none' },
});
