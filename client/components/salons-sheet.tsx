import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useMySalons } from '@/hooks/use-salon-of';
import { useAppDispatch } from '@/store';
import { preferencesChanged } from '@/store/preferences';
import { ChoiceCard } from './choice-card';
import { Stack } from './layout';
import { Sheet, type SheetProps } from './sheet';

/** The account's salons. Choosing one makes it the salon that the app shows. */
export function SalonsSheet(sheet: Pick<SheetProps, 'onClose' | 'footer'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const current = useSalon();
  const salons = useMySalons();
  const choose = (salonId: string) => {
    sheet.onClose();
    dispatch(preferencesChanged({ salonId }));
  };
  return (
    <Sheet {...sheet} title={t('salons.mine')}>
      <Stack gap="sm" role="radiogroup" aria-label={t('salons.mine')}>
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
    </Sheet>
  );
}
