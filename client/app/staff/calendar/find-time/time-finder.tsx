import { performs, type Place, type SlotNeed } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { colors } from '@/theme/tokens';
import { useTeam } from '../data/use-team';
import { EveryTime } from './every-time';
import { ROWS_SHOWN, styles } from './find-time-styles';
import { SearchFilters } from './search-filters';
import { SoonestTimes, type PlaceChoice } from './soonest-times';
import { useFreeTimes, type Search } from './use-free-times';

function Prompt({ text }: { text: string }) {
  return (
    <Stack style={[styles.list, styles.prompt]}>
      <Icon name="clock" size={32} color={colors.outline} />
      <Text centered color={colors.secondary}>
        {text}
      </Text>
    </Stack>
  );
}

interface ResultsProps extends PlaceChoice {
  need: SlotNeed;
  search: Search;
  listsEvery: boolean;
  onListEvery: () => void;
  onGoTo: (date: string) => void;
}

function Results({
  need,
  search,
  listsEvery,
  onListEvery,
  onGoTo,
  ...choice
}: ResultsProps) {
  const { t } = useTranslation(['booking', 'common']);
  const format = useFormat(useSalon());
  const { days, stretches, nextDate, missing } = useFreeTimes(
    need,
    search,
    listsEvery ? 1 : ROWS_SHOWN,
  );
  const nextDay = nextDate
    ? t('find.nextDay', { day: format.day(nextDate) })
    : '';

  if (listsEvery && days?.[0]) {
    return (
      <>
        <EveryTime date={search.date} day={days[0]} need={need} {...choice} />
        {nextDate && (
          <Button
            compact
            kind="tinted"
            label={nextDay}
            onPress={() => onGoTo(nextDate)}
          />
        )}
      </>
    );
  }
  if (missing) return <NoData query={missing} />;
  const everyTime = (
    <Button
      compact
      kind="plain"
      label={t('find.allTimes')}
      onPress={onListEvery}
    />
  );
  if (stretches.length === 0) {
    return (
      <>
        <Prompt text={t('common:slots.noneAtAll')} />
        {everyTime}
      </>
    );
  }
  return (
    <>
      <Notice tone="warning" icon="calendar" message={nextDay} />
      <SoonestTimes stretches={stretches} {...choice}>
        {everyTime}
      </SoonestTimes>
    </>
  );
}

interface Props {
  /** Undefined until a service is chosen. */
  need: SlotNeed | undefined;
  /** The day and the barber, until the user picks others. */
  from: Search;
  /** Opens on all of one barber's times, not on the soonest ones. */
  opensOnEvery?: boolean;
  place: Place | undefined;
  /** Another day or barber drops the place that was chosen before. */
  onPick: (place: Place | undefined) => void;
}

/** How staff choose a barber and a time, for a new booking or for a move. */
export function TimeFinder({
  need,
  from,
  opensOnEvery = false,
  place,
  onPick,
}: Props) {
  const { t } = useTranslation('booking');
  const { today } = useFormat(useSalon());
  const [narrowed, setNarrowed] = useState<Partial<Search>>({});
  const [listsEvery, setListsEvery] = useState(opensOnEvery);
  const able = useTeam().barbers.filter(
    (barber) => !need || performs(barber, need),
  );
  const wanted = { ...from, ...narrowed };
  const search = {
    date: wanted.date < today ? today : wanted.date,
    staffId: able.find(({ id }) => id === wanted.staffId)?.id ?? null,
  };

  function narrow(change: Partial<Search>) {
    setNarrowed({ ...narrowed, ...change });
    onPick(undefined);
  }

  function listEvery() {
    narrow({ staffId: search.staffId ?? place?.staffId ?? able[0]?.id });
    setListsEvery(true);
  }

  return (
    <SearchFilters search={search} able={able} onChange={narrow}>
      {need && able.length > 0 ? (
        <Results
          {...{ need, search, place, onPick }}
          listsEvery={listsEvery && search.staffId !== null}
          onListEvery={listEvery}
          onGoTo={(date) => narrow({ date })}
        />
      ) : (
        <Prompt text={t(need ? 'find.nobody' : 'find.prompt')} />
      )}
    </SearchFilters>
  );
}
