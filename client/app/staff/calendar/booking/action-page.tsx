import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet, type SheetProps } from '@/components/sheet';

interface Props extends Pick<
  SheetProps,
  'title' | 'dirty' | 'busy' | 'onClose' | 'children'
> {
  notices?: ReactNode;
  /** The main button. It says "Save", unless told. */
  button: Partial<ComponentProps<typeof Button>>;
}

export function ActionPage({ notices, button, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {notices}
          <Button
            label={t('actions.save')}
            needsConnection
            busy={sheet.busy}
            {...button}
          />
        </>
      }
    />
  );
}
