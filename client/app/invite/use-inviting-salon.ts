import { useTranslation } from 'react-i18next';
import { asApiError } from '@/services/http';
import { salonsApi } from '@/store/api/salons';

/** `refusal` says why the link is of no use, when trying again would not help. */
export function useInvitingSalon(code: string) {
  const { t } = useTranslation('invite');
  const query = salonsApi.useGetInviteQuery({ query: { code } });
  const error = query.error && asApiError(query.error);
  const closed = error?.code === 'salon_closed' ? error.message : undefined;
  return {
    query,
    salon: query.currentData,
    refusal: error?.code === 'not_found' ? t('unknown') : closed,
  };
}
