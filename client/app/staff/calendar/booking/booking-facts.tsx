import {
  LIMITS,
  isOpen,
  type CalendarAppointment,
  type Membership,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Chip, ChipGroup } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { billLinesOf, useBillWording } from '@/hooks/use-bill-wording';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { colors, tones } from '@/theme/tokens';
import { useServiceLooks } from '../data/use-service-looks';
import { useTeam } from '../data/use-team';
import { styles } from './booking-styles';
import type { QuickEdits } from './use-quick-edits';

interface Props {
  booking: CalendarAppointment;
  edits: QuickEdits;
}

function Times({ booking, edits }: Props) {
  const { t } = useTranslation(['booking', 'common']);
  const format = useFormat(useSalon());
  const canStep = useOnline() && edits.canStep;
  const barber = useTeam().nameOf(booking.staffId);
  const count = LIMITS.lengthStepMin;
  const { durationMin } = edits;
  return (
    <View style={[styles.line, styles.tall, styles.spread]}>
      <View style={styles.words}>
        <Text variant="label">
          {format.day(format.dateOf(booking.startAt))}, {format.span(booking)}
        </Text>
        <Text variant="caption">
          {t(booking.overtime ? 'detail.withOvertime' : 'detail.with', {
            barber,
          })}
        </Text>
      </View>
      <Row gap="none">
        {isOpen(booking) && (
          <RoundButton
            repeatable
            icon="minus"
            label={t('detail.shorter', { count })}
            disabled={!canStep || durationMin <= LIMITS.shortestBookingMin}
            onPress={() => edits.lengthen(-count)}
          />
        )}
        <Text variant="label" centered aria-live="polite" style={styles.length}>
          {t('common:minutes', { count: durationMin })}
        </Text>
        {isOpen(booking) && (
          <RoundButton
            repeatable
            icon="plus"
            label={t('detail.longer', { count })}
            disabled={!canStep || durationMin >= LIMITS.longestBookingMin}
            onPress={() => edits.lengthen(count)}
          />
        )}
      </Row>
    </View>
  );
}

/** When, what and what to pay. The calendar itself knows it, so it shows at once and offline. */
export function BookingFacts({
  booking,
  edits,
  membership,
  busy,
  onEdit,
}: Props & {
  membership: Membership | null | undefined;
  busy: boolean;
  onEdit: () => void;
}) {
  const { t } = useTranslation(['booking', 'common', 'memberships']);
  const bill = useBillWording(useSalon());
  const lookOf = useServiceLooks();
  const online = useOnline();
  const [isAdding, setAdding] = useState(false);
  const { visitState } = booking;
  const canEdit = isOpen(booking) && online;
  const canAdd = canEdit && edits.addable.length > 0;
  const prepaidWith = [
    membership?.planSnapshot.name,
    membership?.status === 'active'
      ? t('common:visitsLeft', {
          left: membership.visitsLeft,
          total: membership.visitsTotal,
        })
      : membership && t(`memberships:status.${membership.status}`),
    visitState && visitState !== 'reserved' && t(`detail.visit.${visitState}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const total = bill.total(booking);

  return (
    <Card style={styles.card}>
      <Times booking={booking} edits={edits} />
      {billLinesOf(booking).map((line, index) => (
        <View key={index} style={[styles.line, styles.divided]}>
          <View
            style={[
              styles.stripe,
              { backgroundColor: lookOf(line.serviceId).color },
            ]}
          />
          <Stack gap="none" grow>
            <Text variant="label">{line.name}</Text>
            {line.isPrepaid && (
              <Text variant="caption">
                <Icon name="award" size={12} /> {prepaidWith}
              </Text>
            )}
          </Stack>
          <Text color={line.isPrepaid ? colors.secondary : undefined}>
            {bill.amount(line)}
          </Text>
        </View>
      ))}
      {total && (
        <View style={[styles.line, styles.divided, styles.spread]}>
          {canAdd ? (
            <Touchable
              aria-expanded={isAdding}
              onPress={() => setAdding(!isAdding)}
              style={styles.link}
            >
              <Icon
                name={isAdding ? 'chevron-up' : 'plus'}
                size={16}
                color={tones.staff.strong}
              />
              <Text variant="label" color={tones.staff.strong}>
                {t('detail.addService')}
              </Text>
            </Touchable>
          ) : (
            <View />
          )}
          {canEdit ? (
            <Touchable
              aria-label={`${t('common:actions.edit')}, ${total}`}
              onPress={onEdit}
              style={styles.link}
            >
              <Text variant="name">{total}</Text>
              <Icon name="edit-2" size={14} color={tones.staff.strong} />
            </Touchable>
          ) : (
            <Text variant="name">{total}</Text>
          )}
        </View>
      )}
      {canAdd && isAdding && (
        <View style={styles.tall}>
          <ChipGroup hideLabel label={t('detail.addService')}>
            {edits.addable.map((service) => (
              <Chip
                key={service.id}
                label={`${service.name} · ${service.durationMin}`}
                disabled={busy}
                onPress={() => {
                  setAdding(false);
                  edits.add(service);
                }}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </Card>
  );
}
