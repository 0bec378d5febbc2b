import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/components/choice-card';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface Props<Value> {
  title: string;
  subtitle?: string;
  /** Under the options. */
  hint?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Shows a choice, and opens its options in a sheet. */
export function ChoiceRow<Value extends string | null>({
  title,
  subtitle,
  hint,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { t } = useTranslation('tables');
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const chosenTone = value === null ? 'neutral' : 'accent';
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        tag={
          <Tag
            label={chosen?.title ?? t('choose')}
            tone={chosen ? chosenTone : 'warning'}
          />
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Stack gap="sm" role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <ChoiceCard
                key={option.value}
                title={option.title}
                subtitle={option.subtitle}
                selected={option === chosen}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </Stack>
          {hint && <Text>{hint}</Text>}
        </Sheet>
      )}
    </>
  );
}
