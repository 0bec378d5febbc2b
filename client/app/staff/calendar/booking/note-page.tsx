import { field, type ChangeOf } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Notice } from '@/components/notice';
import { FormField } from '@/components/text-field';
import { useApiForm } from '@/hooks/use-api-form';
import { ActionPage } from './action-page';
import type { PageProps } from './page-props';

const noteForm = z.object({ note: field.shortNote });

export function NotePage({
  booking,
  onSubmit,
  ...page
}: PageProps<ChangeOf<'edit'>>) {
  const { t } = useTranslation(['booking', 'writes']);
  const value = booking.note ?? '';
  const form = useApiForm(noteForm, { note: value });
  const { isDirty, defaultValues } = form.formState;
  const save = form.submit(async ({ note }) =>
    onSubmit({ action: 'edit', note }),
  );
  return (
    <ActionPage
      {...page}
      title={t('note.title')}
      dirty={isDirty}
      button={{ onPress: isDirty ? save : page.onClose }}
    >
      <FormField
        {...form.field('note')}
        hideLabel
        multiline
        autoFocus
        label={t('note.title')}
        hint={t('note.hint')}
      />
      {value !== defaultValues?.note && !page.busy && (
        <Notice
          tone="warning"
          message={
            value ? t('writes:changedTo', { value }) : t('writes:cleared')
          }
        />
      )}
    </ActionPage>
  );
}
