import { fieldMessages } from '@barbershop/core';
import {
  get,
  set,
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { currentLocale } from '@/i18n';
import { asApiError } from '@/services/http';

/** The props that tie a field to its form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A form checked by a schema from core, which also shows the server's refusals on its fields. */
export function useApiForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values) => {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Input> = {};
      for (const [path, message] of Object.entries(
        fieldMessages(result.error.issues, currentLocale()),
      )) {
        set(errors, path, { type: 'schema', message });
      }
      return { values: {}, errors };
    },
  });

  function showRefusal(failure: unknown) {
    const { fields = {}, message } = asApiError(failure);
    const messages = Object.entries(fields);
    const own = messages.filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [path, text] of own)
      form.setError(path as Path<Input>, { message: text });
    if (own.length === 0)
      form.setError('root', { message: messages[0]?.[1] ?? message });
  }

  return {
    ...form,
    /** The props of one field. Its Enter key leads to `then`: another field, or the submit handler. */
    field: (name: Path<Input>, then?: Path<Input> | (() => void)) => ({
      control: form.control,
      name,
      ...(typeof then === 'string'
        ? ({
            enterKeyHint: 'next',
            onSubmitEditing: () => form.setFocus(then),
          } as const)
        : then && { onSubmitEditing: then }),
    }),
    /** Makes the handler of the form's main button. What was typed stays when `save` rejects. */
    submit: (save: (values: Output) => Promise<unknown>) => () =>
      form.handleSubmit((values) => save(values).catch(showRefusal))(),
    /** A refusal that belongs to no field. */
    formError: form.formState.errors.root?.message,
  };
}
