import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { asApiError } from '@/services/http';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api/base';

const RETRY_MS = 3000;

/** The server refused a reload, so what is drawn may be old. It asks again for as long as it shows. */
export function StaleNotice({ error }: { error: unknown }) {
  const { t } = useTranslation('calendar');
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timer = setInterval(
      () => dispatch(api.util.invalidateTags(['Bookings'])),
      RETRY_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch]);
  return (
    <Notice
      tone="warning"
      message={t('header.stale')}
      detail={asApiError(error).message}
    />
  );
}
