import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTone } from '@/theme/accent';
import { colors, fonts, radius, size, space } from '@/theme/tokens';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'aria-label'
> {
  label: string;
  icon?: IconName;
  /** Left out for a chip that acts like a button. */
  selected?: boolean;
  /** Several of its group can be on at once. */
  multiple?: boolean;
  /** It can be chosen, but is a poor choice. */
  faded?: boolean;
  /** On a tinted panel, where its own grey would not show. */
  onPanel?: boolean;
  /** Shares a line evenly with its siblings. */
  fills?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  multiple,
  faded,
  onPanel,
  fills,
  ...props
}: Props) {
  const { strong } = useTone();
  const idleColor = faded ? colors.secondary : colors.body;
  const color = selected ? colors.onAccent : idleColor;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const shownIcon = multiple && selected ? 'check' : icon;
  return (
    <Touchable
      {...props}
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      style={[styles.hitArea, fills && styles.filling]}
    >
      <View
        style={[
          styles.chip,
          (faded || onPanel) && styles.outlined,
          fills && styles.centered,
          selected && { backgroundColor: strong },
        ]}
      >
        {shownIcon && <Icon name={shownIcon} size={14} color={color} />}
        <Text color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  hideLabel,
  children,
}: {
  label: string;
  /** For chips whose purpose is plain to see; the label is still read out. */
  hideLabel?: boolean;
  children: ReactNode;
}) {
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row wrap gap="none" role="group" aria-label={label} style={styles.group}>
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: space.sm },
  hitArea: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.well,
  },
  filling: { flexGrow: 1, minWidth: size.touch },
  centered: { justifyContent: 'center', paddingHorizontal: space.sm },
  outlined: {
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.hairline}`,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium },
});
