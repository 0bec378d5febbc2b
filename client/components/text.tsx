import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: string;
  centered?: boolean;
}

const HEADING_LEVELS: Partial<Record<keyof typeof type, number>> = {
  title: 1,
  sheetTitle: 2,
  section: 2,
};

export function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...props
}: Props) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        styles[variant],
        color !== undefined && { color },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  centered: { textAlign: 'center' },
});
