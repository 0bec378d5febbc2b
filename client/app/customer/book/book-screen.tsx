import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { NoData } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { itemsOf } from '@/store/api/base';
import { salonsApi } from '@/store/api/salons';
import { useTone } from '@/theme/accent';
import { colors } from '@/theme/tokens';
import { useCustomerNavigation, useOpenTab } from '../routes';
import { useMyMemberships } from '../use-my-records';
import { styles } from './book-styles';
import { BarberStep, ServiceStep, TimeStep } from './choice-steps';
import { offersOf, type Offer } from './offers';
import { ReviewStep } from './review-step';
import { STEPS, useBooking, type Booking, type Step } from './use-booking';

function useOffers() {
  const salon = useSalon();
  const now = useNow();
  const ofSalon = { salonId: salon.id };
  const fresh = { refetchOnMountOrArgChange: true };
  const services = salonsApi.useListServicesQuery(ofSalon, fresh);
  const staff = salonsApi.useListStaffQuery(ofSalon, fresh);
  const memberships = useMyMemberships();
  const catalogue = {
    salon,
    services: services.currentData?.items ?? [],
    staff: staff.currentData?.items ?? [],
    memberships: itemsOf(memberships.currentData),
  };
  return {
    offers: offersOf(catalogue, now),
    missing: [services, staff, memberships].find((query) => !query.currentData),
  };
}

function Progress({ step }: { step: Step }) {
  const { t } = useTranslation(['customer', 'common']);
  const { strong } = useTone();
  const position = STEPS.indexOf(step);
  return (
    <Stack gap="sm">
      <Row gap="xs" aria-hidden>
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.step,
              { backgroundColor: index <= position ? strong : colors.hairline },
            ]}
          />
        ))}
      </Row>
      <Stack gap="none">
        <Text variant="caption">
          {t('common:step', { step: position + 1, steps: STEPS.length })}
        </Text>
        <Text variant="section">{t(`book.steps.${step}`)}</Text>
      </Stack>
    </Stack>
  );
}

function StepBody({ offers, booking }: { offers: Offer[]; booking: Booking }) {
  const { step, offer, startAt } = booking;
  if (step === 'service' || !offer)
    return <ServiceStep offers={offers} booking={booking} />;
  if (step === 'barber') return <BarberStep offer={offer} booking={booking} />;
  if (step === 'time' || !startAt)
    return <TimeStep offer={offer} booking={booking} />;
  return <ReviewStep offer={offer} booking={booking} startAt={startAt} />;
}

function ContinueButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation('customer');
  const format = useFormat(useSalon());
  const { step, startAt } = booking;
  const label =
    step === 'time' && startAt
      ? t('book.continueAt', { when: format.moment(startAt) })
      : t(step === 'review' ? 'book.submit' : 'book.continue');
  return (
    <Button
      label={label}
      needsConnection
      disabled={!booking.canContinue}
      busy={booking.write.busy}
      onPress={booking.next}
    />
  );
}

export function BookScreen() {
  const { t } = useTranslation('customer');
  const navigation = useCustomerNavigation();
  const openTab = useOpenTab();
  const { offers, missing } = useOffers();
  const booking = useBooking(offers, {
    done: () => t('book.done'),
    onDone: () => openTab({ screen: 'Home' }),
  });

  // The Back button, Android's too, and the iOS swipe all go back one step.
  usePreventRemove(booking.step !== 'service', ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') booking.back();
    else navigation.dispatch(action);
  });

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={booking.step}
      title={t('book.title')}
      pushed
      busy={booking.write.busy}
      footer={
        <>
          <WriteNotice write={booking.write} />
          <ContinueButton booking={booking} />
        </>
      }
    >
      <Progress step={booking.step} />
      {missing ? (
        <NoData query={missing} />
      ) : (
        <StepBody offers={offers} booking={booking} />
      )}
    </Screen>
  );
}
