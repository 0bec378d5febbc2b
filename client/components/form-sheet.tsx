import { errorMessage } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import type { Write } from '@/hooks/use-write';
import { useLocale } from '@/i18n';
import type { ToneName } from '@/theme/accent';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet, type SheetProps } from './sheet';
import { WriteNotice } from './write-notice';

/** What these parts read of a `useApiForm` form. */
interface FormStatus {
  formError: string | undefined;
  formState: { isDirty: boolean; errors: object };
  write: Write;
}

interface SubmitProps {
  form: FormStatus;
  /** "Save", unless told. */
  submitLabel?: string;
  onSubmit: () => void;
}

/** A form's main button, under the refusal that no field shows. */
export function SubmitButton({
  form,
  submitLabel,
  onSubmit,
  tone,
}: SubmitProps & { tone?: ToneName }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { errors } = form.formState;
  // A text field in error takes the focus, but a row of a list may be out of view.
  const hasBadRow = Object.values(errors).some(Array.isArray);
  return (
    <>
      <Notice
        message={hasBadRow ? errorMessage('invalid', locale) : form.formError}
      />
      {form.write.unknown && <WriteNotice write={form.write} />}
      <Button
        label={submitLabel ?? t('actions.save')}
        busy={form.write.busy}
        tone={tone}
        needsConnection
        onPress={onSubmit}
      />
    </>
  );
}

/** A sheet that saves one form, and asks before it drops what was typed. */
export function FormSheet({
  form,
  submitLabel,
  onSubmit,
  ...sheet
}: SubmitProps & Omit<SheetProps, 'footer' | 'dirty'>) {
  return (
    <Sheet
      {...sheet}
      dirty={form.formState.isDirty}
      busy={form.write.busy}
      footer={<SubmitButton {...{ form, submitLabel, onSubmit }} />}
    />
  );
}
