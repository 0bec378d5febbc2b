import {
  deskSaleInput,
  shiftDate,
  termsOfPlan,
  type ClientCard,
  type Plan,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmptyState } from '@/components/empty-state';
import { FormSheet } from '@/components/form-sheet';
import { ListRow } from '@/components/list-row';
import { PriceField, priceToEdit, typedPrice } from '@/components/price-field';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useToday } from '@/hooks/use-now';
import { usePlanTerms } from '@/hooks/use-plan-terms';
import { membershipsApi } from '@/store/api/memberships';
import { BalanceFields, balanceShape } from './balance-fields';

interface Props {
  client: Pick<ClientCard, 'id' | 'name'>;
  onClose: () => void;
}

function BalanceForm({
  client,
  plan,
  onBack,
  onClose,
}: Props & { plan: Plan; onBack: () => void }) {
  const { t } = useTranslation('balances');
  const { id: salonId, currency, timeZone } = useSalon();
  const { visitsLeft, amountMinor } = deskSaleInput.shape;
  const form = useApiForm(
    z.object({
      ...balanceShape(visitsLeft.unwrap()),
      amountMinor: typedPrice(currency, amountMinor.unwrap()),
    }),
    {
      visitsLeft: String(plan.visits),
      lastDay: shiftDate(useToday(timeZone), plan.validityDays),
      amountMinor: priceToEdit(plan.priceMinor, currency),
    },
  );
  const onSubmit = form.submit(
    (balance, { send }) =>
      send(membershipsApi.endpoints.sellAtDesk, {
        salonId,
        itemId: client.id,
        body: {
          ...balance,
          planId: plan.id,
          terms: termsOfPlan(plan, currency),
        },
      }),
    { done: () => t('enter.done', { plan: plan.name }), onDone: onClose },
  );
  return (
    <FormSheet title={plan.name} {...{ form, onSubmit, onBack, onClose }}>
      <BalanceFields
        visitsLeft={form.field('visitsLeft')}
        lastDay={form.field('lastDay')}
      />
      <PriceField
        {...form.field('amountMinor', onSubmit)}
        currency={currency}
        label={t('enter.paid')}
        hint={t('enter.paidHint')}
      />
    </FormSheet>
  );
}

/** For a membership that was sold before the salon moved in. Its plan need not be on sale. */
export function RunningMembershipSheet({ client, onClose }: Props) {
  const { t } = useTranslation('balances');
  const salonId = useSalon().id;
  const terms = usePlanTerms(salonId);
  const plans = membershipsApi.useListPlansQuery({ salonId });
  const [planId, setPlanId] = useState<string>();
  const plan = plans.currentData?.items.find(({ id }) => id === planId);

  if (plan) {
    const onBack = () => setPlanId(undefined);
    return <BalanceForm {...{ client, plan, onBack, onClose }} />;
  }
  return (
    <Sheet title={t('enter.title')} onClose={onClose}>
      <QueryState query={plans}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="award"
              title={t('enter.noPlans')}
              message={t('enter.noPlansHint')}
            />
          ) : (
            <>
              <Text>{t('enter.which', { name: client.name })}</Text>
              {items.map((each) => (
                <ListRow
                  key={each.id}
                  title={each.name}
                  subtitle={terms.allowance(each)}
                  onPress={() => setPlanId(each.id)}
                />
              ))}
            </>
          )
        }
      </QueryState>
    </Sheet>
  );
}
