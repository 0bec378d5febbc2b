import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { SalonChoices } from '@/components/salon-choices';
import { Sheet } from '@/components/sheet';
import { useCustomerNavigation } from '../routes';

export function SalonSwitcher({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('customer');
  const navigation = useCustomerNavigation();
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
      <SalonChoices label={t('home.mySalons')} onChosen={onClose} />
    </Sheet>
  );
}
