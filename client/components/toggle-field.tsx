import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '@/hooks/use-api-form';
import { Toggle } from './toggle';

interface Props<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  label: string;
  hint?: string;
}

/** A switch bound to a `useApiForm` form. */
export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>) {
  const { field } = useController({ control, name });
  return <Toggle {...props} value={field.value} onChange={field.onChange} />;
}
