import { errorMessage, type PaidMembership } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { IconLine } from '@/components/icon-line';
import { MembershipCard } from '@/components/membership-card';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { useFormat } from '@/hooks/use-format';
import { usePlanTerms } from '@/hooks/use-plan-terms';
import { useSalonOf } from '@/hooks/use-salon-of';
import { useLocale } from '@/i18n';
import { itemsOf } from '@/store/api/base';
import { useMyMemberships } from '../use-my-records';
import { useSalonCaption } from '../use-salon-caption';

function PaymentLines({ membership }: { membership: PaidMembership }) {
  const { t } = useTranslation('customer');
  const format = useFormat(useSalonOf(membership));
  if (!membership.payment) return null;
  const { status, method, amountMinor, refundedMinor } = membership.payment;
  if (status === 'requires_payment' || status === 'failed')
    return (
      <IconLine icon="credit-card" text={t(`memberships.unpaid.${status}`)} />
    );
  return (
    <>
      <IconLine
        icon="credit-card"
        text={t(`memberships.paid.${method}`, {
          amount: format.price(amountMinor),
        })}
      />
      {status === 'refunded' && (
        <IconLine
          icon="corner-up-left"
          text={t('memberships.refunded', {
            amount: format.price(refundedMinor),
          })}
        />
      )}
    </>
  );
}

function Details({ membership }: { membership: PaidMembership }) {
  const { t } = useTranslation('customer');
  const salon = useSalonOf(membership);
  const caption = useSalonCaption(membership);
  const format = useFormat(salon);
  const terms = usePlanTerms(membership.salonId);
  const { planSnapshot, startsAt, expiresAt } = membership;
  return (
    <>
      <MembershipCard {...{ membership, salon, caption }} />
      <IconLine icon="scissors" text={terms.services(planSnapshot)} />
      {startsAt && expiresAt ? (
        <>
          <IconLine
            icon="check"
            text={t('memberships.counts', {
              used: membership.visitsUsed,
              reserved: membership.visitsReserved,
            })}
          />
          <IconLine
            icon="calendar"
            text={t('memberships.valid', {
              from: format.shortDate(startsAt),
              to: `${format.lastDay(expiresAt)}, ${format.time(expiresAt).replace('00:00', '24:00')}`,
            })}
          />
        </>
      ) : null}
      <PaymentLines membership={membership} />
    </>
  );
}

export function MembershipSheet({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}) {
  const { t } = useTranslation('customer');
  const locale = useLocale();
  const query = useMyMemberships();
  const membership = itemsOf(query.currentData).find((item) => item.id === id);
  const missing =
    query.isFetching || query.error ? (
      <NoData query={query} />
    ) : (
      <EmptyState icon="award" title={errorMessage('not_found', locale)} />
    );
  return (
    <Sheet title={t('memberships.one')} onClose={onClose}>
      {membership ? <Details membership={membership} /> : missing}
    </Sheet>
  );
}
