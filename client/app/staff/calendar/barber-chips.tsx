import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';
import { useCan } from '@/hooks/use-can';
import { useTeam } from './data/use-team';

interface Props {
  selectedId: string | null;
  onSelect: (staffId: string) => void;
  /** Leaves out the barbers who do not perform it. */
  serviceId?: string;
  /** A first chip that stands for no one barber. */
  nobody?: { label: string; onSelect: () => void };
}

/** Nothing is shown where there is no choice, as for a barber, who has only their own column. */
export function BarberChips({
  selectedId,
  onSelect,
  serviceId,
  nobody,
}: Props) {
  const { t } = useTranslation('calendar');
  const { barbers } = useTeam();
  const canChoose = useCan('workEveryColumn');
  if (!canChoose || (barbers.length < 2 && !nobody)) return null;
  return (
    <ChipGroup label={t('barber')}>
      {nobody && (
        <Chip
          label={nobody.label}
          selected={selectedId === null}
          onPress={nobody.onSelect}
        />
      )}
      {barbers
        .filter(
          ({ serviceIds }) => !serviceId || serviceIds.includes(serviceId),
        )
        .map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
    </ChipGroup>
  );
}
