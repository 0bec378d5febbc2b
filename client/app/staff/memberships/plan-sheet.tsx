import { planInput, type Plan, type Service } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoicesField, namesAmong } from '@/components/choices-field';
import { FormSheet } from '@/components/form-sheet';
import { Row, Stack } from '@/components/layout';
import { NumberField, typedNumber } from '@/components/number-field';
import { PriceField, priceToEdit, typedPrice } from '@/components/price-field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { FormField } from '@/components/text-field';
import { ToggleField } from '@/components/toggle-field';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { membershipsApi } from '@/store/api/memberships';
import { styles } from './memberships-styles';

const planForm = (currency: string) =>
  planInput.extend({
    visits: typedNumber(planInput.shape.visits),
    validityDays: typedNumber(planInput.shape.validityDays),
    priceMinor: typedPrice(currency),
  });

function DeletePlan({
  plan,
  onDeleted,
}: {
  plan: Plan;
  onDeleted: () => void;
}) {
  const { t } = useTranslation('memberships');
  const [asking, setAsking] = useState(false);
  const write = useWrite({ inline: true });
  const confirm = () =>
    write.send(
      membershipsApi.endpoints.deletePlan,
      {
        salonId: plan.salonId,
        itemId: plan.id,
        version: write.versionSeen(plan),
      },
      { done: () => t('plans.deleted'), onDone: onDeleted },
    );

  const button = {
    label: t('plans.delete'),
    tone: 'danger',
    needsConnection: true,
  } as const;
  return (
    <>
      <Button
        {...button}
        icon="trash-2"
        kind="plain"
        compact
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet
          title={t('plans.deleteQuestion')}
          onClose={() => setAsking(false)}
          footer={
            <Row wrap>
              <Button
                label={t('plans.keep')}
                kind="outlined"
                grow
                onPress={() => setAsking(false)}
              />
              <Button {...button} grow busy={write.busy} onPress={confirm} />
            </Row>
          }
        >
          <Text>{plan.name}</Text>
          <WriteNotice write={write} />
        </Sheet>
      )}
    </>
  );
}

interface Props {
  /** Left out for a new one. */
  plan?: Plan;
  services: Service[];
  onClose: () => void;
}

export function PlanSheet({ plan, services, onClose }: Props) {
  const { t } = useTranslation('memberships');
  const salon = useSalon();
  const { id: salonId, currency } = salon;
  const format = useFormat(salon);
  const offered = services.filter(
    ({ id, active }) => active || plan?.serviceIds.includes(id),
  );
  const onlyService = offered.length === 1 ? offered : [];
  const form = useApiForm(
    planForm(currency),
    {
      name: plan?.name ?? '',
      serviceIds: plan?.serviceIds ?? onlyService.map(({ id }) => id),
      visits: String(plan?.visits ?? ''),
      validityDays: String(plan?.validityDays ?? ''),
      priceMinor: plan ? priceToEdit(plan.priceMinor, currency) : '',
      active: plan?.active ?? true,
    },
    {
      record: plan,
      describe: { priceMinor: format.price, serviceIds: namesAmong(services) },
    },
  );
  const { createPlan, updatePlan } = membershipsApi.endpoints;
  const save = form.submit(
    (body, { send, edit }) =>
      plan
        ? edit(updatePlan, { salonId, itemId: plan.id, body })
        : send(createPlan, { salonId, body }),
    { done: () => t('plans.saved'), onDone: onClose },
  );

  return (
    <FormSheet
      title={t(plan ? 'plans.edit' : 'plans.add')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        {...form.field('name')}
        label={t('plans.name')}
        autoComplete="off"
      />
      <ChoicesField
        {...form.field('serviceIds')}
        label={t('plans.services')}
        options={offered}
      />
      <Row gap="md" style={styles.fields}>
        <Stack grow>
          <NumberField
            {...form.field('visits', 'validityDays')}
            label={t('plans.visits')}
            hint={t('plans.visitsHint')}
          />
        </Stack>
        <Stack grow>
          <NumberField
            {...form.field('validityDays', 'priceMinor')}
            label={t('plans.validity')}
            hint={t('plans.validityHint')}
          />
        </Stack>
      </Row>
      <PriceField
        {...form.field('priceMinor', save)}
        label={t('plans.price')}
        currency={currency}
      />
      <ToggleField
        {...form.field('active')}
        label={t('plans.active')}
        hint={t('plans.activeHint')}
      />
      {plan &&
        (plan.soldCount === 0 ? (
          <DeletePlan plan={plan} onDeleted={onClose} />
        ) : (
          <Text variant="caption">{t('plans.hasSales')}</Text>
        ))}
    </FormSheet>
  );
}
