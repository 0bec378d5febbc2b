import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Checkbox } from './checkbox';

interface Props extends ComponentProps<typeof Button> {
  /** What the tick agrees to, when there is more to it than "this cannot be undone". */
  agreement?: string;
}

/** For what cannot be undone. It takes a tick and then a press elsewhere, which no stray tap supplies. */
export function FinalButton({ agreement, disabled, ...button }: Props) {
  const { t } = useTranslation();
  const [agreed, setAgreed] = useState(false);
  return (
    <>
      <Checkbox
        label={agreement ?? t('cannotBeUndone')}
        checked={agreed}
        onChange={setAgreed}
      />
      <Button tone="danger" {...button} disabled={disabled || !agreed} />
    </>
  );
}
