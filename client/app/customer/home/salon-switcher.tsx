import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceCard } from '@/components/choice-card';
import { Stack } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { useSalon } from '@/hooks/use-account';
import { useMySalons } from '@/hooks/use-salon-of';
import { useAppDispatch } from '@/store';
import { preferencesChanged } from '@/store/preferences';
import { useCustomerNavigation } from '../routes';

export function SalonSwitcher({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const navigation = useCustomerNavigation();
  const current = useSalon();
  const salons = useMySalons();

  const switchTo = (salonId: string) => {
    dispatch(preferencesChanged({ salonId }));
    onClose();
  };
  const joinAnother = () => {
    onClose();
    navigation.navigate('FindSalon');
  };

  return (
    <Sheet
      title={t('home.mySalons')}
      onClose={onClose}
      footer={
        <Button
          label={t('home.joinAnother')}
          icon="plus"
          kind="tinted"
          onPress={joinAnother}
        />
      }
    >
      <Stack gap="sm" role="radiogroup" aria-label={t('home.mySalons')}>
        {salons.map(({ id, name, city }) => (
          <ChoiceCard
            key={id}
            title={name}
            subtitle={city}
            selected={id === current.id}
            onPress={() => switchTo(id)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
