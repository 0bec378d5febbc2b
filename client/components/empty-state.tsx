import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme/tokens';
import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The one button that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Stack style={styles.frame}>
      <Icon name={icon} size={48} color={colors.outline} />
      <Text variant="section" centered>
        {title}
      </Text>
      {message ? (
        <Text color={colors.secondary} centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? (
        <Stack gap="xs" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  actions: { minWidth: 200, marginTop: space.sm },
  message: { maxWidth: 320 },
});
