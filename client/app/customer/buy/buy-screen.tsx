import type { PaidMembership, Plan } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { MembershipCard } from '@/components/membership-card';
import { Notice } from '@/components/notice';
import { PlanCard } from '@/components/plan-card';
import { NoData } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { membershipsApi } from '@/store/api/memberships';
import { useCustomerNavigation } from '../routes';
import { useWhyNoSales } from './buy-button';
import { styles } from './buy-styles';
import { PaymentSheet } from './payment-sheet';
import { Processing } from './processing';

function Plans({ onChoose }: { onChoose: (plan: Plan) => void }) {
  const { t } = useTranslation('customer');
  const reason = useWhyNoSales();
  const query = membershipsApi.useListPlansQuery(
    { salonId: useSalon().id },
    { refetchOnMountOrArgChange: true },
  );
  const plans = query.currentData?.items;
  if (!plans) return <NoData query={query} />;
  if (plans.length === 0) {
    return (
      <EmptyState
        icon="award"
        title={t('buy.noPlans')}
        message={t('buy.noPlansHint')}
      />
    );
  }
  return (
    <>
      <Notice tone="neutral" icon="info" message={reason} />
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan}>
          <Button
            label={t('buy.choose')}
            aria-label={t('buy.chooseNamed', { name: plan.name })}
            kind="tinted"
            compact
            needsConnection
            disabled={reason !== undefined}
            style={styles.choose}
            onPress={() => onChoose(plan)}
          />
        </PlanCard>
      ))}
    </>
  );
}

function Outcome({ membership }: { membership: PaidMembership }) {
  const { t } = useTranslation(['customer', 'common']);
  const navigation = useCustomerNavigation();
  const isActive = membership.status === 'active';
  return (
    <>
      {isActive ? (
        <Text variant="section" aria-live="polite">
          {t('buy.active')}
        </Text>
      ) : (
        <Notice tone="warning" message={t('buy.returned')} />
      )}
      <MembershipCard membership={membership} salon={useSalon()} />
      {isActive && (
        <Button
          label={t('book.title')}
          icon="calendar"
          onPress={() => navigation.replace('Book')}
        />
      )}
      <Button
        label={t('common:actions.done')}
        kind="outlined"
        onPress={navigation.goBack}
      />
    </>
  );
}

type Stage =
  | { name: 'choosing'; plan?: Plan }
  | { name: 'processing'; membershipId: string }
  | { name: 'settled'; membership: PaidMembership };

export function BuyScreen() {
  const { t } = useTranslation('customer');
  const [stage, setStage] = useState<Stage>({ name: 'choosing' });
  const choose = (plan?: Plan) => setStage({ name: 'choosing', plan });
  return (
    <Screen title={t('buy.title')} pushed>
      {stage.name === 'choosing' && <Plans onChoose={choose} />}
      {stage.name === 'choosing' && stage.plan && (
        <PaymentSheet
          plan={stage.plan}
          onClose={() => choose()}
          onPaid={(membershipId) =>
            setStage({ name: 'processing', membershipId })
          }
        />
      )}
      {stage.name === 'processing' && (
        <Processing
          membershipId={stage.membershipId}
          onSettled={(membership) => setStage({ name: 'settled', membership })}
        />
      )}
      {stage.name === 'settled' && <Outcome membership={stage.membership} />}
    </Screen>
  );
}
