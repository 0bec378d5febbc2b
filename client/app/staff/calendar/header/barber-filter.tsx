import type { StaffMember } from '@barbershop/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { RoundButton } from '@/components/round-button';
import { Sheet } from '@/components/sheet';
import { useAppDispatch } from '@/store';
import { preferencesChanged } from '@/store/preferences';

interface Props {
  barbers: StaffMember[];
  shown: StaffMember[];
}

/** Lets an owner choose the columns. The choice is kept on this device. */
export const BarberFilter = memo(function BarberFilter({
  barbers,
  shown,
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const hidden = barbers.filter((barber) => !shown.includes(barber));
  const hide = (members: StaffMember[]) =>
    dispatch(
      preferencesChanged({ hiddenStaffIds: members.map(({ id }) => id) }),
    );
  const close = () => setOpen(false);

  return (
    <>
      <RoundButton
        icon="filter"
        kind={hidden.length > 0 ? 'filled' : 'plain'}
        label={t('filter.button', {
          shown: shown.length,
          total: barbers.length,
        })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('filter.title')}
          onClose={close}
          footer={<Button label={t('common:actions.done')} onPress={close} />}
        >
          <ChipGroup label={t('filter.shown')}>
            {barbers.map((barber) => {
              const isShown = shown.includes(barber);
              return (
                <Chip
                  key={barber.id}
                  multiple
                  label={barber.name}
                  selected={isShown}
                  disabled={isShown && shown.length === 1}
                  onPress={() =>
                    hide(
                      isShown
                        ? [...hidden, barber]
                        : hidden.filter((other) => other !== barber),
                    )
                  }
                />
              );
            })}
          </ChipGroup>
          <Button
            label={t('filter.showAll')}
            kind="tinted"
            compact
            disabled={hidden.length === 0}
            onPress={() => hide([])}
          />
        </Sheet>
      )}
    </>
  );
});
