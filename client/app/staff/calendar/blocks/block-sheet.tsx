import { can, type Block } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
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
  const salon = useSalon();
  const format = useFormat(salon);
  const draft = useBlockDraft(block, onSaved);
  const { id, salonId, version, ...body } = block;
  const write = useWrite();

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

  const { createBlock, deleteBlock } = calendarApi.endpoints;
  const restore = () =>
    void write.send(
      createBlock,
      { salonId, body },
      { done: () => t('block.saved') },
    );
  const remove = () =>
    write.send(
      deleteBlock,
      { salonId, itemId: id, version: write.versionSeen({ version }) },
      {
        done: () => ({
          text: t('block.removed'),
          actions: [{ label: t('common:actions.undo'), onPress: restore }],
        }),
        onDone: onClose,
      },
    );

  return (
    <Sheet
      title={t('block.title')}
      dirty={draft.isTyped}
      busy={draft.write.busy || write.busy}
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
            busy={write.busy}
            onPress={remove}
          />
        </>
      }
    >
      <BlockFields draft={draft} />
    </Sheet>
  );
}
