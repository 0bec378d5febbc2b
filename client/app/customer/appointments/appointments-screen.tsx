import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { SalonContext } from '@/hooks/use-account';
import { useCustomerNavigation } from '../routes';
import { useMyAppointments, type When } from '../use-my-records';
import { useOpenRecord, type ListScreenProps } from '../use-open-record';
import { AppointmentCard } from './appointment-card';
import { AppointmentSheet } from './appointment-sheet';

const WHEN = ['upcoming', 'past'] as const;

export function AppointmentsScreen(props: ListScreenProps) {
  const { t } = useTranslation('customer');
  const navigation = useCustomerNavigation();
  const hasSalon = use(SalonContext) !== null;
  const [when, setWhen] = useState<When>('upcoming');
  const [openId, setOpenId] = useOpenRecord(props);
  const query = useMyAppointments(when);
  const book = {
    label: t('book.title'),
    onPress: () => navigation.navigate('Book'),
  };
  const isEmpty = query.currentData?.pages[0]?.items.length === 0;
  const invitesToBook = hasSalon && when === 'upcoming' && isEmpty;

  return (
    <Screen
      title={t('appointments.title')}
      scrolls={false}
      actions={
        hasSalon &&
        !invitesToBook && <RoundButton {...book} icon="plus" kind="filled" />
      }
    >
      <Segmented
        label={t('appointments.when')}
        options={WHEN.map((value) => ({
          value,
          label: t(`appointments.${value}`),
        }))}
        value={when}
        onChange={setWhen}
      />
      <PagedList
        key={when}
        query={query}
        renderItem={(appointment) => (
          <AppointmentCard
            appointment={appointment}
            onPress={() => setOpenId(appointment.id)}
          />
        )}
        empty={
          <EmptyState
            icon="calendar"
            title={t(`appointments.empty.${when}`)}
            message={t(`appointments.emptyHint.${when}`)}
          >
            {invitesToBook && <Button {...book} icon="calendar" />}
          </EmptyState>
        }
      />
      {openId ? (
        <AppointmentSheet
          key={openId}
          id={openId}
          onClose={() => setOpenId()}
        />
      ) : null}
    </Screen>
  );
}
