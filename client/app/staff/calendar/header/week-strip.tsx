import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { colors } from '@/theme/tokens';
import { styles } from './calendar-header-styles';

interface Props {
  dates: string[];
  selected: string | undefined;
  requestsByDate: Record<string, number>;
  onSelect: (date: string) => void;
}

export function WeekStrip({
  dates,
  selected,
  requestsByDate,
  onSelect,
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat(useSalon());
  return (
    <Row role="radiogroup" aria-label={t('header.days')} gap="xs" grow>
      {dates.map((date) => {
        const isSelected = date === selected;
        const isToday = date === format.today;
        const requests = requestsByDate[date] ?? 0;
        const color = isSelected ? colors.onAccent : undefined;
        const label = [
          format.date(date, 'EEEE d MMMM'),
          isToday && t('common:days.today'),
          requests > 0 && t('queues.requests.short', { count: requests }),
        ];
        return (
          <Touchable
            key={date}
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
              maxFontSizeMultiplier={1.2}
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
      })}
    </Row>
  );
}
