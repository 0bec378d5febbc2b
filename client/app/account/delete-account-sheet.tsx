import { can } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Consequences } from '@/components/consequences';
import { FinalButton } from '@/components/final-button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useUser } from '@/hooks/use-account';
import { useMySalons } from '@/hooks/use-salon-of';
import { useWrite } from '@/hooks/use-write';
import { useAppDispatch } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { deletionUnderWay, sessionClosed } from '@/store/session';
import { CloseSalons } from './close-salons';

function Confirmation({ ownsSalon }: { ownsSalon: boolean }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { role } = useUser();
  const write = useWrite();
  const confirm = () =>
    write.run(
      async ({ send }) => {
        dispatch(deletionUnderWay(true));
        await send(accountsApi.endpoints.deleteMe, {}).finally(() =>
          dispatch(deletionUnderWay(false)),
        );
        dispatch(sessionClosed({ expired: false }));
      },
      { done: () => t('delete.done') },
    );
  const hasRecords = role !== 'owner' || ownsSalon;
  return (
    <>
      <Text variant="name">{t('delete.final')}</Text>
      {hasRecords ? (
        <Consequences
          lines={[
            ['user-x', t(`delete.${role}.removed`)],
            ['calendar', t(`delete.${role}.bookings`)],
            ['archive', t(`delete.${role}.kept`)],
          ]}
        />
      ) : (
        <Text>{t('delete.accountOnly')}</Text>
      )}
      {role === 'client' && (
        <Consequences lines={[['award', t('delete.unusedVisits')]]} />
      )}
      <FinalButton
        label={t('delete.submit')}
        agreement={ownsSalon ? t('delete.understood') : undefined}
        busy={write.busy}
        needsConnection
        onPress={confirm}
      />
    </>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const owned = useMySalons().filter(({ myRole }) =>
    can(myRole, 'manageSalon'),
  );
  return (
    <Sheet
      title={t('delete.title')}
      onClose={onClose}
      footer={
        <Button label={t('delete.notNow')} kind="outlined" onPress={onClose} />
      }
    >
      <CloseSalons salons={owned}>
        <Confirmation ownsSalon={owned.length > 0} />
      </CloseSalons>
    </Sheet>
  );
}
