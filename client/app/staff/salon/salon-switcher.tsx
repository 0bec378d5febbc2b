import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/round-button';
import { SalonChoices } from '@/components/salon-choices';
import { Sheet } from '@/components/sheet';
import { useMySalons } from '@/hooks/use-salon-of';

/** A header button, for someone who works at more than one salon. */
export function SalonSwitcher() {
  const { t } = useTranslation('salon');
  const salons = useMySalons();
  const [open, setOpen] = useState(false);
  if (salons.length < 2) return null;
  const close = () => setOpen(false);
  return (
    <>
      <RoundButton
        icon="repeat"
        label={t('switch')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('switch')} onClose={close}>
          <SalonChoices label={t('switch')} onChosen={close} />
        </Sheet>
      )}
    </>
  );
}
