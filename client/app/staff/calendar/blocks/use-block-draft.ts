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
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useLocale } from '@/i18n';
import { asApiError } from '@/services/http';
import { useAppDispatch } from '@/store';
import { calendarApi } from '@/store/api/calendar';

const NEW_BLOCK_MIN = 30;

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
  const toast = useToast();
  const locale = useLocale();
  const keyFor = useIdempotencyKey();
  const { id: salonId, timeZone } = useSalon();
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
  const [isTyped, setTyped] = useState(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();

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

  async function save() {
    setBusy(true);
    const body = { staffId: values.staffId, note: values.note, ...times };
    const { error } = await (existing
      ? dispatch(updateBlock.initiate({ salonId, itemId: existing.id, body }))
      : dispatch(
          createBlock.initiate({ salonId, body, idempotencyKey: keyFor(body) }),
        ));
    if (error) {
      const { fields = {}, message } = asApiError(error);
      setRefusal(Object.values(fields)[0] ?? message);
      return setBusy(false);
    }
    const { data } = await dispatch(
      listStranded.initiate(
        { salonId },
        { forceRefetch: true, subscribe: false },
      ),
    );
    const strandsBookings = Boolean(
      data?.items.some((booking) => overlaps(rangeOf(booking), rangeOf(times))),
    );
    if (!strandsBookings) toast({ text: t('block.saved') });
    onSaved(strandsBookings);
  }

  return {
    values,
    isTyped,
    busy,
    save,
    isNew: !existing,
    canSave: problem === null,
    message: problem ? fieldMessage(problem, locale) : refusal,
    change: (patch: Partial<typeof values>) =>
      setValues({ ...values, ...patch }),
    typeNote(note: string) {
      setValues({ ...values, note });
      setTyped(true);
    },
  };
}

export type BlockDraft = ReturnType<typeof useBlockDraft>;
