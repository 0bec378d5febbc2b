import type { PaidMembership } from '@barbershop/core';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { MembershipCard } from '@/components/membership-card';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SalonContext } from '@/hooks/use-account';
import { useSalonOf } from '@/hooks/use-salon-of';
import { itemsOf } from '@/store/api/base';
import { BuyButton } from '../buy/buy-button';
import { Processing, useIsProcessing } from '../buy/processing';
import { useMyMemberships } from '../use-my-records';
import { useOpenRecord, type ListScreenProps } from '../use-open-record';
import { useSalonCaption } from '../use-salon-caption';
import { MembershipSheet } from './membership-sheet';

interface EntryProps {
  membership: PaidMembership;
  onPress: () => void;
}

function Entry({ membership, onPress }: EntryProps) {
  const salon = useSalonOf(membership);
  const caption = useSalonCaption(membership);
  return useIsProcessing()(membership) ? (
    <Processing membershipId={membership.id} />
  ) : (
    <MembershipCard {...{ membership, salon, caption, onPress }} />
  );
}

export function MembershipsScreen(props: ListScreenProps) {
  const { t } = useTranslation('customer');
  const hasSalon = use(SalonContext) !== null;
  const [openId, setOpenId] = useOpenRecord(props);
  const query = useMyMemberships();
  const isProcessing = useIsProcessing();
  // The rest are purchases that were declined or abandoned.
  const items = itemsOf(query.currentData).filter(
    (membership) =>
      membership.status !== 'pending_payment' || isProcessing(membership),
  );
  return (
    <Screen
      title={t('memberships.title')}
      scrolls={false}
      footer={hasSalon && <BuyButton />}
    >
      <PagedList
        query={{
          ...query,
          currentData: query.currentData && { pages: [{ items }] },
        }}
        renderItem={(membership) => (
          <Entry
            membership={membership}
            onPress={() => setOpenId(membership.id)}
          />
        )}
        empty={
          <EmptyState
            icon="award"
            title={t('memberships.empty')}
            message={t('home.noMembershipHint')}
          />
        }
      />
      {openId ? (
        <MembershipSheet id={openId} onClose={() => setOpenId()} />
      ) : null}
    </Screen>
  );
}
