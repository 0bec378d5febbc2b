import type { Workload } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { tones } from '@/theme/tokens';
import { styles } from './calendar-header-styles';

const QUEUES = [
  { name: 'requests', icon: 'clock', tone: tones.warning },
  { name: 'stranded', icon: 'alert-triangle', tone: tones.danger },
  { name: 'unsettled', icon: 'check-square', tone: tones.neutral },
] as const;

export type QueueName = (typeof QUEUES)[number]['name'];

interface Props {
  workload: Workload | undefined;
  /** On a phone the bar has a row of its own, which its first button fills. */
  fillsRow: boolean;
  onOpen: (queue: QueueName) => void;
}

/** What waits for staff: requests, stranded bookings and visits to close. */
export function QueueBar({ workload, fillsRow, onOpen }: Props) {
  const { t } = useTranslation('calendar');
  const waiting = QUEUES.map((queue) => ({
    ...queue,
    count: workload?.[queue.name] ?? 0,
  })).filter(({ count }) => count > 0);
  if (waiting.length === 0) return null;
  const spelledOut = fillsRow && waiting.length === 1;

  return (
    <Row wrap gap="xs" style={fillsRow && styles.padded}>
      {waiting.map(({ name, icon, tone, count }, index) => (
        <Touchable
          key={name}
          aria-label={t(`queues.${name}.long`, { count })}
          onPress={() => onOpen(name)}
          style={[
            styles.queue,
            { backgroundColor: tone.tint, borderColor: tone.edge },
            fillsRow && index === 0 && styles.firstQueue,
          ]}
        >
          <Icon name={icon} size={16} color={tone.strong} />
          <Text
            variant="label"
            color={tone.strong}
            maxFontSizeMultiplier={1.4}
            style={styles.queueText}
          >
            {t(`queues.${name}.${spelledOut ? 'long' : 'short'}`, { count })}
          </Text>
          {spelledOut && (
            <Text
              variant="label"
              color={tone.strong}
              maxFontSizeMultiplier={1.4}
            >
              {t('queues.review')}
            </Text>
          )}
          {fillsRow && index === 0 && waiting.length < 3 && (
            <Icon name="chevron-right" size={16} color={tone.strong} />
          )}
        </Touchable>
      ))}
    </Row>
  );
}
