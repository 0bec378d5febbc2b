import { useTranslation } from 'react-i18next';
import type { Write } from '@/hooks/use-write';
import { reasonOf } from '@/services/http';
import { Notice } from './notice';

/** Above a main button: why its write was refused, or that the result is not known yet. */
export function WriteNotice({
  write: { unknown, error },
}: {
  write: Pick<Write, 'unknown' | 'error'>;
}) {
  const { t } = useTranslation('writes');
  if (unknown)
    return <Notice tone="warning" icon="clock" message={t('unknown')} />;
  if (error?.code !== 'stale' || !error.fields)
    return <Notice message={error && reasonOf(error)} />;
  const theirs = [...new Set(Object.values(error.fields))];
  return <Notice message={error.message} detail={theirs.join('\n')} />;
}
