import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '@/hooks/use-api-form';
import { Chip, ChipGroup } from './chip';
import { FieldError } from './field-frame';
import { Stack } from './layout';

interface Option {
  id: string;
  name: string;
}

interface Props<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  label: string;
  options: readonly Option[];
}

/** Words a list of ids as the chips name them. */
export const namesAmong = (options: readonly Option[]) => (ids: string[]) =>
  options
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');

/** Chips for a list of ids. Those that are not among `options` stay as they are. */
export function ChoicesField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const chosen: string[] = field.value;
  const toggle = (id: string) =>
    field.onChange(
      chosen.includes(id)
        ? chosen.filter((other) => other !== id)
        : [...chosen, id],
    );
  return (
    <Stack gap="xs">
      <ChipGroup label={label}>
        {options.map((option) => (
          <Chip
            key={option.id}
            label={option.name}
            multiple
            selected={chosen.includes(option.id)}
            onPress={() => toggle(option.id)}
          />
        ))}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
