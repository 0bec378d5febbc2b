import {
  dateAt,
  freeStarts,
  walkInWindow,
  type Place,
  type Service,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';
import { NoData } from '@/components/query-state';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { BarberChips } from '../barber-chips';
import { useCalendarWeek, useSchedule } from '../data/use-calendar';
import { DateField } from '../date-field';

interface Props {
  place: Place;
  service: Service;
  onPick: (place: Place) => void;
}

/** Picks a barber, a day and a free time. Earlier today is offered too, for a walk-in after the fact. */
export function PlaceEditor({ place, service, onPick }: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const salon = useSalon();
  const format = useFormat(salon);
  const window = walkInWindow(useNow(), salon.timeZone);
  const [staffId, setStaffId] = useState(place.staffId);
  const [date, setDate] = useState(format.dateOf(place.start));
  const week = useCalendarWeek(date);
  const schedule = useSchedule(week.currentData);
  const day = schedule?.on(date).find(({ barber }) => barber.id === staffId);
  const starts = day
    ? freeStarts(day, {
        serviceId: service.id,
        durationMin: service.durationMin,
        window,
      })
    : [];
  const lastDate = dateAt(window.latest, salon.timeZone);

  return (
    <>
      <BarberChips selectedId={staffId} onSelect={setStaffId} />
      <DateField
        label={t('new.day')}
        value={date}
        onChange={setDate}
        isEnabled={(other) => other >= format.today && other <= lastDate}
      />
      {schedule ? (
        <ChipGroup label={`${t('common:slots.times')} · ${service.name}`}>
          {starts.map((start) => (
            <Chip
              key={start}
              label={format.time(start)}
              selected={start === place.start && staffId === place.staffId}
              onPress={() => onPick({ start, staffId })}
            />
          ))}
          {starts.length === 0 && <Text>{t('common:slots.noneThatDay')}</Text>}
        </ChipGroup>
      ) : (
        <NoData query={week} />
      )}
    </>
  );
}
