import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/components/choice-card';
import { Stack } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Sheet } from '@/components/sheet';
import { useSalon } from '@/hooks/use-account';
import { useAppDispatch } from '@/store';
import { salonsApi } from '@/store/api/salons';
import { preferencesChanged } from '@/store/preferences';

/** A header button, for someone who works at more than one salon. */
export function SalonSwitcher() {
  const { t } = useTranslation('salon');
  const dispatch = useAppDispatch();
  const current = useSalon();
  const salons = salonsApi.useListMySalonsQuery().data?.items ?? [];
  const [open, setOpen] = useState(false);
  if (salons.length < 2) return null;

  const choose = (salonId: string) => {
    setOpen(false);
    dispatch(preferencesChanged({ salonId }));
  };
  return (
    <>
      <RoundButton
        icon="repeat"
        label={t('switch')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('switch')} onClose={() => setOpen(false)}>
          <Stack gap="sm" role="radiogroup" aria-label={t('switch')}>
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
      )}
    </>
  );
}
