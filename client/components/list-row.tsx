import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTone } from '@/theme/accent';
import { space } from '@/theme/tokens';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In the icon's place, such as an avatar. */
  leading?: ReactNode;
  /** Not a control: the whole row is one. */
  trailing?: ReactNode;
  /** Under the subtitle, where it takes no width from a long title. */
  tag?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  tag,
  onPress,
}: Props) {
  const { strong } = useTone();
  return (
    <Card onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {icon && <Icon name={icon} color={strong} size={20} />}
        {leading}
        <Stack gap="none" grow>
          <Text variant="name">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {tag ? <Row style={styles.tag}>{tag}</Row> : null}
        </Stack>
        {trailing}
        {onPress && <Icon name="chevron-right" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32 },
  tag: { marginTop: space.xs },
});
