import {
  LIMITS,
  MINUTES_PER_DAY,
  clockOfMinute,
  minuteOfClock,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { TimeField } from '@/components/time-field';
import { Toggle } from '@/components/toggle';
import { WriteNotice } from '@/components/write-notice';
import { useCan } from '@/hooks/use-can';
import { useTeam } from '../data/use-team';
import { DateField } from '../date-field';
import { BLOCK_KINDS, type BlockDraft } from './use-block-draft';

export function BlockFields({
  draft: { values, kind, change, chooseKind, typeNote, isNew },
}: {
  draft: BlockDraft;
}) {
  const { t } = useTranslation('calendar');
  const canBlockSalon = useCan('workEveryColumn');
  const { barbers } = useTeam();
  const kinds = BLOCK_KINDS.filter((one) => one !== 'holiday' || canBlockSalon);

  /** The end follows the start, so that the block keeps its length. */
  function moveStart(from: string) {
    if (values.fromDate !== values.toDate) return change({ from });
    const end =
      minuteOfClock(from) +
      Math.max(
        minuteOfClock(values.to) - minuteOfClock(values.from),
        LIMITS.slotStepMin,
      );
    change({ from, to: clockOfMinute(Math.min(end, MINUTES_PER_DAY)) });
  }

  function moveFirstDay(fromDate: string) {
    const endFollows =
      values.fromDate === values.toDate || fromDate > values.toDate;
    change({ fromDate, toDate: endFollows ? fromDate : values.toDate });
  }

  return (
    <>
      {isNew && (
        <ChipGroup label={t('block.kind')}>
          {kinds.map((one) => (
            <Chip
              key={one}
              label={t(`block.presets.${one}`)}
              selected={one === kind}
              onPress={() => chooseKind(one)}
            />
          ))}
        </ChipGroup>
      )}
      {canBlockSalon && (
        <ChipGroup label={t('barber')}>
          {[{ id: null, name: t('block.wholeSalon') }, ...barbers].map(
            ({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === values.staffId}
                onPress={() => change({ staffId: id })}
              />
            ),
          )}
        </ChipGroup>
      )}
      <Toggle
        label={t('block.allDay')}
        value={values.allDay}
        onChange={(allDay) => change({ allDay })}
      />
      <DateField
        label={t('block.fromDate')}
        value={values.fromDate}
        onChange={moveFirstDay}
        beside={
          !values.allDay && (
            <TimeField
              label={t('block.from')}
              value={values.from}
              onChange={moveStart}
            />
          )
        }
      />
      <DateField
        label={t('block.toDate')}
        value={values.toDate}
        isEnabled={(date) => date >= values.fromDate}
        onChange={(toDate) => change({ toDate })}
        beside={
          !values.allDay && (
            <TimeField
              isEnd
              label={t('block.to')}
              value={values.to}
              onChange={(to) => change({ to })}
            />
          )
        }
      />
      <TextField
        label={t('block.note')}
        hint={t('block.noteHint')}
        value={values.note}
        onChangeText={typeNote}
      />
    </>
  );
}

export function BlockFooter({ draft }: { draft: BlockDraft }) {
  const { t } = useTranslation(['calendar', 'common']);
  return (
    <>
      <Notice message={draft.message} />
      <WriteNotice write={draft.write} />
      <Button
        label={t(draft.isNew ? 'block.create' : 'common:actions.save')}
        needsConnection
        busy={draft.write.busy}
        disabled={!draft.canSave}
        onPress={draft.save}
      />
    </>
  );
}
