import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { colors, tones } from '@/theme/tokens';
import { styles } from './calendar-header-styles';

interface Props {
  dates: string[];
  selected: string | undefined;
  requestsByDate: Record<string, number>;
  onSelect: (date: string) => void;
}

interface TileProps extends Pick<Props, 'onSelect'> {
  date: string;
  isSelected: boolean;
  requests: number;
}

const DayTile = memo(function DayTile({
  date,
  isSelected,
  requests,
  onSelect,
}: TileProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat(useSalon());
  const isToday = date === format.today;
  const color = isSelected ? colors.onAccent : undefined;
  const label = [
    format.date(date, 'EEEE d MMMM'),
    isToday && t('common:days.today'),
    requests > 0 && t('queues.requests.short', { count: requests }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={[
        styles.tile,
        isToday && styles.todayTile,
        isSelected && styles.selectedTile,
      ]}
    >
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.weekday}
      >
        {format.date(date, 'EEE')}
      </Text>
      <Text
        variant="name"
        color={color}
        maxFontSizeMultiplier={1.2}
        style={styles.dayNumber}
      >
        {format.date(date, 'd')}
      </Text>
      {requests > 0 && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.badgeText}>
            {requests}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

export function WeekStrip({
  dates,
  selected,
  requestsByDate,
  onSelect,
}: Props) {
  const { t } = useTranslation('calendar');
  return (
    <Row role="radiogroup" aria-label={t('header.days')} gap="xs" grow>
      {dates.map((date) => (
        <DayTile
          key={date}
          {...{ date, onSelect }}
          isSelected={date === selected}
          requests={requestsByDate[date] ?? 0}
        />
      ))}
    </Row>
  );
}

interface ArrowProps {
  direction: 'previous' | 'next';
  onStep: (days: number) => void;
}

export const WeekArrow = memo(function WeekArrow({
  direction,
  onStep,
}: ArrowProps) {
  const { t } = useTranslation('calendar');
  const isNext = direction === 'next';
  return (
    <Touchable
      repeatable
      aria-label={t(`header.${direction}Week`)}
      onPress={() => onStep(isNext ? 7 : -7)}
      style={styles.arrow}
    >
      <Icon
        name={isNext ? 'chevron-right' : 'chevron-left'}
        size={20}
        color={tones.staff.strong}
      />
    </Touchable>
  );
});
