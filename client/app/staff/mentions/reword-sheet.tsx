import { mentionRewording, type Mention } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
import { FormField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { mentionsApi } from '@/store/api/mentions';

interface Props {
  mention: Mention;
  onClose: () => void;
}

export function RewordSheet({ mention, onClose }: Props) {
  const { t } = useTranslation(['mentions', 'common']);
  const salonId = useSalon().id;
  const [seenText, setSeenText] = useState(mention.text);
  const form = useApiForm(mentionRewording.pick({ text: true }), {
    text: mention.text,
  });
  const onSubmit = form.submit(
    ({ text }, { send }) =>
      send(mentionsApi.endpoints.rewordMention, {
        salonId,
        mentionId: mention.id,
        body: { seenText, text },
      }),
    {
      done: () => t('common:saved'),
      onDone: onClose,
      onRefused: ({ current }) => current && setSeenText(String(current.text)),
    },
  );
  return (
    <FormSheet
      title={t('common:actions.edit')}
      {...{ form, onSubmit, onClose }}
    >
      {seenText !== mention.text && (
        <Notice tone="warning" message={t('changed')} detail={seenText} />
      )}
      <FormField
        {...form.field('text')}
        label={t(`kinds.${mention.kind}`)}
        multiline
      />
    </FormSheet>
  );
}
