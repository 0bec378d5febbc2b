import {
  MINUTE,
  MINUTES_PER_DAY,
  checkBlockLength,
  clockAt,
  dateAt,
  fieldMessage,
  instantAt,
  minuteOfClock,
  overlaps,
  rangeOf,
  toIso,
  type Block,
  type Place,
  type Range,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useWrite, type Steps } from '@/hooks/use-write';
import { useLocale } from '@/i18n';
import { useAppDispatch } from '@/store';
import { calendarApi } from '@/store/api/calendar';
import { useTeam } from '../data/use-team';

const NEW_BLOCK_MIN = 30;

export const BLOCK_KINDS = ['break', 'dayOff', 'holiday'] as const;
type BlockKind = (typeof BLOCK_KINDS)[number];

function wallTimesOf({ start, end }: Range, zone: string) {
  const [from, endClock] = [clockAt(start, zone), clockAt(end, zone)];
  const to = endClock === '00:00' ? '24:00' : endClock;
  return {
    fromDate: dateAt(start, zone),
    toDate: dateAt(end - 1, zone),
    from,
    to,
    allDay: from === '00:00' && to === '24:00',
  };
}

/** A block being made at a place, or an existing one being changed. */
export function useBlockDraft(
  source: Place | Block,
  onSaved: (strandsBookings: boolean) => void,
) {
  const { t } = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { id: salonId, timeZone, currency } = useSalon();
  const { createBlock, updateBlock, listStranded } = calendarApi.endpoints;
  const existing = 'id' in source ? source : undefined;
  const range =
    'id' in source
      ? rangeOf(source)
      : { start: source.start, end: source.start + NEW_BLOCK_MIN * MINUTE };
  const [values, setValues] = useState({
    staffId: source.staffId as string | null,
    note: existing?.note ?? '',
    ...wallTimesOf(range, timeZone),
  });
  const [kind, setKind] = useState<BlockKind>();
  // Outlasts a choice of the whole salon, so that correcting the kind comes back to it.
  const [barberId, setBarberId] = useState(values.staffId);
  const [isTyped, setTyped] = useState(false);
  const format = useFormat({ timeZone, currency });
  const { nameOf } = useTeam();
  const write = useWrite({
    inline: true,
    record: existing,
    together: ['startAt', 'endAt'],
    describe: {
      startAt: format.moment,
      endAt: format.moment,
      staffId: (id) => (id ? nameOf(id) : t('block.wholeSalon')),
    },
  });

  const times = {
    startAt: toIso(
      instantAt(
        values.fromDate,
        values.allDay ? 0 : minuteOfClock(values.from),
        timeZone,
      ),
    ),
    endAt: toIso(
      instantAt(
        values.toDate,
        values.allDay ? MINUTES_PER_DAY : minuteOfClock(values.to),
        timeZone,
      ),
    ),
  };
  const problem = checkBlockLength(times);

  /** Tells whether the block strands any booking. */
  async function store({ send, edit }: Steps) {
    const body = { staffId: values.staffId, note: values.note, ...times };
    await (existing
      ? edit(updateBlock, { salonId, itemId: existing.id, body })
      : send(createBlock, { salonId, body }));
    const { data } = await dispatch(
      listStranded.initiate(
        { salonId },
        { forceRefetch: true, subscribe: false },
      ),
    );
    return Boolean(
      data?.items.some((booking) => overlaps(rangeOf(booking), rangeOf(times))),
    );
  }

  return {
    values,
    isTyped,
    write,
    save: () =>
      write.run(store, { done: () => t('block.saved'), onDone: onSaved }),
    isNew: !existing,
    canSave: problem === null,
    message: problem ? fieldMessage(problem, locale) : undefined,
    change(patch: Partial<typeof values>) {
      setValues({ ...values, ...patch });
      setBarberId(patch.staffId ?? barberId);
    },
    kind,
    chooseKind(chosen: BlockKind) {
      setKind(chosen);
      setValues({
        ...values,
        allDay: chosen !== 'break',
        toDate: chosen === 'break' ? values.fromDate : values.toDate,
        staffId: chosen === 'holiday' ? null : barberId,
        note:
          isTyped && values.note ? values.note : t(`block.presets.${chosen}`),
      });
    },
    typeNote(note: string) {
      setValues({ ...values, note });
      setTyped(true);
    },
  };
}

export type BlockDraft = ReturnType<typeof useBlockDraft>;
