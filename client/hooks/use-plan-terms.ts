import type { Plan } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { salonsApi } from '@/store/api/salons';

/** Words what a plan, or the copy of one in a membership, gives. */
export function usePlanTerms(salonId: string) {
  const { t } = useTranslation(['memberships', 'common']);
  const { currentData } = salonsApi.useListServicesQuery({ salonId });
  return {
    /** "5 visits · 30 days". */
    allowance: (plan: Pick<Plan, 'visits' | 'validityDays'>) =>
      `${t('common:visits', { count: plan.visits })} · ${t('days', { count: plan.validityDays })}`,
    /** "Cut, Combo". */
    services: ({ serviceIds }: Pick<Plan, 'serviceIds'>) =>
      (currentData?.items ?? [])
        .filter(({ id }) => serviceIds.includes(id))
        .map(({ name }) => name)
        .join(', '),
  };
}
