import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { bookingApi } from '@/store/api/booking';
import { EmptyState } from './empty-state';
import { MonthPicker } from './month-picker';
import { QueryState } from './query-state';
import { Text } from './text';
import { TimeChoices } from './time-choices';

interface Slot {
  startAt: string;
  staffIds: string[];
}

interface Props {
  serviceId: string;
  /** Left out for any barber. */
  staffId?: string;
  /** It opens on the first day from here that has a free time. */
  fromDate?: string;
  selectedStart: string | undefined;
  /** Null when another day is opened, which drops the time chosen before. */
  onSelect: (slot: Slot | null) => void;
}

const alwaysFresh = { refetchOnMountOrArgChange: true };

/** A month with its full days greyed out, and the free times of one day, as the server lists them. */
export function SlotPicker({
  fromDate = '',
  selectedStart,
  onSelect,
  ...need
}: Props) {
  const { t } = useTranslation();
  const salon = useSalon();
  const format = useFormat(salon);
  const [pickedDate, setPickedDate] = useState(
    selectedStart && format.dateOf(selectedStart),
  );
  const openDays = bookingApi.useListOpenDaysQuery(
    { salonId: salon.id, query: need },
    alwaysFresh,
  );
  const dates = openDays.currentData?.items ?? [];
  const date =
    pickedDate ?? dates.find((open) => open >= fromDate) ?? dates.at(-1);
  const slots = bookingApi.useListSlotsQuery(
    date ? { salonId: salon.id, query: { ...need, date } } : skipToken,
    alwaysFresh,
  );

  const pickDate = (picked: string) => {
    setPickedDate(picked);
    onSelect(null);
  };

  return (
    <QueryState query={openDays}>
      {() =>
        date === undefined ? (
          <EmptyState icon="calendar" title={t('slots.noneAtAll')} />
        ) : (
          <>
            <MonthPicker
              selected={date}
              today={format.today}
              isEnabled={(day) => dates.includes(day)}
              onSelect={pickDate}
            />
            <QueryState query={slots}>
              {({ items }) =>
                items.length === 0 ? (
                  <Text>{t('slots.noneThatDay')}</Text>
                ) : (
                  <TimeChoices
                    label={`${t('slots.times')} · ${format.day(date)}`}
                    times={items.map((slot) => ({
                      key: slot.startAt,
                      clock: format.time(slot.startAt),
                      selected: slot.startAt === selectedStart,
                      onPress: () => onSelect(slot),
                    }))}
                  />
                )
              }
            </QueryState>
          </>
        )
      }
    </QueryState>
  );
}
