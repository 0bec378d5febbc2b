import type { ChangeOf } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/text';
import { useBookedTwice } from '../choices/booked-twice';
import {
  ClientPicker,
  NOBODY_YET,
  clientFieldsOf,
  isTyped,
  type ClientChoice,
} from '../choices/client-picker';
import { useClientCard } from '../choices/use-client-card';
import { ActionPage } from './action-page';
import type { PageProps } from './page-props';
import { useSummary } from './use-summary';

interface Props extends PageProps<ChangeOf<'edit'>> {
  errors: Record<string, string> | undefined;
}

/** Gives a client to a walk-in that was booked with no name. */
export function ClientPage({ booking, errors, onSubmit, ...page }: Props) {
  const { t } = useTranslation('booking');
  const [choice, setChoice] = useState<ClientChoice>(NOBODY_YET);
  const fields = clientFieldsOf(choice);
  const card = useClientCard(fields?.clientProfileId);
  const twice = useBookedTwice(
    fields?.clientProfileId,
    Date.parse(booking.startAt),
  );
  const summary = useSummary(booking);
  return (
    <ActionPage
      {...page}
      title={t('detail.giveClient')}
      dirty={isTyped(choice)}
      button={{
        disabled: !fields,
        onPress: () => onSubmit({ action: 'edit', ...fields }),
      }}
    >
      <Text>{summary}</Text>
      <ClientPicker
        {...{ choice, errors }}
        known={card.currentData}
        onChange={setChoice}
      />
      {!page.busy && twice.notice}
    </ActionPage>
  );
}
