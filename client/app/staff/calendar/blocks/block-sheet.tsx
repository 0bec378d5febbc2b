import { can, type Block } from '@barbershop/core';
import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { asApiError } from '@/services/http';
import { useAppDispatch } from '@/store';
import { calendarApi } from '@/store/api/calendar';
import { BlockFields, BlockFooter } from './block-form';
import { useBlockDraft } from './use-block-draft';

interface Props {
  block: Block;
  onClose: () => void;
  onSaved: (strandsBookings: boolean) => void;
}

export function BlockSheet({ block, onClose, onSaved }: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const salon = useSalon();
  const format = useFormat(salon);
  const draft = useBlockDraft(block, onSaved);
  const [deleteBlock, { isLoading }] = calendarApi.useDeleteBlockMutation();
  const { id, salonId, ...body } = block;
  const showFailure = (failure: unknown) =>
    toast({ text: asApiError(failure).message, isError: true });

  if (!can(salon.myRole, 'workEveryColumn') && block.staffId === null) {
    return (
      <Sheet title={block.note ?? t('block.blocked')} onClose={onClose}>
        <Text variant="label">
          {format.moment(block.startAt)} – {format.moment(block.endAt)}
        </Text>
        <Text>{t('block.ownerOnly')}</Text>
      </Sheet>
    );
  }

  const restore = () =>
    void dispatch(
      calendarApi.endpoints.createBlock.initiate({
        salonId,
        body,
        idempotencyKey: nanoid(),
      }),
    )
      .unwrap()
      .catch(showFailure);

  async function remove() {
    const { error } = await deleteBlock({ salonId, itemId: id });
    if (error) return showFailure(error);
    onClose();
    toast({
      text: t('block.removed'),
      actions: [{ label: t('common:actions.undo'), onPress: restore }],
    });
  }

  return (
    <Sheet
      title={t('block.title')}
      dirty={draft.isTyped}
      onClose={onClose}
      footer={
        <>
          <BlockFooter draft={draft} />
          <Button
            label={t('block.remove')}
            icon="trash-2"
            kind="tinted"
            tone="danger"
            compact
            needsConnection
            busy={isLoading}
            onPress={remove}
          />
        </>
      }
    >
      <BlockFields draft={draft} />
    </Sheet>
  );
}
