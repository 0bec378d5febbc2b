import { isOpen, type OwnAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { Row, Stack } from '@/components/layout';
import { StatusTag } from '@/components/tag';
import { Text } from '@/components/text';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { useFormat } from '@/hooks/use-format';
import { useTone } from '@/theme/accent';
import { useSalonCaption } from '../use-salon-caption';
import { styles } from './appointment-styles';

interface Props {
  appointment: OwnAppointment;
  onPress?: () => void;
}

export function AppointmentCard({ appointment, onPress }: Props) {
  const { t } = useTranslation('customer');
  const format = useFormat(appointment.salon);
  const salonName = useSalonCaption(appointment);
  const { strong, tint } = useTone(isOpen(appointment) ? 'accent' : 'neutral');
  const date = format.dateOf(appointment.startAt);
  return (
    <Card onPress={onPress}>
      <Row gap="md" style={styles.top}>
        <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
          <Text variant="tag" color={strong}>
            {format.date(date, 'LLL')}
          </Text>
          <Text color={strong} style={styles.day}>
            {format.date(date, 'd')}
          </Text>
        </View>
        <Stack gap="xs" grow>
          <Row wrap gap="xs" style={styles.heading}>
            <Text variant="name" style={styles.service}>
              {serviceNamesOf(appointment)}
            </Text>
            <StatusTag status={appointment.status} />
          </Row>
          <IconLine
            icon="clock"
            text={`${format.day(date)}, ${format.span(appointment)}`}
          />
          <IconLine
            icon="user"
            text={t('appointments.with', {
              name: appointment.staffName,
            })}
          />
          <IconLine icon="map-pin" text={salonName} />
        </Stack>
      </Row>
    </Card>
  );
}
