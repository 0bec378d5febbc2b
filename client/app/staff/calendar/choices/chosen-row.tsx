import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { tones } from '@/theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  note?: string;
  /** What a tap does, for a screen reader. */
  label: string;
  onPress: () => void;
}

/** Something already filled in, which a tap changes. */
export function ChosenRow({ icon, title, note, label, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Card
      aria-label={[label, title, note].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row>
        <Icon name={icon} size={16} color={tones.staff.strong} />
        <Stack gap="none" grow>
          <Text variant="label">{title}</Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </Stack>
        <Text variant="label" color={tones.staff.strong}>
          {t('actions.change')}
        </Text>
      </Row>
    </Card>
  );
}
