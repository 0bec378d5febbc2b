import { fullAddress, type Salon } from '@barbershop/core';
import { CallButton } from '@/components/call-button';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { Row, Stack } from '@/components/layout';
import { shownPhone } from '@/i18n/shown-phone';

export function SalonContact({
  salon,
}: {
  salon: Pick<Salon, 'name' | 'city' | 'address' | 'phone'>;
}) {
  const { name, address, phone } = salon;
  if (!address && !phone) return null;
  return (
    <Card>
      <Row>
        <Stack gap="sm" grow>
          <IconLine icon="map-pin" text={fullAddress(salon)} />
          <IconLine icon="phone" text={shownPhone(phone)} />
        </Stack>
        <CallButton name={name} phone={phone} />
      </Row>
    </Card>
  );
}
