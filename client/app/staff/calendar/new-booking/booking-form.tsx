import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { ChosenRow } from '../choices/chosen-row';
import { ServiceChips } from '../choices/service-chips';
import { useTeam } from '../data/use-team';
import { TimeFinder } from '../find-time/time-finder';
import type { Search } from '../find-time/use-free-times';
import type { BookingDraft } from './use-booking-draft';

/** What and when. A place that was pressed on the grid stands in for the search until it is changed. */
export function BookingFields({
  draft,
  date,
}: {
  draft: BookingDraft;
  date: string;
}) {
  const { t } = useTranslation(['booking', 'calendar']);
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const { place, services } = draft;
  const [search, setSearch] = useState<Search | undefined>(
    place ? undefined : { date, staffId: null },
  );
  const count = draft.fit.freeMinutes();

  return (
    <>
      {place && !search && (
        <ChosenRow
          icon="clock"
          title={t('calendar:withBarber', {
            when: format.moment(place.start),
            barber: nameOf(place.staffId),
          })}
          note={count ? t('new.freeFor', { count }) : undefined}
          label={t('new.changeTime')}
          onPress={() =>
            setSearch({
              date: format.dateOf(place.start),
              staffId: place.staffId,
            })
          }
        />
      )}
      <ServiceChips
        services={services.offered}
        chosenIds={services.chosenIds}
        onToggle={services.toggle}
        hintOf={search ? undefined : draft.hintOf}
        isCovered={draft.payment.isCovered}
      />
      {search && (
        <TimeFinder
          need={draft.need}
          from={search}
          opensOnEvery={search.staffId !== null}
          place={place}
          onPick={draft.setPlace}
        />
      )}
    </>
  );
}
