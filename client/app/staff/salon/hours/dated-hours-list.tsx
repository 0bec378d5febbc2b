import { minutesOf } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { NoData } from '@/components/query-state';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { datedHoursApi } from '@/store/api/dated-hours';
import { DatedHoursSheet } from './dated-hours-sheet';
import type { HoursOwner } from './use-dated-hours-draft';
import { describeDay } from './week';

/** The coming dates whose hours differ from the week's, and the way to add one. */
export function DatedHoursList({ barber }: { barber: HoursOwner }) {
  const { t } = useTranslation('salon');
  const salon = useSalon();
  const format = useFormat(salon);
  const query = datedHoursApi.useListDatedHoursQuery({
    salonId: salon.id,
  });
  const [openDate, setOpenDate] = useState<string>();
  return (
    <Stack gap="sm">
      <Button
        label={t('dated.add')}
        icon="calendar"
        kind="tinted"
        compact
        onPress={() => setOpenDate(format.today)}
      />
      {query.isError && !query.currentData && <NoData query={query} />}
      {query.currentData?.items
        .filter(({ staffId }) => staffId === (barber?.id ?? null))
        .map(({ date, ranges }) => (
          <ListRow
            key={date}
            title={format.day(date)}
            subtitle={
              describeDay(minutesOf(ranges)) ||
              t(barber ? 'hours.dayOff' : 'hours.closed')
            }
            onPress={() => setOpenDate(date)}
          />
        ))}
      {openDate && (
        <DatedHoursSheet
          barber={barber}
          date={openDate}
          onClose={() => setOpenDate(undefined)}
        />
      )}
    </Stack>
  );
}
