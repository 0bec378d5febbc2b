import type { Queue, Workload } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, size, space, tones } from '@/theme/tokens';

const QUEUES = [
  { name: 'requests', icon: 'clock', tone: tones.warning },
  { name: 'stranded', icon: 'alert-triangle', tone: tones.danger },
  { name: 'toCall', icon: 'phone', tone: tones.neutral },
  { name: 'unsettled', icon: 'check-square', tone: tones.neutral },
] as const;

interface Props {
  workload: Workload | undefined;
  /** On a phone the bar has a row of its own, which its first button fills. */
  fillsRow: boolean;
  onOpen: (queue: Queue) => void;
}

/** What waits for staff, in one row. */
export function QueueBar({ workload, fillsRow, onOpen }: Props) {
  const { t } = useTranslation('calendar');
  const waiting = QUEUES.map((queue) => ({
    ...queue,
    count: workload?.[queue.name] ?? 0,
  })).filter(({ count }) => count > 0);
  if (waiting.length === 0) return null;
  const isCrowded = fillsRow && waiting.length > 2;
  const length = fillsRow && waiting.length === 1 ? 'long' : 'short';

  return (
    <Row gap="xs" style={[styles.bar, fillsRow && styles.ownRow]}>
      {waiting.map(({ name, icon, tone, count }, index) => {
        const leads = fillsRow && index === 0;
        const isCountOnly = isCrowded && !leads;
        return (
          <Touchable
            key={name}
            aria-label={t(`queues.${name}.long`, { count })}
            onPress={() => onOpen(name)}
            style={[
              styles.queue,
              { backgroundColor: tone.tint, borderColor: tone.edge },
              leads && styles.stretchy,
            ]}
          >
            <Icon name={icon} size={16} color={tone.strong} />
            <Text
              variant="label"
              color={tone.strong}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.stretchy}
            >
              {isCountOnly ? count : t(`queues.${name}.${length}`, { count })}
            </Text>
            {leads && !isCrowded && (
              <Icon name="chevron-right" size={16} color={tone.strong} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, flexWrap: 'wrap' },
  ownRow: { flexWrap: 'nowrap', paddingHorizontal: space.md },
  queue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  stretchy: { flexGrow: 1, flexShrink: 1 },
});
