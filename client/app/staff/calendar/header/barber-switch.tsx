import type { StaffMember } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/chip';
import { styles } from './calendar-header-styles';

interface Props {
  barbers: StaffMember[];
  selectedId: string | undefined;
  onSelect: (barberId: string | undefined) => void;
}

/** The whole team, or one barber. */
export function BarberSwitch({ barbers, selectedId, onSelect }: Props) {
  const { t } = useTranslation('calendar');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('barber')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('header.team')}
        selected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {barbers.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}
