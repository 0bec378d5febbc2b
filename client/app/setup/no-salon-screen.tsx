import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useUser } from '@/hooks/use-account';
import { salonsApi } from '@/store/api/salons';
import { SettingsButton } from './setup-step';

/** For a barber whom every salon has deactivated. */
export function NoSalonScreen() {
  const { t } = useTranslation(['salon', 'common']);
  const { email } = useUser();
  const { refetch, isFetching } = salonsApi.useListMySalonsQuery();
  return (
    <Screen title={t('common:appName')} pushed actions={<SettingsButton />}>
      <EmptyState
        icon="user-x"
        title={t('noSalon.title')}
        message={t('noSalon.message', { email })}
      >
        <Button
          label={t('noSalon.check')}
          kind="tinted"
          compact
          busy={isFetching}
          needsConnection
          onPress={refetch}
        />
      </EmptyState>
    </Screen>
  );
}
