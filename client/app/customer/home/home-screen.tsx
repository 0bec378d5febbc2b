import { membershipStatusAt } from '@barbershop/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { MembershipCard } from '@/components/membership-card';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { RoundButton } from '@/components/round-button';
import { SalonsSheet } from '@/components/salons-sheet';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { itemsOf } from '@/store/api/base';
import { Bell } from '../../notifications/bell';
import { AppointmentCard } from '../appointments/appointment-card';
import { AppointmentSheet } from '../appointments/appointment-sheet';
import { BuyButton } from '../buy/buy-button';
import { Processing, useIsProcessing } from '../buy/processing';
import { MembershipSheet } from '../memberships/membership-sheet';
import { useCustomerNavigation } from '../routes';
import { SalonContact } from '../salon-contact';
import { useMyAppointments, useMyMemberships } from '../use-my-records';

function RunningMemberships({ onOpen }: { onOpen: (id: string) => void }) {
  const { t } = useTranslation('customer');
  const salon = useSalon();
  const now = useNow();
  const isProcessing = useIsProcessing();
  const query = useMyMemberships();
  if (!query.currentData) return <NoData query={query} />;
  const running = itemsOf(query.currentData).filter(
    (membership) =>
      membership.salonId === salon.id &&
      (membershipStatusAt(membership, now) === 'active' ||
        isProcessing(membership)),
  );

  if (running.length === 0) {
    return (
      <ListRow
        icon="award"
        title={t('home.noMembership')}
        subtitle={t('home.noMembershipHint')}
      />
    );
  }
  return running.map((membership) =>
    isProcessing(membership) ? (
      <Processing key={membership.id} membershipId={membership.id} />
    ) : (
      <MembershipCard
        key={membership.id}
        membership={membership}
        salon={salon}
        onPress={() => onOpen(membership.id)}
      />
    ),
  );
}

function NextAppointment({ onOpen }: { onOpen: (id: string) => void }) {
  const { t } = useTranslation('customer');
  const salon = useSalon();
  const now = useNow();
  const query = useMyAppointments('upcoming');
  if (!query.currentData) return <NoData query={query} />;
  const next = itemsOf(query.currentData).find(
    ({ salonId, endAt }) => salonId === salon.id && Date.parse(endAt) > now,
  );
  return next ? (
    <AppointmentCard appointment={next} onPress={() => onOpen(next.id)} />
  ) : (
    <ListRow
      icon="calendar"
      title={t('home.nothingBooked')}
      subtitle={t('home.nothingBookedHint')}
    />
  );
}

type OpenSheet =
  { of: 'salons' } | { of: 'appointment' | 'membership'; id: string };

export function HomeScreen() {
  const { t } = useTranslation(['customer', 'memberships', 'common']);
  const navigation = useCustomerNavigation();
  const salon = useSalon();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);
  // A sheet would cover the next screen, also one that a notification opens.
  useEffect(
    () => navigation.addListener('blur', () => setSheet(undefined)),
    [navigation],
  );

  return (
    <Screen
      title={salon.name}
      actions={
        <>
          <RoundButton
            icon="repeat"
            label={t('common:salons.switch')}
            onPress={() => setSheet({ of: 'salons' })}
          />
          <Bell onPress={() => navigation.navigate('Notifications')} />
        </>
      }
    >
      {salon.closedAt ? (
        <Notice
          tone="warning"
          message={t('home.closed')}
          detail={t('home.closedHint')}
        />
      ) : null}
      <Stack gap="xl">
        <Stack>
          <Text variant="section">{t('home.next')}</Text>
          <NextAppointment
            onOpen={(id) => setSheet({ of: 'appointment', id })}
          />
          <Button
            label={t('book.title')}
            icon="calendar"
            onPress={() => navigation.navigate('Book')}
          />
        </Stack>
        <Stack>
          <Text variant="section">{t('memberships:title')}</Text>
          <RunningMemberships
            onOpen={(id) => setSheet({ of: 'membership', id })}
          />
          <BuyButton />
        </Stack>
        <SalonContact salon={salon} />
      </Stack>
      {sheet?.of === 'salons' && (
        <SalonsSheet
          onClose={close}
          footer={
            <Button
              label={t('home.joinAnother')}
              icon="plus"
              kind="tinted"
              onPress={() => navigation.navigate('FindSalon')}
            />
          }
        />
      )}
      {sheet?.of === 'appointment' && (
        <AppointmentSheet id={sheet.id} onClose={close} />
      )}
      {sheet?.of === 'membership' && (
        <MembershipSheet id={sheet.id} onClose={close} />
      )}
    </Screen>
  );
}
