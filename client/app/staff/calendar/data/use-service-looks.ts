import { withLooks } from '@barbershop/core';
import { useMemo } from 'react';
import { serviceColors } from '@/theme/service-colors';
import { colors } from '@/theme/tokens';
import { useServices } from './use-team';

export type LookOf = (serviceId: string) => { color: string; label: string };

const NOT_LOADED = { color: colors.faint, label: '' };

/** Each service's stripe colour and short label. */
export function useServiceLooks(): LookOf {
  const services = useServices();
  return useMemo(() => {
    const looks = new Map(
      withLooks(services).map(({ id, look }) => [
        id,
        { color: serviceColors[look.color], label: look.label },
      ]),
    );
    return (serviceId) => looks.get(serviceId) ?? NOT_LOADED;
  }, [services]);
}
