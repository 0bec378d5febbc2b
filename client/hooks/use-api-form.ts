import { fieldMessages } from '@barbershop/core';
import { useRef } from 'react';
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
import { reasonOf, type ApiError } from '@/services/http';
import type { EditSettings, Versioned } from '@/store/writes/editing';
import { useWrite, type Sequel, type Steps } from './use-write';

/** The props that tie a field to its form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A form checked by a schema from core, which also shows the server's refusals on its fields. */
export function useApiForm<
  Input extends FieldValues,
  Output extends object,
  Edited extends Versioned,
>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  editing: EditSettings<Edited> = {},
) {
  const write = useWrite({
    inline: true,
    untouched: editing.record && schema.safeParse(defaultValues).data,
    ...editing,
  });
  // Another device's values stay beside their fields while the user works them in.
  const theirs = useRef<ApiError['fields']>(undefined);
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values) => {
      const result = schema.safeParse(values);
      if (result.success && !theirs.current)
        return { values: result.data, errors: {} };
      const errors: FieldErrors<Input> = {};
      for (const [path, message] of Object.entries({
        ...theirs.current,
        ...fieldMessages(result.error?.issues ?? [], currentLocale()),
      })) {
        set(errors, path, { type: 'schema', message });
      }
      return { values: {}, errors };
    },
  });

  const onFields = ({ fields = {} }: ApiError) =>
    Object.entries(fields).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );

  function showRefusal(refusal: ApiError) {
    if (refusal.code === 'stale') theirs.current = refusal.fields;
    for (const [path, message] of onFields(refusal))
      form.setError(path as Path<Input>, { message });
  }

  function besideButton(refusal: ApiError) {
    if (onFields(refusal).length === 0) return reasonOf(refusal);
    return refusal.code === 'stale' ? refusal.message : undefined;
  }

  return {
    ...form,
    write,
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
    submit:
      <Result>(
        save: (values: Output, steps: Steps) => Promise<Result>,
        sequel: Sequel<Result> = {},
      ) =>
      () => {
        theirs.current = undefined;
        return form.handleSubmit((values) =>
          write.run((steps) => save(values, steps), {
            ...sequel,
            onRefused(refusal) {
              sequel.onRefused?.(refusal);
              showRefusal(refusal);
            },
          }),
        )();
      },
    /** What no field shows of a refusal. */
    formError: write.error && besideButton(write.error),
  };
}
