import type { Range } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { statusLooks } from '@/theme/status-looks';
import { colors, tones } from '@/theme/tokens';
import { absenceLabel } from '../booking-label';
import type { Column } from '../data/columns';
import { Hatch } from '../hatch';
import { stretchesOf } from './day-load';
import { styles } from './team-week-styles';

interface Props {
  column: Column;
  dayName: string;
  /** The hours that the load bar spans. */
  hours: Range;
  width: number;
  onPress: () => void;
}

/** One barber's day in the team's week. */
export function LoadCell({ column, dayName, hours, width, onPress }: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const count = column.bookings.length;
  const pending = column.bookings.filter(
    ({ record }) => record.status === 'pending',
  ).length;
  const stranded = column.bookings.some(({ record }) => record.needsAttention);
  const absence = count === 0 ? absenceLabel(t, column) : undefined;
  const isOff = absence !== undefined;
  const share = (minutes: number) =>
    `${(100 * minutes) / 60 / (hours.end - hours.start)}%` as const;
  const label = [
    column.barber.name,
    dayName,
    absence ?? t('grid.booked', { count }),
    pending > 0 && t('queues.requests.short', { count: pending }),
    stranded && t('needsAttention'),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, isOff && styles.offCell, { width }]}
    >
      {isOff && column.working.length > 0 && <Hatch />}
      {isOff ? (
        <Text variant="caption" color={colors.muted} centered numberOfLines={2}>
          {absence}
        </Text>
      ) : (
        <>
          <Row gap="xs" style={styles.counts}>
            <Text variant="label" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
            {stranded && (
              <Icon
                name="alert-triangle"
                size={12}
                color={tones.danger.strong}
              />
            )}
            {pending > 0 && (
              <Tag tone="warning" icon="clock" label={String(pending)} />
            )}
          </Row>
          <View style={styles.bar}>
            {stretchesOf(column).map(({ start, end, status }) => (
              <View
                key={`${status}${start}`}
                style={[
                  styles.stretch,
                  {
                    left: share(start - hours.start * 60),
                    width: share(end - start),
                    backgroundColor: statusLooks[status].solid,
                  },
                ]}
              />
            ))}
          </View>
        </>
      )}
    </Touchable>
  );
}
