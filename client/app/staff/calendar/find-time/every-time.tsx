import {
  checkSlot,
  minuteAt,
  minuteOfClock,
  staffStarts,
  type BarberDay,
  type SlotNeed,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { TimeChoices } from '@/components/time-choices';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import type { PlaceChoice } from './soonest-times';

/** How long before the salon's earliest opening, and after its latest close, overtime is listed. */
const OVERTIME_LISTED_MIN = 120;

interface Props extends PlaceChoice {
  date: string;
  day: BarberDay;
  need: SlotNeed;
}

/** Each start of one barber's day: quarter hours, the ends of bookings and, when asked, overtime. */
export function EveryTime({ date, day, need, place, onPick }: Props) {
  const { t } = useTranslation(['booking', 'common']);
  const salon = useSalon();
  const format = useFormat(salon);
  const [showsOvertime, setShowsOvertime] = useState(false);
  const staffId = day.barber.id;

  const isNearHours = (minute: number) =>
    salon.openingHours.some(
      ({ open, close }) =>
        minute >= minuteOfClock(open) - OVERTIME_LISTED_MIN &&
        minute <= minuteOfClock(close) + OVERTIME_LISTED_MIN,
    );
  const free = staffStarts(day, need);
  const overtime = staffStarts(day, { ...need, overtime: true }).filter(
    (start) =>
      checkSlot(day, need, start) &&
      isNearHours(minuteAt(start, salon.timeZone)),
  );
  const choiceOf = (start: number) => ({
    key: `${start}`,
    clock: format.time(start),
    selected: place?.start === start && place.staffId === staffId,
    onPress: () => onPick({ staffId, start }),
  });

  return (
    <>
      {free.length > 0 ? (
        <TimeChoices
          label={`${t('common:slots.times')} · ${format.day(date)}`}
          times={free.map(choiceOf)}
        />
      ) : (
        <Text>{t('common:slots.noneThatDay')}</Text>
      )}
      {overtime.length > 0 &&
        (showsOvertime ? (
          <TimeChoices
            label={t('find.overtime')}
            times={overtime.map(choiceOf)}
          />
        ) : (
          <Row>
            <Chip
              icon="moon"
              label={t('find.overtime')}
              onPress={() => setShowsOvertime(true)}
            />
          </Row>
        ))}
    </>
  );
}
