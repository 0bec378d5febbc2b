import { dayTotals, type BarberTotals, type Calendar } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { colors, space, tones } from '@/theme/tokens';
import { useCalendarWeek } from '../data/use-calendar';

const COUNTS = ['completed', 'noShows', 'prepaidVisits', 'open'] as const;

function TotalsRow({ name, totals }: { name: string; totals: BarberTotals[] }) {
  const { t } = useTranslation('calendar');
  const format = useFormat(useSalon());
  const sumOf = (key: Exclude<keyof BarberTotals, 'staffId'>) =>
    totals.reduce((sum, one) => sum + one[key], 0);
  return (
    <Stack gap="none" testID={`totals ${name}`}>
      <Row>
        <Stack grow>
          <Text variant="name">{name}</Text>
        </Stack>
        <Text variant="name">{format.price(sumOf('toPayMinor'))}</Text>
      </Row>
      <Text variant="caption" color={colors.muted}>
        {COUNTS.filter((key) => key !== 'open' || sumOf(key) > 0)
          .map((key) => t(`queues.totals.${key}`, { count: sumOf(key) }))
          .join(' · ')}
      </Text>
    </Stack>
  );
}

/** A count to check the till against: what each barber has done on a date. */
export function DayTotals({ date }: { date: string }) {
  const { t } = useTranslation('calendar');
  const format = useFormat(useSalon());
  const query = useCalendarWeek(date);

  function renderRows({ staff, appointments }: Calendar) {
    const totals = dayTotals(
      appointments.filter(({ startAt }) => format.dateOf(startAt) === date),
    );
    if (totals.length === 0) return <Text>{t('queues.totals.empty')}</Text>;
    return (
      <>
        {totals.length > 1 && (
          <Stack style={styles.sum}>
            <TotalsRow name={t('queues.totals.all')} totals={totals} />
          </Stack>
        )}
        {staff.map(({ id, name }) => {
          const own = totals.filter(({ staffId }) => staffId === id);
          return (
            own.length > 0 && <TotalsRow key={id} name={name} totals={own} />
          );
        })}
      </>
    );
  }

  return (
    <Card tone="accent" style={styles.card}>
      <Text variant="label" role="heading">
        {t('queues.totals.title', { day: format.day(date) })}
      </Text>
      <QueryState query={query}>{renderRows}</QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  sum: {
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: tones.staff.edge,
  },
});
