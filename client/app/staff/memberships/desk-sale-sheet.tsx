import { termsOfPlan, type ClientCard } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceCard } from '@/components/choice-card';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { usePlanTerms } from '@/hooks/use-plan-terms';
import { useWrite } from '@/hooks/use-write';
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
  const plans = membershipsApi.useListPlansQuery(
    { salonId: salon.id },
    { refetchOnMountOrArgChange: true },
  );
  const [planId, setPlanId] = useState<string>();
  const onSale = plans.currentData?.items.filter(({ active }) => active) ?? [];
  const chosen = onSale.find(({ id }) => id === planId);

  const write = useWrite({ inline: true });
  const record = () =>
    chosen &&
    write.send(
      membershipsApi.endpoints.sellAtDesk,
      {
        salonId: salon.id,
        itemId: client.id,
        body: { planId: chosen.id, terms: termsOfPlan(chosen, salon.currency) },
      },
      { done: () => t('sale.done', { plan: chosen.name }), onDone: onClose },
    );

  const footer = (
    <>
      <WriteNotice write={write} />
      <Button
        label={
          chosen
            ? t('sale.recordAmount', { price: format.price(chosen.priceMinor) })
            : t('sale.record')
        }
        disabled={!chosen}
        needsConnection
        busy={write.busy}
        onPress={record}
      />
    </>
  );

  return (
    <Sheet
      title={t('sale.title')}
      onClose={onClose}
      busy={write.busy}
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
