import { LIMITS, MINUTE, toIso } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { FieldError } from '@/components/field-frame';
import { Frozen } from '@/components/frozen';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { asApiError } from '@/services/http';
import { ClientPicker, isAboutClient } from '../choices/client-picker';
import { PaymentChoice } from '../choices/payment-choice';
import { useTeam } from '../data/use-team';
import type { BookingDraft } from './use-booking-draft';

/** Why the booking does not fit, with the nearest free times and the length that would. */
function WaysRound({ draft }: { draft: BookingDraft }) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const { problem, place, need, fit } = draft;
  if (!problem || !place || !need) return null;
  const step = LIMITS.lengthStepMin;
  const durationMin = Math.floor((fit.freeMinutes() ?? 0) / step) * step;
  const canShorten =
    durationMin >= LIMITS.shortestBookingMin &&
    !fit.refusalOf({ ...need, durationMin });
  const whenOf = (start: number) =>
    format.dateOf(start) === format.dateOf(place.start)
      ? format.time(start)
      : format.moment(start);
  return (
    <Notice tone="warning" message={problem}>
      <ChipGroup hideLabel label={t('new.instead')}>
        {canShorten && (
          <Chip
            onPanel
            label={t('new.shorten', { count: durationMin })}
            onPress={() => draft.shorten(durationMin)}
          />
        )}
        {fit.alternativesFor(need).map((other) => (
          <Chip
            key={other.start}
            onPanel
            label={`${whenOf(other.start)} · ${nameOf(other.staffId)}`}
            onPress={() => draft.setPlace(other)}
          />
        ))}
      </ChipGroup>
    </Notice>
  );
}

/** Who it is for, and the Book button. Both stay in view above the keyboard. */
export function BookingFooter({ draft }: { draft: BookingDraft }) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const { write, place, need, cardQuery } = draft;
  const { prepaid, pick } = draft.services;

  function label() {
    if (!need) return t('services.choose');
    if (!place) return t('find.choose');
    const span = format.span({
      startAt: toIso(place.start),
      endAt: toIso(place.start + need.durationMin * MINUTE),
    });
    const date = format.dateOf(place.start);
    const when = date === format.today ? span : `${format.day(date)} ${span}`;
    return t('new.book', { when, barber: nameOf(place.staffId) });
  }

  return (
    <>
      <WaysRound draft={draft} />
      <Frozen when={write.busy}>
        <ClientPicker
          offersNoName
          choice={draft.client}
          known={cardQuery.currentData}
          errors={write.error?.fields}
          onChange={draft.setClient}
        />
        {draft.lacksClient && <FieldError message={t('client.missing')} />}
        {cardQuery.error && (
          <FieldError message={asApiError(cardQuery.error).message} />
        )}
        {prepaid && (
          <Row>
            <Chip
              icon="award"
              label={t('payment.switchTo', {
                name: prepaid.membership.planSnapshot.name,
                service: prepaid.service.name,
              })}
              onPress={() => pick([prepaid.service.id])}
            />
          </Row>
        )}
        <PaymentChoice payment={draft.payment} busy={write.busy} />
      </Frozen>
      {!write.busy && draft.twice.notice}
      {!draft.problem && !isAboutClient(write.error?.fields) && (
        <WriteNotice write={write} />
      )}
      <Button
        label={label()}
        needsConnection
        busy={write.busy}
        disabled={!draft.canSubmit}
        onPress={draft.submit}
      />
      {draft.fit.question}
    </>
  );
}
