import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { accountsApi } from '@/store/api/accounts';
import { useCustomerNavigation } from '../routes';

/** Why this salon sells nothing by card, if it does not. */
export function useWhyNoSales() {
  const { t } = useTranslation('customer');
  const { closedAt, payoutStatus } = useSalon();
  const features = accountsApi.useGetFeaturesQuery().currentData;
  if (closedAt) return t('buy.unavailable.closed');
  if (features?.cardPayments === false) return t('buy.unavailable.off');
  return payoutStatus === 'active' ? undefined : t('buy.unavailable.payouts');
}

export function BuyButton() {
  const { t } = useTranslation('customer');
  const navigation = useCustomerNavigation();
  const reason = useWhyNoSales();
  return (
    <Stack gap="sm">
      <Button
        label={t('buy.title')}
        icon="credit-card"
        kind="outlined"
        needsConnection
        disabled={reason !== undefined}
        onPress={() => navigation.navigate('Buy')}
      />
      {reason ? (
        <Text variant="caption" centered>
          {reason}
        </Text>
      ) : null}
    </Stack>
  );
}
