import type { Plan } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { PlanCard } from '@/components/plan-card';
import { NoData } from '@/components/query-state';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Tag } from '@/components/tag';
import { useSalon } from '@/hooks/use-account';
import { useCan } from '@/hooks/use-can';
import { membershipsApi } from '@/store/api/memberships';
import { salonsApi } from '@/store/api/salons';
import { useStaffNavigation } from '../routes';
import { styles } from './memberships-styles';
import { PlanSheet } from './plan-sheet';

function NoPlans({ onAdd }: { onAdd: (() => void) | undefined }) {
  const { t } = useTranslation('memberships');
  const navigation = useStaffNavigation();
  const canEdit = useCan('manageSalon');
  const needsService = canEdit && !onAdd;
  return (
    <EmptyState
      icon="award"
      title={t('plans.empty')}
      message={t(needsService ? 'plans.needsService' : 'plans.emptyHint')}
    >
      {onAdd && <Button label={t('plans.add')} icon="plus" onPress={onAdd} />}
      {needsService && (
        <Button
          label={t('plans.openServices')}
          onPress={() => navigation.navigate('Services')}
        />
      )}
    </EmptyState>
  );
}

/** A barber can read the plans, and only the owner can change them. */
export function PlansScreen() {
  const { t } = useTranslation('memberships');
  const navigation = useStaffNavigation();
  const { id: salonId, payoutStatus, closedAt } = useSalon();
  const plansQuery = membershipsApi.useListPlansQuery(
    { salonId },
    { refetchOnMountOrArgChange: true },
  );
  const servicesQuery = salonsApi.useListServicesQuery({ salonId });
  const [editing, setEditing] = useState<{ plan?: Plan }>();
  const plans = plansQuery.currentData?.items;
  const services = servicesQuery.currentData?.items;
  const canEdit = useCan('manageSalon');

  if (!plans || !services) {
    return (
      <Screen title={t('plans.title')} pushed>
        <NoData query={plans ? servicesQuery : plansQuery} />
      </Screen>
    );
  }
  const add =
    canEdit && services.some(({ active }) => active)
      ? () => setEditing({})
      : undefined;
  const hasPlans = plans.length > 0;

  return (
    <Screen
      title={t('plans.title')}
      pushed
      actions={
        add &&
        hasPlans && (
          <RoundButton
            icon="plus"
            kind="filled"
            label={t('plans.add')}
            onPress={add}
          />
        )
      }
    >
      {!hasPlans && <NoPlans onAdd={add} />}
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          onPress={canEdit ? () => setEditing({ plan }) : undefined}
        >
          <Row style={styles.tags}>
            <Tag label={t('plans.sold', { sold: plan.soldCount })} />
            {!plan.active && <Tag label={t('plans.inactive')} tone="neutral" />}
          </Row>
        </PlanCard>
      ))}
      {canEdit && hasPlans && !closedAt && payoutStatus !== 'active' && (
        <ListRow
          icon="credit-card"
          title={t('plans.deskOnly')}
          subtitle={t('plans.deskOnlyHint')}
          onPress={() => navigation.navigate('Payouts')}
        />
      )}
      {editing && (
        <PlanSheet
          plan={editing.plan}
          services={services}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
