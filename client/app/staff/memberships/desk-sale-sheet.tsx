import type { ClientCard } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceCard } from '@/components/choice-card';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { usePlanTerms } from '@/hooks/use-plan-terms';
import { errorText } from '@/services/http';
import { membershipsApi } from '@/store/api/memberships';

interface Props {
  client: Pick<ClientCard, 'id' | 'name'>;
  onClose: () => void;
}

export function DeskSaleSheet({ client, onClose }: Props) {
  const { t } = useTranslation('memberships');
  const salon = useSalon();
  const format = useFormat(salon);
  const terms = usePlanTerms(salon.id);
  const toast = useToast();
  const keyFor = useIdempotencyKey();
  const plans = membershipsApi.useListPlansQuery(
    { salonId: salon.id },
    { refetchOnMountOrArgChange: true },
  );
  const [sell, sale] = membershipsApi.useSellAtDeskMutation();
  const [planId, setPlanId] = useState<string>();
  const onSale = plans.currentData?.items.filter(({ active }) => active) ?? [];
  const chosen = onSale.find(({ id }) => id === planId);

  async function record() {
    if (!chosen) return;
    const { data } = await sell({
      salonId: salon.id,
      itemId: client.id,
      body: { planId: chosen.id },
      idempotencyKey: keyFor(chosen.id),
    });
    if (!data) return;
    toast({ text: t('sale.done', { plan: chosen.name }) });
    onClose();
  }

  const footer = (
    <>
      <Notice message={errorText(sale.error)} />
      <Button
        label={
          chosen
            ? t('sale.recordAmount', { price: format.price(chosen.priceMinor) })
            : t('sale.record')
        }
        disabled={!chosen}
        needsConnection
        busy={sale.isLoading}
        onPress={record}
      />
    </>
  );

  return (
    <Sheet
      title={t('sale.title')}
      onClose={onClose}
      footer={onSale.length > 0 && footer}
    >
      <QueryState query={plans}>
        {() =>
          onSale.length === 0 ? (
            <EmptyState
              icon="award"
              title={t('sale.noPlans')}
              message={t('sale.noPlansHint')}
            />
          ) : (
            <>
              <Text>{t('sale.hint', { name: client.name })}</Text>
              <Stack gap="sm" role="radiogroup" aria-label={t('sale.plan')}>
                {onSale.map((plan) => (
                  <ChoiceCard
                    key={plan.id}
                    title={plan.name}
                    subtitle={terms.allowance(plan)}
                    value={format.price(plan.priceMinor)}
                    selected={plan === chosen}
                    onPress={() => setPlanId(plan.id)}
                  />
                ))}
              </Stack>
            </>
          )
        }
      </QueryState>
    </Sheet>
  );
}
