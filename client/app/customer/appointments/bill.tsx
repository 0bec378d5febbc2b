import type { OwnAppointment } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { billLinesOf, useBillWording } from '@/hooks/use-bill-wording';

/** Each service with its price, and what is left to pay in the salon. */
export function Bill({ appointment }: { appointment: OwnAppointment }) {
  const { t } = useTranslation();
  const bill = useBillWording(appointment.salon);
  const total = bill.total(appointment);
  if (!total) return null;
  return (
    <Card>
      {billLinesOf(appointment).map((line) => (
        <Row key={line.serviceId}>
          <Stack grow>
            <Text>{line.name}</Text>
          </Stack>
          <Text>{bill.amount(line)}</Text>
        </Row>
      ))}
      <Row wrap>
        <Stack grow>
          {appointment.toPayMinor > 0 && (
            <Text variant="caption">{t('payInSalon')}</Text>
          )}
        </Stack>
        <Text variant="name">{total}</Text>
      </Row>
    </Card>
  );
}
