import type { Block, Overtime } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';

interface Props {
  overtime: Overtime | null | undefined;
  blocks: Block[] | undefined;
}

/** "15 min outside working hours", or "10 min into Lunch". */
export function OvertimeNotice({ overtime, blocks = [] }: Props) {
  const { t } = useTranslation('booking');
  if (!overtime) return null;
  const { outsideMin, blockedMin, blockIds } = overtime;
  const block = blocks
    .filter(({ id }) => blockIds.includes(id))
    .map(({ note }) => note || t('overtime.block'))
    .join(', ');
  const message = [
    outsideMin > 0 && t('overtime.outsideHours', { count: outsideMin }),
    blockedMin > 0 && t('overtime.overBlock', { count: blockedMin, block }),
  ]
    .filter(Boolean)
    .join('\n');
  return <Notice tone="warning" icon="clock" message={message} />;
}
