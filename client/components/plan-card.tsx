import type { Plan } from '@barbershop/core';
import type { ReactNode } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { usePlanTerms } from '@/hooks/use-plan-terms';
import { useTone } from '@/theme/accent';
import { Card } from './card';
import { IconLine } from './icon-line';
import { Row, Stack } from './layout';
import { Text } from './text';

interface Props {
  plan: Plan;
  onPress?: () => void;
  children?: ReactNode;
}

export function PlanCard({ plan, onPress, children }: Props) {
  const format = useFormat(useSalon());
  const terms = usePlanTerms(plan.salonId);
  const { strong } = useTone();
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack grow>
          <Text variant="name">{plan.name}</Text>
        </Stack>
        <Text variant="name" color={strong}>
          {format.price(plan.priceMinor)}
        </Text>
      </Row>
      <IconLine icon="award" text={terms.allowance(plan)} />
      <IconLine icon="scissors" text={terms.services(plan)} />
      {children}
    </Card>
  );
}
