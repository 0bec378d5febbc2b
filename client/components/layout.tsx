import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>) =>
  gap !== 'none' && { gap: space[gap] };

export function Stack({ gap = 'md', grow, style, ...props }: Props) {
  return <View {...props} style={[gapOf(gap), grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapOf(gap),
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
