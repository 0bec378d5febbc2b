import { errorMessage, type SlotRefusal } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useLocale } from '@/i18n';
import { useTeam } from '../data/use-team';
import { MembershipChoice } from '../membership-choice';
import { ChosenRow } from './chosen-row';
import { ClientPicker } from './client-picker';
import { PlaceEditor } from './place-editor';
import type { BookingDraft } from './use-booking-draft';

export function BookingFields({ draft }: { draft: BookingDraft }) {
  const { t } = useTranslation('calendar');
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const [editingPlace, setEditingPlace] = useState(false);
  const { place, service, fit } = draft;

  const hintOf = (refusal: SlotRefusal | null) => {
    if (refusal === 'staff_unavailable') return t('new.notOffered');
    return refusal && refusal !== 'outside_window' && t('new.noRoom');
  };

  return (
    <>
      <ChosenRow
        icon="clock"
        title={t('withBarber', {
          when: format.moment(place.start),
          barber: nameOf(place.staffId),
        })}
        note={
          fit.freeMinutes === undefined
            ? undefined
            : t('list.free', { count: fit.freeMinutes })
        }
        label={t('new.changeTime')}
        onPress={() => setEditingPlace(!editingPlace)}
      />
      {editingPlace && service && (
        <PlaceEditor
          {...{ place, service }}
          onPick={(picked) => {
            draft.setPlace(picked);
            setEditingPlace(false);
          }}
        />
      )}
      <ClientPicker
        choice={draft.client}
        knownName={draft.card?.name}
        errors={draft.error?.fields}
        onChange={draft.setClient}
      />
      {draft.client.kind === 'known' &&
        !draft.card &&
        draft.cardQuery.error && <NoData query={draft.cardQuery} />}
      <ChipGroup label={t('service')}>
        {draft.services.map((option) => {
          const hint = hintOf(fit.refusalOf(option));
          return (
            <Chip
              key={option.id}
              label={[option.name, option.durationMin, hint]
                .filter(Boolean)
                .join(' · ')}
              faded={Boolean(hint)}
              selected={option.id === service?.id}
              onPress={() => draft.pickService(option.id)}
            />
          );
        })}
      </ChipGroup>
      <MembershipChoice {...draft.payment} />
    </>
  );
}

/** The Book button, under whatever stands in its way and the nearest times that are free. */
export function BookingFooter({ draft }: { draft: BookingDraft }) {
  const { t } = useTranslation('calendar');
  const format = useFormat(useSalon());
  const locale = useLocale();
  const { nameOf } = useTeam();
  const { refusal, service, fit, error, times, submit } = draft;
  const lacksRoom =
    fit.freeMinutes !== undefined &&
    (refusal === 'slot_taken' || refusal === 'outside_hours');
  // The calendar on screen can be behind, so on a taken time the server has the last word.
  const isHopeless =
    refusal !== null && (lacksRoom || refusal !== 'slot_taken');

  function message() {
    if (draft.isUnanswered) return t('new.noAnswer');
    if (error?.code === 'slot_taken' && refusal) return error.message;
    if (lacksRoom) return t('new.onlyFree', { count: fit.freeMinutes ?? 0 });
    if (refusal === 'outside_window') return t('new.outsideWindow');
    if (refusal && refusal !== 'off_step') return errorMessage(refusal, locale);
    return error?.fields ? undefined : error?.message;
  }

  const alternatives = refusal && service ? fit.alternativesFor(service) : [];
  return (
    <>
      <Notice tone="warning" message={message()} />
      {alternatives.length > 0 && (
        <ChipGroup label={t('new.nearest')}>
          {alternatives.map((other) => {
            const when =
              format.dateOf(other.start) === format.dateOf(draft.place.start)
                ? format.time(other.start)
                : format.moment(other.start);
            return (
              <Chip
                key={other.start}
                label={`${when} · ${nameOf(other.staffId)}`}
                onPress={() => draft.setPlace(other)}
              />
            );
          })}
        </ChipGroup>
      )}
      <Button
        label={t('new.book', { when: times ? format.span(times) : '' })}
        needsConnection
        busy={draft.busy}
        disabled={!submit || isHopeless}
        onPress={submit}
      />
    </>
  );
}
