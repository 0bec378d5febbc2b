import type { FreeStretch, Place } from '@barbershop/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { colors, tones } from '@/theme/tokens';
import { useTeam } from '../data/use-team';
import { ROWS_SHOWN, styles } from './find-time-styles';

/** As many chips as fit one line on a phone. */
const STARTS_SHOWN = 4;

export interface PlaceChoice {
  place: Place | undefined;
  onPick: (place: Place) => void;
}

const offers = ({ staffId, starts }: FreeStretch, place: Place | undefined) =>
  place?.staffId === staffId && starts.includes(place.start);

function StretchRow({
  stretch,
  place,
  onPick,
}: PlaceChoice & { stretch: FreeStretch }) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const { staffId, starts } = stretch;
  const barber = useTeam().nameOf(staffId);
  const isNow = stretch.start <= now;
  const until = t('find.freeUntil', { time: format.time(stretch.freeUntil) });
  const isChosen = offers(stretch, place);
  const first =
    starts.length > STARTS_SHOWN ? starts.slice(0, STARTS_SHOWN - 1) : starts;
  const shown =
    !showsAll && place && first.includes(place.start) ? first : starts;

  return (
    <View style={isChosen && styles.chosen}>
      <Touchable
        role="radio"
        aria-label={`${isNow ? t('find.now') : format.moment(stretch.start)} ${barber} · ${until}`}
        aria-checked={isChosen}
        onPress={() => onPick({ staffId, start: stretch.start })}
        style={styles.row}
      >
        <Text variant="name" style={styles.time}>
          {isNow ? t('find.now') : format.time(stretch.start)}
        </Text>
        <Text color={colors.secondary} style={styles.who}>
          <Text variant="label">{barber}</Text> · {until}
        </Text>
        {isChosen && <Icon name="check-circle" color={tones.staff.strong} />}
      </Touchable>
      {isChosen && starts.length > 1 && (
        <Row
          wrap
          gap="none"
          role="group"
          aria-label={t('find.starts', { barber })}
          style={styles.starts}
        >
          {shown.map((start) => (
            <Chip
              key={start}
              onPanel
              label={format.time(start)}
              selected={start === place?.start}
              onPress={() => onPick({ staffId, start })}
            />
          ))}
          {shown !== starts && (
            <Chip
              onPanel
              label={t('find.later')}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Row>
      )}
    </View>
  );
}

interface Props extends PlaceChoice {
  stretches: FreeStretch[];
  /** A link that shares the line under the list. */
  children: ReactNode;
}

/** One row for each gap. The chosen one offers its later starts. */
export function SoonestTimes({ stretches, children, ...choice }: Props) {
  const { t } = useTranslation(['booking', 'common']);
  const format = useFormat(useSalon());
  const dateOf = (stretch?: FreeStretch) =>
    stretch && format.dateOf(stretch.start);
  const [wanted, setWanted] = useState(ROWS_SHOWN);
  const count = Math.max(
    wanted,
    stretches.findIndex((stretch) => offers(stretch, choice.place)) + 1,
  );
  return (
    <View>
      <View role="group" aria-label={t('find.soonest')} style={styles.list}>
        {stretches.slice(0, count).map((stretch, index) => (
          <View
            key={`${stretch.staffId} ${stretch.freeUntil}`}
            style={index > 0 && styles.divided}
          >
            {index > 0 && dateOf(stretch) !== dateOf(stretches[index - 1]) && (
              <Text variant="tag" style={styles.day}>
                {format.day(format.dateOf(stretch.start))}
              </Text>
            )}
            <StretchRow stretch={stretch} {...choice} />
          </View>
        ))}
      </View>
      <Row wrap gap="none" style={styles.links}>
        {children}
        {stretches.length > count && (
          <Button
            compact
            kind="plain"
            label={t('common:actions.more')}
            onPress={() => setWanted(count + 2 * ROWS_SHOWN)}
          />
        )}
      </Row>
    </View>
  );
}
