import type { JoinedSalon } from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Consequences } from '@/components/consequences';
import { FinalButton } from '@/components/final-button';
import { MoreButton } from '@/components/paged-list';
import { NoData } from '@/components/query-state';
import { Text } from '@/components/text';
import { SalonContext } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { itemsOf } from '@/store/api/base';
import { membershipsApi } from '@/store/api/memberships';
import { salonsApi } from '@/store/api/salons';
import { RefundableCard } from '../staff/memberships/refundable-card';

function CloseSalon({ salon }: { salon: JoinedSalon }) {
  const { t } = useTranslation('account');
  const write = useWrite();
  const close = () =>
    write.send(salonsApi.endpoints.closeSalon, { salonId: salon.id });
  return (
    <>
      <Text variant="name">{t('close.title', { name: salon.name })}</Text>
      <Consequences
        lines={[
          ['slash', t('close.noSales')],
          ['award', t('close.memberships')],
          ['alert-triangle', t('close.final')],
        ]}
      />
      <FinalButton
        label={t('close.submit')}
        busy={write.busy}
        needsConnection
        onPress={close}
      />
    </>
  );
}

function SettleMemberships({
  salon,
  children,
}: {
  salon: JoinedSalon;
  children: ReactNode;
}) {
  const { t } = useTranslation('account');
  const query = membershipsApi.useListSalonMembershipsInfiniteQuery(
    { salonId: salon.id },
    { refetchOnMountOrArgChange: true },
  );
  if (!query.currentData) return <NoData query={query} />;
  const active = itemsOf(query.currentData);
  if (active.length === 0) return children;
  return (
    <SalonContext value={salon}>
      <Text variant="name">{t('close.settle', { name: salon.name })}</Text>
      <Text>{t('close.settleHint')}</Text>
      {active.map((membership) => (
        <RefundableCard
          key={membership.id}
          membership={membership}
          clientName={membership.clientName}
        />
      ))}
      <MoreButton query={query} />
    </SalonContext>
  );
}

/** Leads through closing each salon and settling its memberships. `children` show once nothing is left. */
export function CloseSalons({
  salons,
  children,
}: {
  salons: JoinedSalon[];
  children: ReactNode;
}) {
  const open = salons.find(({ closedAt }) => !closedAt);
  if (open) return <CloseSalon key={open.id} salon={open} />;
  return salons.reduceRight(
    (rest, salon) => (
      <SettleMemberships salon={salon}>{rest}</SettleMemberships>
    ),
    children,
  );
}
