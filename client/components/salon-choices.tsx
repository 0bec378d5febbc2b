import { useSalon } from '@/hooks/use-account';
import { useMySalons } from '@/hooks/use-salon-of';
import { useAppDispatch } from '@/store';
import { preferencesChanged } from '@/store/preferences';
import { ChoiceCard } from './choice-card';
import { Stack } from './layout';

/** The account's salons. Choosing one makes it the salon that the app shows. */
export function SalonChoices({
  label,
  onChosen,
}: {
  label: string;
  onChosen: () => void;
}) {
  const dispatch = useAppDispatch();
  const current = useSalon();
  const salons = useMySalons();
  const choose = (salonId: string) => {
    onChosen();
    dispatch(preferencesChanged({ salonId }));
  };
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {salons.map(({ id, name, city }) => (
        <ChoiceCard
          key={id}
          title={name}
          subtitle={city}
          selected={id === current.id}
          onPress={() => choose(id)}
        />
      ))}
    </Stack>
  );
}
