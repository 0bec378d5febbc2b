import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Toggle } from './toggle';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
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
