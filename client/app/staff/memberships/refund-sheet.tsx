import {
  refundInput,
  unusedShare,
  type PaidMembership,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/button';
import { MembershipCard } from '@/components/membership-card';
import { Notice } from '@/components/notice';
import { PriceField, priceToEdit, typedPrice } from '@/components/price-field';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useFormat } from '@/hooks/use-format';
import { membershipsApi } from '@/store/api/memberships';

interface FormProps {
  membership: PaidMembership;
  onClose: () => void;
}

function RefundForm({ membership, onClose }: FormProps) {
  const { t } = useTranslation('memberships');
  const salon = useSalon();
  const format = useFormat(salon);
  const toast = useToast();
  const [refund] = membershipsApi.useRefundMembershipMutation();
  const share = unusedShare(membership);
  const form = useApiForm(
    z.object({
      amountMinor: typedPrice(
        salon.currency,
        refundInput.shape.amountMinor.unwrap(),
      ),
    }),
    { amountMinor: priceToEdit(share, salon.currency) },
  );
  const submit = form.submit(async (body) => {
    const { payment } = await refund({
      membershipId: membership.id,
      body,
    }).unwrap();
    const amount = format.price(payment?.refundedMinor ?? body.amountMinor);
    toast({ text: t('refund.done', { amount }) });
    onClose();
  });

  return (
    <Sheet
      title={t('refund.title')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <>
          <Notice message={form.formError} />
          <Button
            label={t('refund.confirm')}
            tone="danger"
            needsConnection
            busy={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <MembershipCard membership={membership} salon={salon} />
      <PriceField
        {...form.field('amountMinor')}
        label={t('refund.amount')}
        currency={salon.currency}
        hint={t('refund.amountHint', {
          share: format.price(share),
          price: format.price(membership.planSnapshot.priceMinor),
        })}
      />
      {membership.payment && (
        <Text>{t(`refund.method.${membership.payment.method}`)}</Text>
      )}
      <Notice
        tone="warning"
        message={t('refund.ends')}
        detail={membership.visitsReserved > 0 ? t('refund.cancels') : undefined}
      />
    </Sheet>
  );
}

/** Reads the membership afresh, so that the proposal counts every visit used. */
export function RefundSheet({
  membershipId,
  onClose,
}: {
  membershipId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation('memberships');
  const query = membershipsApi.useGetMembershipQuery({ membershipId });
  return query.currentData ? (
    <RefundForm membership={query.currentData} onClose={onClose} />
  ) : (
    <Sheet title={t('refund.title')} onClose={onClose}>
      <NoData query={query} />
    </Sheet>
  );
}
