import { refundInput } from '@barbershop/core';
import type { Api, ResponseOf } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '@/components/form-sheet';
import { MembershipCard } from '@/components/membership-card';
import { Notice } from '@/components/notice';
import { PriceField, priceToEdit, typedPrice } from '@/components/price-field';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useFormat } from '@/hooks/use-format';
import { membershipsApi } from '@/store/api/memberships';

interface FormProps {
  membership: ResponseOf<Api['getMembership']>;
  onOutdated: () => void;
  onClose: () => void;
}

function RefundForm({ membership, onOutdated, onClose }: FormProps) {
  const { t } = useTranslation('memberships');
  const salon = useSalon();
  const format = useFormat(salon);
  // It changes only with a refusal, so that the amount and its hint always agree.
  const [share, setShare] = useState(membership.unusedMinor);
  const form = useApiForm(
    z.object({
      amountMinor: typedPrice(
        salon.currency,
        refundInput.shape.amountMinor.unwrap(),
      ),
    }),
    { amountMinor: priceToEdit(share, salon.currency) },
  );
  const { isDirty } = form.formState;
  const submit = form.submit(
    (body, { send }) =>
      send(membershipsApi.endpoints.refundMembership, {
        membershipId: membership.id,
        body: { ...body, terms: { unusedMinor: share } },
      }),
    {
      done: ({ payment }) =>
        t('refund.done', { amount: format.price(payment?.refundedMinor ?? 0) }),
      onDone: onClose,
      onRefused({ code, current }) {
        if (code !== 'terms_changed') return;
        const unused = Number(current?.unusedMinor);
        setShare(unused);
        if (!isDirty)
          form.reset({ amountMinor: priceToEdit(unused, salon.currency) });
        onOutdated();
      },
    },
  );

  return (
    <Sheet
      title={t('refund.title')}
      onClose={onClose}
      dirty={isDirty}
      busy={form.write.busy}
      footer={
        <SubmitButton
          form={form}
          submitLabel={t('refund.confirm')}
          tone="danger"
          onSubmit={submit}
        />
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
    <RefundForm
      membership={query.currentData}
      onOutdated={query.refetch}
      onClose={onClose}
    />
  ) : (
    <Sheet title={t('refund.title')} onClose={onClose}>
      <NoData query={query} />
    </Sheet>
  );
}
