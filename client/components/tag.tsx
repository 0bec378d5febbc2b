import type { AppointmentStatus } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTone, type ToneName } from '@/theme/accent';
import { statusLooks } from '@/theme/status-looks';
import { colors, radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface PillProps {
  label: string;
  icon?: IconName;
  fill: string;
  text: string;
}

function Pill({ label, icon, fill, text }: PillProps) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </Row>
  );
}

export function Tag({
  tone,
  onPanel,
  ...props
}: Pick<PillProps, 'label' | 'icon'> & {
  tone?: ToneName;
  /** On a tinted panel, where its own tint would not show. */
  onPanel?: boolean;
}) {
  const { tint, strong } = useTone(tone);
  return (
    <Pill {...props} fill={onPanel ? colors.surface : tint} text={strong} />
  );
}

export function StatusTag({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  return <Pill {...statusLooks[status]} label={t(`status.${status}`)} />;
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.full,
  },
});
