import { dateAt, staffWindow, type StaffMember } from '@barbershop/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';
import { Icon, type IconName } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { MonthPicker } from '@/components/month-picker';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { colors } from '@/theme/tokens';
import { useTeam } from '../data/use-team';
import { styles } from './find-time-styles';
import type { Search } from './use-free-times';

interface Props {
  search: Search;
  /** Those who perform the services. */
  able: StaffMember[];
  onChange: (change: Partial<Search>) => void;
  /** The times found. An open filter takes their room. */
  children: ReactNode;
}

export function SearchFilters({ search, able, onChange, children }: Props) {
  const { t } = useTranslation(['booking', 'calendar']);
  const salon = useSalon();
  const format = useFormat(salon);
  const lastDate = dateAt(staffWindow(useNow()).latest, salon.timeZone);
  const { barbers, nameOf } = useTeam();
  const [open, setOpen] = useState<keyof Search>();

  function narrow(change: Partial<Search>) {
    setOpen(undefined);
    onChange(change);
  }

  const filter = (
    name: keyof Search,
    icon: IconName,
    label: string,
    value: string,
  ) => (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-expanded={open === name}
      onPress={() => setOpen(open === name ? undefined : name)}
      style={[styles.filter, open === name && styles.filterOpen]}
    >
      <Icon name={icon} size={16} color={colors.body} />
      <Text
        variant="label"
        color={colors.body}
        numberOfLines={1}
        style={styles.shrink}
      >
        {value}
      </Text>
      <Icon name={open === name ? 'chevron-up' : 'chevron-down'} size={16} />
    </Touchable>
  );
  const who = search.staffId ? nameOf(search.staffId) : t('find.anyone');

  return (
    <>
      <Row>
        {filter('date', 'calendar', t('find.day'), format.day(search.date))}
        {barbers.length > 1 &&
          filter('staffId', 'users', t('calendar:barber'), who)}
      </Row>
      <Stack gap="sm" style={styles.results}>
        {open === 'date' && (
          <MonthPicker
            selected={search.date}
            today={format.today}
            isEnabled={(date) => date >= format.today && date <= lastDate}
            onSelect={(date) => narrow({ date })}
          />
        )}
        {open === 'staffId' && (
          <ChipGroup hideLabel label={t('calendar:barber')}>
            {[{ id: null, name: t('find.anyone') }, ...able].map(
              ({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={id === search.staffId}
                  onPress={() => narrow({ staffId: id })}
                />
              ),
            )}
          </ChipGroup>
        )}
        {!open && children}
      </Stack>
    </>
  );
}
